// Reads FLAC from memory, through miniaudio.
#pragma once

#include <cstddef>
#include <cstdint>
#include <filesystem>
#include <span>

namespace linnet::codec {

/** Fills `samples`, interleaved, from the stream's start. False if it is damaged or too short. */
bool decodeFlac(std::span<const std::byte> stream, int channels, std::span<int16_t> samples);

/** The same from frame `first` of a file. False also unless it is a stereo song of `songFrames`. */
bool readFlacStretch(const std::filesystem::path& file, int songFrames, int first,
                     std::span<int16_t> samples);

}  // namespace linnet::codec
