#include "commands.h"

#include <map>
#include <sstream>
#include <stdexcept>

#include "band/bank.h"
#include "band/play.h"
#include "core/parallel.h"
#include "mix/mix.h"
#include "voice/sing.h"

namespace linnet {
namespace {

std::filesystem::path folder(const Json& request, std::string_view name) {
  return request["folders"][name].string();
}

std::filesystem::path outputOf(const Json& request) {
  return pathInside(folder(request, "home"), request["path"].string());
}

std::string runThreads(const Json&) { return std::to_string(usefulThreads()); }

std::string runSing(const Json& request) {
  voice::sing(request["clip"], folder(request, "assets"), outputOf(request));
  return "null";
}

std::string runPlay(const Json& request) {
  const auto out = outputOf(request);
  writeClip(out, band::play(request["clip"], folder(request, "assets")));
  return "null";
}

std::string runMix(const Json& request) {
  // The band has played by now, and an idle app should not hold on to its instruments.
  band::Bank::release();
  const auto [gains, waveform] =
      mix::mix(request["mix"], folder(request, "home"), outputOf(request));
  std::ostringstream json;
  json.imbue(std::locale::classic());
  json << R"({"gains":{"vocalsDb":)" << gains.vocalsDb << R"(,"bandDb":)" << gains.bandDb
       << R"(},"waveform":[)";
  for (size_t i = 0; i < waveform.size(); ++i) json << (i > 0 ? "," : "") << waveform[i];
  json << "]}";
  return json.str();
}

}  // namespace

std::string run(std::string_view command, std::string_view request) {
  static const std::map<std::string_view, std::string (*)(const Json&)> commands = {
      {"threads", runThreads}, {"sing", runSing}, {"play", runPlay}, {"mix", runMix}};
  const auto found = commands.find(command);
  if (found == commands.end()) {
    throw std::invalid_argument("Bad request: no command is called " + std::string(command));
  }
  const FlushDenormals flush;
  return found->second(Json::parse(request));
}

}  // namespace linnet
