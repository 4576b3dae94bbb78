#include "mix/mix.h"

#include <list>
#include <numeric>

#include "codec/flac_file.h"
#include "core/parallel.h"
#include "dsp/loudness.h"
#include "dsp/vectors.h"
#include "mix/patch.h"

namespace linnet::mix {
namespace {

namespace fs = std::filesystem;

constexpr double kTargetLufs = -14;
constexpr double kVocalsOverBandLu = 3;
/** If limiting costs more loudness than this, the song is mastered again with more gain. */
constexpr double kToleranceLu = 0.6;
/** Limiting takes back part of any gain, so each new try adds this many times the shortfall. */
constexpr double kRetryBoost = 1.5;
constexpr int kMostTries = 5;
constexpr double kLargestGainDb = 80;
constexpr double kShortestSec = 1;
/** Enough levels to show the syllables of one line. */
constexpr size_t kFewestLevels = 400, kPowersPerLevel = 2;

void extend(std::vector<float>& all, const std::vector<float>& more) {
  all.insert(all.end(), more.begin(), more.end());
}

/** Gains are kept to hundredths, so that they come back from JSON exactly as they were used. */
Gains raised(const Gains& gains, double db) {
  const auto raise = [db](double gain) {
    return std::round(std::clamp(gain + db, -kLargestGainDb, kLargestGainDb) * 100) / 100;
  };
  return {raise(gains.vocalsDb), raise(gains.bandDb)};
}

Gains balance(const Song& song) {
  BusPowers powers;
  makeInOrder(
      song.stretches(), [&](int index) { return measureStretch(song, index); },
      [&](const BusPowers& stretch) {
        extend(powers.vocals, stretch.vocals);
        extend(powers.band, stretch.band);
      });
  const auto vocals = dsp::loudness(powers.vocals), band = dsp::loudness(powers.band);
  const double vocalsDb = vocals && band ? *band + kVocalsOverBandLu - *vocals : 0;
  std::vector<float> together = powers.band;
  dsp::addScaled(powers.vocals, dbToGain(2 * vocalsDb), together);
  return raised({vocalsDb, 0}, kTargetLufs - dsp::loudness(together).value_or(kTargetLufs));
}

MasteredStretch patchStretch(const Song& song, int index, const Gains& gains, const Patch& patch,
                             size_t files) {
  const bool touched = patch.touches(index);
  MasteredStretch result;
  if (touched || files > patch.files()) result = masterStretch(song, index, gains, files > 1);
  result.runs.resize(files);
  for (size_t file = 0; file < std::min(files, patch.files()); ++file) {
    Track sound = patch.read(file, index);
    if (touched) patch.lay(result.runs[file], index, sound);
    result.runs[file] = codec::encodeFlacRun(index * codec::kFlacRunFrames, sound.whole());
    if (file == 0) result.powers = dsp::heardPowers(sound.whole());
  }
  return result;
}

/** Fills the files, and gives the song's powers. */
std::vector<float> master(const Song& song, const Gains& gains, const std::optional<Patch>& patch,
                          std::list<codec::FlacFile>& files) {
  const size_t count = files.size();
  std::vector<float> powers;
  makeInOrder(
      song.stretches(),
      [&](int index) {
        return patch ? patchStretch(song, index, gains, *patch, count)
                     : masterStretch(song, index, gains, count > 1);
      },
      [&](const MasteredStretch& stretch) {
        auto run = stretch.runs.begin();
        for (auto& file : files) file.append(*run++);
        extend(powers, stretch.powers);
      });
  return powers;
}

std::vector<float> waveformOf(const std::vector<float>& powers) {
  std::vector<float> levels(std::max(kFewestLevels, powers.size() / kPowersPerLevel));
  for (size_t i = 0; i < levels.size(); ++i) {
    const size_t first = i * powers.size() / levels.size();
    const size_t end = std::max(first + 1, (i + 1) * powers.size() / levels.size());
    levels[i] = std::sqrt(std::accumulate(powers.begin() + first, powers.begin() + end, 0.0f) /
                          (end - first));
  }
  const float loudest = dsp::peak(levels);
  for (float& level : levels) level = loudest > 0 ? std::round(level / loudest * 1000) / 1000 : 0;
  return levels;
}

std::vector<fs::path> outputPaths(const Json& request, const fs::path& home, const fs::path& out) {
  std::vector<fs::path> paths = {out};
  if (!request.has("stems")) return paths;
  for (const char* name : kStemNames) {
    const Json& stem = request["stems"][name];
    const fs::path path = pathInside(home, stem.string());
    if (std::count(paths.begin(), paths.end(), path) > 0) stem.reject("a file of its own");
    paths.push_back(path);
  }
  return paths;
}

Gains readGains(const Json& json) {
  return {json["vocalsDb"].number(-kLargestGainDb, kLargestGainDb),
          json["bandDb"].number(-kLargestGainDb, kLargestGainDb)};
}

}  // namespace

Master mix(const Json& request, const fs::path& home, const fs::path& out) {
  const Song song{toFrames(request["durationSec"].number(kShortestSec, kLongestClipSec)),
                  Bus(request["vocals"], home), Bus(request["band"], home)};
  const std::vector<fs::path> paths = outputPaths(request, home, out);
  codec::Tags tags;
  for (const Json& tag : request["tags"].members()) tags.emplace_back(tag.name(), tag.string());

  std::optional<Patch> patch;
  if (request.has("patch")) patch.emplace(request["patch"], home, song.frames);
  const bool given = patch || request.has("gains");
  Gains gains = given ? readGains(request["gains"]) : balance(song);
  for (int tries = 1;; ++tries) {
    std::list<codec::FlacFile> files;
    for (const fs::path& path : paths) files.emplace_back(path, song.frames, tags);
    const std::vector<float> powers = master(song, gains, patch, files);
    const double shortfall = kTargetLufs - dsp::loudness(powers).value_or(kTargetLufs);
    if (given || shortfall <= kToleranceLu || tries == kMostTries) {
      for (auto& file : files) file.finish();
      // The song comes last, so that wherever it is found its stems are too.
      for (auto file = files.rbegin(); file != files.rend(); ++file) file->commit();
      return {gains, waveformOf(powers)};
    }
    gains = raised(gains, kRetryBoost * shortfall);
  }
}

}  // namespace linnet::mix
