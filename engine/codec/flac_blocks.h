// The metadata blocks of a FLAC file that hold its tags and its cover (RFC 9639, 8).
#pragma once

#include <cstdint>

#include "codec/label.h"

namespace linnet::codec {

enum BlockType : uint32_t {
  kStreamInfo = 0,
  kSeekTable = 3,
  kComments = 4,
  kPicture = 6,
  kLastBlock = 0x80
};

/** It is marked as a file's last block. Throws on tags that Vorbis comments cannot hold. */
std::string commentBlock(const Tags& tags);

std::string coverBlock(const std::string& jpeg);

}  // namespace linnet::codec
