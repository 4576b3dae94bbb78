// The commands of src/platform/audioFiles.ts. Each takes a whole request and gives its answer.
#pragma once

#include "core/json.h"

namespace linnet::codec {

std::string runWriteFlac(const Json& request);
std::string runWriteWav(const Json& request);
std::string runWriteM4a(const Json& request);
std::string runCompareSound(const Json& request);

}  // namespace linnet::codec
