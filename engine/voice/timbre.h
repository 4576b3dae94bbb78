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

  Spectrum spectrumOf(const Chant& chant, const Moment& moment) const;
  static void setHarmonics(const Spectrum& spectrum, const Moment& moment, Sound& sound);

  float consonantsDb_;
  /** By band: the share of noise in a vowel, the response to effort, and the place among the
   * chant's noise bands. */
  Bands breathDb_, brightening_, noisePlace_;
  /** By bin of noise: the band that it follows, and its gain. */
  std::array<float, kNoiseBins> noiseBand_, airGain_;
};

}  // namespace linnet::voice
