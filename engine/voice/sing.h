// The singer's entry point: one sung line, from the app's description of it to a clip file.
#pragma once

#include <filesystem>

#include "core/json.h"

namespace linnet::voice {

// `clip` is a VocalClip (src/music/singer/vocalClip.ts).
void sing(const Json& clip, const std::filesystem::path& assets, const std::filesystem::path& out);

}  // namespace linnet::voice
