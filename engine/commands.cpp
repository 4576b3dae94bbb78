#include "commands.h"

#include <map>
#include <sstream>
#include <stdexcept>

#include "band/bank.h"
#include "band/play.h"
#include "codec/audio_commands.h"
#include "codec/sound_decoder.h"
#include "core/parallel.h"
#include "listen/melody.h"
#include "listen/tracker.h"
#include "meaning/embed.h"
#include "mix/mix.h"
#include "packs/packs.h"
#include "packs/sha256.h"
#include "voice/sing.h"

namespace linnet {
namespace {

std::filesystem::path folder(const Json& request, std::string_view name) {
  return request["folders"][name].string();
}

std::filesystem::path inputOf(const Json& request) {
  return pathInside(folder(request, "home"), request["file"].string());
}

std::filesystem::path outputOf(const Json& request) {
  return pathInside(folder(request, "home"), request["path"].string());
}

/** The directory that contains `instruments/`: the clip's pack, or else the app's assets. */
std::filesystem::path getInstrumentRoot(const Json& request) {
  const Json& clip = request["clip"];
  return clip.has("pack") ? pathInside(folder(request, "packs"), clip["pack"].string())
                          : folder(request, "assets");
}

std::string jsonList(const std::vector<float>& values) {
  std::ostringstream json;
  json.imbue(std::locale::classic());
  json << "[";
  for (size_t i = 0; i < values.size(); ++i) json << (i > 0 ? "," : "") << values[i];
  json << "]";
  return json.str();
}

std::string toJson(const listen::PitchTrack& track, const std::string& more = "") {
  return R"({"pitches":)" + jsonList(track.pitches) + R"(,"levelsDb":)" + jsonList(track.levelsDb) +
         R"(,"vowelsDb":)" + jsonList(track.vowelsDb) + more + "}";
}

std::string runThreads(const Json&) { return std::to_string(getThreadCount()); }

std::string runHashText(const Json& request) {
  packs::Sha256 hash;
  hash.add(std::as_bytes(std::span(request["text"].string())));
  return '"' + hash.digest() + '"';
}

std::string runSing(const Json& request) {
  voice::sing(request["clip"], folder(request, "assets"), outputOf(request));
  return "null";
}

std::string runPlay(const Json& request) {
  const auto outputPath = outputOf(request);
  writeClip(outputPath, band::play(request["clip"], getInstrumentRoot(request)));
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
  return toJson(listen::trackPitch(
      codec::decodeSound(inputOf(request), listen::kRateHz, request["maxSec"].number(0, 600))));
}

std::string runTrackSamples(const Json& request) {
  Samples samples = request["samples"].floats(INT16_MIN, INT16_MAX);
  for (float& sample : samples) sample /= -INT16_MIN;
  return toJson(listen::trackPitch(std::move(samples)));
}

std::string runCopySound(const Json& request) {
  const double seconds = codec::copySound(inputOf(request), listen::kRateHz,
                                          request["maxSec"].number(0, 3600), outputOf(request));
  return std::to_string(std::lround(seconds * listen::kFramesPerSec));
}

std::string runTrackMelody(const Json& request) {
  const auto track = listen::trackMelody(
      folder(request, "packs") / "covers",
      codec::decodeSound(inputOf(request), listen::kRateHz, request["durSec"].number(0, 120),
                         request["startSec"].number(0, 3600)));
  return toJson(track, R"(,"singing":)" + jsonList(track.singing));
}

std::string runEmbed(const Json& request) {
  return jsonList(meaning::embed(request["text"].string(), folder(request, "assets")));
}

std::string runUnpack(const Json& request) {
  // A cached bank would go on reading the files of the pack that this one replaces.
  band::Bank::release();
  return packs::extractPack(request["pack"], folder(request, "home"), outputOf(request));
}

std::string runInstalledPacks(const Json& request) {
  return packs::listInstalledPacks(folder(request, "packs"));
}

}  // namespace

std::string run(std::string_view command, std::string_view request) {
  static const std::map<std::string_view, std::string (*)(const Json&)> commands = {
      {"threads", runThreads},
      {"hashText", runHashText},
      {"sing", runSing},
      {"play", runPlay},
      {"mix", runMix},
      {"trackFile", runTrackFile},
      {"trackSamples", runTrackSamples},
      {"copySound", runCopySound},
      {"trackMelody", runTrackMelody},
      {"writeFlac", codec::runWriteFlac},
      {"writeWav", codec::runWriteWav},
      {"writeM4a", codec::runWriteM4a},
      {"compareSound", codec::runCompareSound},
      {"embed", runEmbed},
      {"unpack", runUnpack},
      {"installedPacks", runInstalledPacks},
  };
  const auto found = commands.find(command);
  if (found == commands.end()) {
    throw std::invalid_argument("Bad request: no command is called " + std::string(command));
  }
  const FlushDenormals flush;
  const Json json = Json::parse(request);
  const PartialFolder partials(folder(json, "home") / "partial");
  return found->second(json);
}

}  // namespace linnet
