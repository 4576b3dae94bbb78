// Gives a spoken spectrum a singer's tone at a given pitch and effort.
#pragma once

#include "voice/chant.h"
#include "voice/vocoder.h"

namespace linnet::voice {

struct Moment {
  /** A fractional frame of the chant, before its last. */
  float frame;
  float pitchHz, forceDb, formantScale;
};

class Timbre {
 public:
  explicit Timbre(const Part& part);

  Sound soundOf(const Chant& chant, const Moment& moment) const;

 private:
  /** Power per hertz, by band. */
  struct Spectrum {
    Bands tone, noise, phase;
  };

  Spectrum computeSpectrum(const Chant& chant, const Moment& moment) const;
  static void setHarmonics(const Spectrum& spectrum, const Moment& moment, Sound& sound);

  float consonantsDb_;
  /** By band: a fixed lift, the share of noise in a vowel, and the response to effort. */
  Bands presenceDb_, breathDb_, brightening_;
  /** Each band's place among the chant's bands of noise. */
  Bands noisePlace_;
  /** By bin of noise: the band that it follows, and its gain. */
  std::array<float, kNoiseBins> noiseBand_, airGain_;
};

}  // namespace linnet::voice
