#include "commands.h"

#include <map>
#include <sstream>
#include <stdexcept>

#include "band/bank.h"
#include "band/play.h"
#include "codec/sound_decoder.h"
#include "core/parallel.h"
#include "listen/tracker.h"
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

std::string jsonList(const std::vector<float>& values) {
  std::ostringstream json;
  json.imbue(std::locale::classic());
  json << "[";
  for (size_t i = 0; i < values.size(); ++i) json << (i > 0 ? "," : "") << values[i];
  json << "]";
  return json.str();
}

std::string toJson(const listen::PitchTrack& track) {
  return R"({"pitches":)" + jsonList(track.pitches) + R"(,"levelsDb":)" + jsonList(track.levelsDb) +
         R"(,"vowelsDb":)" + jsonList(track.vowelsDb) + "}";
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
       << R"(},"waveform":)" << jsonList(waveform) << "}";
  return json.str();
}

std::string runTrackFile(const Json& request) {
  const auto file = pathInside(folder(request, "home"), request["file"].string());
  return toJson(listen::trackPitch(
      codec::decodeSound(file, listen::kRateHz, request["maxSec"].number(0, 600))));
}

std::string runTrackSamples(const Json& request) {
  Samples samples = request["samples"].floats(INT16_MIN, INT16_MAX);
  for (float& sample : samples) sample /= -INT16_MIN;
  return toJson(listen::trackPitch(std::move(samples)));
}

}  // namespace

std::string run(std::string_view command, std::string_view request) {
  static const std::map<std::string_view, std::string (*)(const Json&)> commands = {
      {"threads", runThreads}, {"sing", runSing},           {"play", runPlay},
      {"mix", runMix},         {"trackFile", runTrackFile}, {"trackSamples", runTrackSamples}};
  const auto found = commands.find(command);
  if (found == commands.end()) {
    throw std::invalid_argument("Bad request: no command is called " + std::string(command));
  }
  const FlushDenormals flush;
  return found->second(Json::parse(request));
}

}  // namespace linnet
