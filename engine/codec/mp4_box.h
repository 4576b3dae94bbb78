// The boxes that an MP4 file is made of (ISO/IEC 14496-12, 4.2).
#pragma once

#include <vector>

#include "core/files.h"

namespace linnet::codec {

/** Where a box lies in its file. Whatever does not fit its box is reported as damage. */
struct Box {
  /** The whole file, as the box that holds the others. */
  static Box of(const InputFile& file) { return {&file, "", 0, 0, file.size()}; }

  /** The boxes in this one, after the first `skip` bytes of its body. */
  std::vector<Box> children(uint64_t skip = 0) const;
  std::vector<Box> all(std::string_view childType, uint64_t skip = 0) const;
  Box only(std::string_view childType) const;

  /** A big-endian field, by its place in the body. */
  uint64_t number(uint64_t offset, int bytes = 4) const;
  std::string whole() const { return file->read(start, end - start); }

  const InputFile* file;
  std::string type;
  uint64_t start, body, end;
};

std::string box(std::string_view type, const std::string& body);

}  // namespace linnet::codec
