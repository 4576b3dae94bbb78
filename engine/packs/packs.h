// Validates and extracts a pack in constant memory. docs/packs.md specifies the file format.
#pragma once

#include <filesystem>
#include <string>

#include "core/json.h"

namespace linnet::packs {

/**
 * Reads the `parts` of `pack`, a PackParts of src/platform/engine.ts, as one stream and writes its
 * entries to `outputDirectory`. Returns the PackStatus as JSON. Unless the status is "valid", the
 * caller must discard `outputDirectory`.
 */
std::string extractPack(const Json& pack, const std::filesystem::path& home,
                        const std::filesystem::path& outputDirectory);

/** Returns a JSON object that maps each pack id in `packsDirectory` to its size in bytes. */
std::string listInstalledPacks(const std::filesystem::path& packsDirectory);

}  // namespace linnet::packs
