// An M4A file's tags and cover, in the form that iTunes gave them.
#pragma once

#include "codec/label.h"
#include "codec/mp4_box.h"

namespace linnet::codec {

/** The `udta` box that replaces the one in `movie`. */
std::string userData(const Box& movie, const Label& label);

/** The top-level box that holds an XMP packet. */
std::string xmpBox(const std::string& packet);

}  // namespace linnet::codec
