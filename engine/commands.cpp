#include "commands.h"

#include <algorithm>
#include <map>
#include <stdexcept>
#include <thread>

#include "core/files.h"
#include "core/flush_denormals.h"
#include "core/json.h"
#if __has_include("voice/sing.h")
#include "voice/sing.h"
#endif

namespace linnet {
namespace {

std::string threads(const Json&) {
  return std::to_string(std::clamp(std::thread::hardware_concurrency(), 1u, 4u));
}

std::string sing([[maybe_unused]] const Json& request) {
#if __has_include("voice/sing.h")
  voice::sing(request["clip"], request["folders"]["assets"].string(),
              pathInside(request["folders"]["home"].string(), request["path"].string()));
#endif
  return "null";
}

}  // namespace

std::string run(std::string_view command, std::string_view request) {
  static const std::map<std::string_view, std::string (*)(const Json&)> commands = {
      {"threads", threads}, {"sing", sing}};
  const auto found = commands.find(command);
  if (found == commands.end()) {
    throw std::invalid_argument("Bad request: no command is called " + std::string(command));
  }
  const FlushDenormals flush;
  return found->second(Json::parse(request));
}

}  // namespace linnet
