// Reads FLAC through miniaudio.
#pragma once

#include <cstddef>
#include <cstdint>
#include <filesystem>
#include <functional>
#include <span>

namespace linnet::codec {

/** Fills `samples`, interleaved, from the stream's start. False if it is damaged or too short. */
bool decodeFlac(std::span<const std::byte> stream, int channels, std::span<int16_t> samples);

/** The same from frame `first` of a file. False also unless it is a stereo song of `songFrames`. */
bool readFlacStretch(const std::filesystem::path& file, int songFrames, int first,
                     std::span<int16_t> samples);

/** Hands over a whole stereo song, a run at a time. Throws if any of it is damaged or missing. */
void readFlacSong(const std::filesystem::path& file,
                  const std::function<void(std::span<const int16_t>)>& take);

}  // namespace linnet::codec
