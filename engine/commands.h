// The engine's one entrance, which both bindings call.
#pragma once

#include <string>
#include <string_view>

namespace linnet {

/**
 * Runs a command to its end on the calling thread: JSON in, JSON out. Any number may run at once.
 * Throws a std::exception whose message names the cause.
 */
std::string run(std::string_view command, std::string_view request);

}  // namespace linnet
