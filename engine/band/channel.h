// A part's strip on the mixing desk: Channel of src/music/arranger/bandClip.ts.
#pragma once

#include "core/audio.h"
#include "core/json.h"

namespace linnet::band {

struct Pulse {
  double beatSec, firstBeatSec;
};

class Channel {
 public:
  explicit Channel(const Json& json);

  /** Drive, filters, chorus, pump, then gain and pan. */
  void process(StereoSpan sound, const Pulse& pulse) const;
  /** The gains with which the processed sound feeds each effect. */
  float reverbSend() const;
  float echoSend() const;

 private:
  double gainDb_, pan_, highPassHz_, lowPassHz_, drive_, chorus_, reverb_, echo_, pump_;
};

}  // namespace linnet::band
