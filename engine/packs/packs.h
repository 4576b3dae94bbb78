// Checking and unpacking a pack, in flat memory whatever its size. docs/packs.md has the format.
#pragma once

#include <filesystem>
#include <string>

#include "core/json.h"

namespace linnet::packs {

/**
 * Reads the `parts` of a PackParts of src/platform/engine.ts as one file, and writes its contents
 * into `folder`. Gives the Verdict, as JSON. Unless that is "whole", the folder must not be used.
 */
std::string unpack(const Json& pack, const std::filesystem::path& home,
                   const std::filesystem::path& folder);

/** The size in bytes of each pack in the folder, as a JSON object. */
std::string installed(const std::filesystem::path& packs);

}  // namespace linnet::packs
