#include "voice/timbre.h"

#include "dsp/exponential.h"

namespace linnet::voice {
namespace {

/** The share of noise in a sung vowel, in dB by frequency, from the clearest tone to the
 * breathiest. */
constexpr Point kClearDb[] = {{0, -35}, {1000, -25}, {3000, -20}, {6000, -12}, {12000, -2}};
constexpr Point kBreathyDb[] = {{0, -28}, {1000, -18}, {3000, -11}, {6000, -5}, {12000, 0}};
/** What each dB of effort adds to the level, by frequency: a stronger voice rings near 3 kHz. */
constexpr Point kBrightening[] = {{300, 0.8}, {1200, 1.2}, {3000, 1.8}, {4500, 1.5}, {9000, 1}};
/** What each dB of presence adds: it trades the fundamental for the formants that carry words. */
constexpr Point kPresence[] = {{350, -0.2}, {900, 0.35},  {1800, 0.9},
                               {3000, 1},   {4500, 0.55}, {7000, 0}};
/** The teacher has nothing above 12 kHz, so the noise is continued from just below that. */
constexpr float kAirFromHz = 10000, kAirDbPerKilohertz = -3.5f;
constexpr float kPulsing = 0.6f;
/** Above the pitch of speech, a harmonic gathers the power around it, or formants would fall
 * between harmonics. */
constexpr float kSpeechPitchHz = 190, kGatheringShare = 0.7f, kLeastGatheringHz = 20;
constexpr float kLowestFormantHz = 120;

}  // namespace

Timbre::Timbre(const Part& part) : consonantsDb_(part.consonantsDb) {
  for (int band = 0; band < kBands; ++band) {
    const float hz = bandHz(band);
    breathDb_[band] = mix(along(kClearDb, hz), along(kBreathyDb, hz), part.breathiness);
    presenceDb_[band] = part.presenceDb * along(kPresence, hz);
    brightening_[band] = along(kBrightening, hz);
    noisePlace_[band] = hz / kTopHz * (kNoiseBands + 1);
  }
  for (int bin = 0; bin < kNoiseBins; ++bin) {
    const float hz = bin * kNoiseBinHz / part.formantScale;
    noiseBand_[bin] = bandAt(std::min(hz, kAirFromHz));
    airGain_[bin] = dbToGain(std::max(0.0f, hz - kAirFromHz) / 1000 * kAirDbPerKilohertz);
  }
}

Timbre::Spectrum Timbre::computeSpectrum(const Chant& chant, const Moment& moment) const {
  const int frame = static_cast<int>(moment.frame);
  const float fraction = moment.frame - frame;
  const auto readColumn = [&](const Matrix& rows, int column) {
    return mix(rows[frame][column], rows[frame + 1][column], fraction);
  };
  const float voiced = between(chant.voiced.data(), moment.frame);
  const float vowel = between(chant.vowel.data(), moment.frame);
  // WORLD fixes the aperiodicity at both ends of the spectrum.
  const float aperiodicityDb[] = {-60, readColumn(chant.noiseDb, 0), readColumn(chant.noiseDb, 1),
                                  readColumn(chant.noiseDb, 2), 0};
  const float consonantDb = consonantsDb_ * (1 - (vowel + voiced) / 2);

  // The table lookup has its own loop, so that the next one is vectorised.
  Bands spokenNoiseDb;
  for (int band = 0; band < kBands; ++band) {
    spokenNoiseDb[band] = between(aperiodicityDb, noisePlace_[band]);
  }
  Spectrum spectrum;
  for (int band = 0; band < kBands; ++band) {
    const float gainDb =
        presenceDb_[band] + consonantDb + voiced * moment.forceDb * brightening_[band];
    const float power =
        dsp::approximateExp(2 * (readColumn(chant.logAmplitude, band) + gainDb * kNepersPerDb));
    const float noiseDb = mix(spokenNoiseDb[band], breathDb_[band], vowel);
    const float toneRatio =
        voiced * std::max(0.0f, 1 - dsp::approximateExp(2 * kNepersPerDb * noiseDb));
    spectrum.tone[band] = power * toneRatio;
    spectrum.noise[band] = power * (1 - toneRatio);
    spectrum.phase[band] = readColumn(chant.phase, band);
  }
  return spectrum;
}

void Timbre::setHarmonics(const Spectrum& spectrum, const Moment& moment, Sound& sound) {
  const Bands& widths = bandWidthsHz();
  std::array<double, kBands + 1> powerBelow{};
  for (int band = 0; band < kBands; ++band) {
    powerBelow[band + 1] = powerBelow[band] + spectrum.tone[band] * widths[band];
  }
  const auto powerWithin = [&](float lowHz, float highHz) -> float {
    return std::max(0.0, between(powerBelow.data(), bandAt(highHz) + 0.5f) -
                             between(powerBelow.data(), bandAt(lowHz) + 0.5f));
  };

  const float spacingHz = moment.pitchHz / moment.formantScale;
  const float excess = std::max(0.0f, spacingHz * spacingHz - kSpeechPitchHz * kSpeechPitchHz);
  const float widthHz = std::max(kLeastGatheringHz, kGatheringShare * std::sqrt(excess));
  const int count = std::min(kMostHarmonics, static_cast<int>(kTopHz / spacingHz));
  for (int i = 0; i < count; ++i) {
    const float hz = (i + 1) * spacingHz;
    float power = powerWithin(hz - widthHz / 2, hz + widthHz / 2) * spacingHz / widthHz;
    // Singers raise the first formant when the pitch passes it, so the fundamental keeps its power.
    if (i == 0) power = std::max(power, powerWithin(kLowestFormantHz, hz + widthHz / 2));
    sound.harmonics[i] =
        std::polar(std::sqrt(2 * power), between(spectrum.phase.data(), bandAt(hz)));
  }
}

Sound Timbre::soundOf(const Chant& chant, const Moment& moment) const {
  const Spectrum spectrum = computeSpectrum(chant, moment);
  Sound sound;
  sound.pitchHz = moment.pitchHz;
  sound.pulsing = kPulsing * between(chant.voiced.data(), moment.frame);
  setHarmonics(spectrum, moment, sound);
  for (int bin = 0; bin < kNoiseBins; ++bin) {
    sound.noise[bin] = airGain_[bin] * std::sqrt(between(spectrum.noise.data(), noiseBand_[bin]));
  }
  return sound;
}

}  // namespace linnet::voice
