// What an audio file says about itself. Each container has its own place for every part.
#pragma once

#include <string>
#include <utility>
#include <vector>

namespace linnet::codec {

/** Names and values, as Vorbis comments have them. */
using Tags = std::vector<std::pair<std::string, std::string>>;

/** A part that is empty is left out of the file. */
struct Label {
  Tags tags;
  std::string xmp;
  std::string coverJpeg;
};

}  // namespace linnet::codec
