// Performs a BandClip of src/music/arranger/bandClip.ts.
#pragma once

#include "core/clip_file.h"
#include "core/json.h"

namespace linnet::band {

Clip play(const Json& clip, const std::filesystem::path& assets);

}  // namespace linnet::band
