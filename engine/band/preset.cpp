#include "band/preset.h"

#include <algorithm>
#include <climits>

#include "core/audio.h"

namespace linnet::band {
namespace {

constexpr std::array<const char*, kSettingCount> kSettingNames = {
    "startFrame",    "attenuation", "pan",        "cutoff",       "resonance",    "ampDelay",
    "ampAttack",     "ampHold",     "ampDecay",   "ampSustain",   "ampRelease",   "sweepDelay",
    "sweepAttack",   "sweepHold",   "sweepDecay", "sweepSustain", "sweepRelease", "sweepToPitch",
    "sweepToCutoff", "lfoDelay",    "lfoRate",    "lfoToPitch",   "lfoToCutoff",  "lfoToVolume"};

const std::vector<Json>& listOf(size_t count, const Json& json) {
  if (json.items().size() != count) json.reject("a list of " + std::to_string(count));
  return json.items();
}

Range readRange(const Json& json, int most, int leastWidth = 0) {
  const auto& ends = listOf(2, json);
  const int low = ends[0].integer(0, most);
  return {low, ends[1].integer(low + leastWidth, most)};
}

int indexInto(const auto& list, const Json& json) {
  return json.integer(0, static_cast<int>(list.size()) - 1);
}

}  // namespace

Preset::Preset(const Json& json) : gain_(dbToGain(json["gainDb"].number(-60, 60))) {
  for (const Json& curve : json["curves"].items()) {
    listOf(128, curve);
    curves_.push_back(curve.floats(-1, 1));
  }
  for (const Json& sum : json["sums"].items()) {
    auto& terms = sums_.emplace_back();
    for (const Json& term : sum.items()) {
      const auto& fields = listOf(3, term);
      terms.push_back({static_cast<float>(fields[0].number(-1e6, 1e6)),
                       indexInto(curves_, fields[1]), indexInto(curves_, fields[2])});
    }
  }
  const auto& names = listOf(kSettingCount, json["settings"]);
  for (int i = 0; i < kSettingCount; ++i) names[i].choice({kSettingNames[i]});
  for (const Json& entry : json["tones"].items()) {
    auto& tone = tones_.emplace_back();
    const auto& sums = listOf(kSettingCount, entry);
    for (int i = 0; i < kSettingCount; ++i) tone[i] = indexInto(sums_, sums[i]);
  }
  for (const Json& recording : json["recordings"].items()) {
    recordings_.push_back(
        {recording["offset"].integer(0, INT_MAX), recording["bytes"].integer(1, 1 << 24),
         recording["frames"].integer(1, 1 << 24), recording["rate"].integer(1000, 192000)});
  }
  for (const Json& entry : json["zones"].items()) {
    Zone& zone = zones_.emplace_back();
    zone.keys = readRange(entry["keys"], 127);
    zone.velocities = readRange(entry["velocities"], 127);
    zone.recording = indexInto(recordings_, entry["recording"]);
    zone.tone = indexInto(tones_, entry["tone"]);
    zone.cents = static_cast<float>(entry["cents"].number(-30000, 30000));
    zone.centsPerKey = static_cast<float>(entry["centsPerKey"].number(0, 1200));
    zone.chokeGroup = entry["chokeGroup"].integer(0, 127);
    if (entry.has("loop")) zone.loop = readRange(entry["loop"], recording(zone).frames, 1);
  }
  if (zones_.empty()) json["zones"].reject("a list of at least one");
}

Settings Preset::settings(const Zone& zone, int key, int velocity) const {
  Settings settings{};
  for (int i = 0; i < kSettingCount; ++i) {
    for (const Term& term : sums_[tones_[zone.tone][i]]) {
      settings[i] +=
          term.amount * curves_[term.keyCurve][key] * curves_[term.velocityCurve][velocity];
    }
  }
  return settings;
}

int Preset::nearestKey(int key) const {
  int nearest = zones_.front().keys.low;
  for (const Zone& zone : zones_) {
    const int candidate = std::clamp(key, zone.keys.low, zone.keys.high);
    if (std::abs(candidate - key) < std::abs(nearest - key)) nearest = candidate;
  }
  return nearest;
}

}  // namespace linnet::band
