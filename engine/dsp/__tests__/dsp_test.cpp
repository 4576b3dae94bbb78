#include "__tests__/helpers.h"
#include "dsp/biquad.h"
#include "dsp/echo.h"
#include "dsp/exponential.h"
#include "dsp/fft.h"
#include "dsp/loudness.h"
#include "dsp/reverb.h"
#include "dsp/sweep_filter.h"

namespace linnet::test {
namespace {

using dsp::Biquad;

double responseDb(Biquad filter, double hz) {
  Samples samples = sine(hz, 0.5);
  filter.process(samples);
  return toneDb(samples, hz);
}

TEST(Biquad, HasTheGainsThatItsNamesPromise) {
  EXPECT_NEAR(responseDb(Biquad::lowPass(1000), 1000), -3, 0.1);
  EXPECT_NEAR(responseDb(Biquad::highPass(1000), 100), -40, 0.2);
  EXPECT_NEAR(responseDb(Biquad::bandPass(3000, 2), 3000), 0, 0.1);
  EXPECT_NEAR(responseDb(Biquad::peak(3000, 1, 5), 3000), 5, 0.1);
  EXPECT_NEAR(responseDb(Biquad::highShelf(2000, 6), 15000), 6, 0.1);
  EXPECT_NEAR(responseDb(Biquad::highShelf(2000, 6), 100), 0, 0.1);
}

TEST(Biquad, OutputDoesNotDependOnChunkSize) {
  Samples expected = noise(1, 0.2), actual = expected;
  Biquad::highPass(300).process(expected);
  Biquad filter = Biquad::highPass(300);
  for (size_t start = 0, size = 1; start < actual.size(); start += size++) {
    filter.process(std::span(actual).subspan(start, std::min(size, actual.size() - start)));
  }
  dsp::addScaled(expected, -1, actual);
  EXPECT_LT(levelDb(actual), levelDb(expected) - 110);
}

TEST(Biquad, FiltersStereoChannelsIndependently) {
  Track expected{noise(1, 0.201), sine(500, 0.201)}, actual = expected;
  Biquad::lowPass(700).process(expected.left);
  Biquad::lowPass(700).process(expected.right);
  Biquad::lowPass(700).process(actual.whole());
  EXPECT_EQ(actual.left, expected.left);
  EXPECT_EQ(actual.right, expected.right);
}

TEST(Biquad, SubsonicHighPassRemovesAConstantOffset) {
  Samples samples(toFrames(1), 0.5f);
  Biquad::highPass(24).process(samples);
  EXPECT_LT(dsp::peak(between(samples, 0.5, 1)), dbToGain(-96));
}

TEST(ApproximateExp, IsWithinOneMillionthOfExp) {
  for (float x = -80; x <= 80; x += 0.01f) {
    ASSERT_NEAR(dsp::approximateExp(x) / std::exp(double{x}), 1, 1e-6) << "x = " << x;
  }
}

TEST(ApproximateExp, ClampsItsArgument) {
  EXPECT_EQ(dsp::approximateExp(-1e9f), dsp::approximateExp(-80));
  EXPECT_EQ(dsp::approximateExp(1e9f), dsp::approximateExp(80));
}

TEST(ApproximateExp, PropagatesNan) { EXPECT_TRUE(std::isnan(dsp::approximateExp(-NAN))); }

TEST(SweepFilter, AtRestEqualsABiquad) {
  Samples swept = noise(1, 0.2), plain = swept;
  dsp::SweepFilter filter;
  filter.setCutoff(700, 3);
  filter.process(swept);
  Biquad::lowPass(700, 3).process(plain);
  dsp::addScaled(plain, -1, swept);
  EXPECT_LT(levelDb(swept), levelDb(plain) - 90);
}

TEST(Fft, FindsAToneAndGoesBack) {
  dsp::Fft fft(512);
  Samples signal = sine(kSampleRate * 10.0 / 512, 512.0 / kSampleRate), back(512);
  std::vector<std::complex<float>> spectrum(fft.bins());
  fft.forward(signal, spectrum);
  EXPECT_NEAR(spectrum[10].imag(), -256, 0.01);
  fft.inverse(spectrum, back);
  dsp::addScaled(signal, -1, back);
  EXPECT_LT(levelDb(back), -110);
}

TEST(Reverb, DecaysInItsTimeWithEvenUnrelatedSides) {
  for (const double decaySec : {0.8, 1.6, 3.0}) {
    Samples burst = noise(1, 0.05);
    Biquad::bandPass(900, 1).process(burst);
    Biquad::bandPass(900, 1).process(burst);
    Track out;
    dsp::addReverb(burst, {.decaySec = decaySec}, out.at(0, toFrames(4)));
    const auto levelAt = [&](double sec) { return levelDb(between(out.left, sec, sec + 0.2)); };
    EXPECT_NEAR(levelAt(0.3) - levelAt(0.3 + decaySec / 2), 30, 3.5);
    EXPECT_NEAR(levelDb(out.left), levelDb(between(burst, 0, 4)), 2);
    EXPECT_NEAR(levelDb(out.left), levelDb(out.right), 1.5);
    const float shared = dsp::dot(out.left.data(), out.right.data(), out.left.size());
    EXPECT_LT(std::abs(shared / out.left.size()), 0.25 * dsp::meanSquare(out.left));
  }
}

TEST(Echo, RepeatsOnTimeFromSideToSide) {
  Track out;
  dsp::addEcho(sine(1000, 0.1), {.delaySec = 0.3, .feedback = 0.5}, out.at(0, toFrames(1)));
  EXPECT_EQ(dsp::peak(between(out.left, 0, 0.3)), 0);
  EXPECT_NEAR(toneDb(between(out.left, 0.3, 0.4), 1000), 0, 0.3);
  EXPECT_NEAR(toneDb(between(out.right, 0.6, 0.7), 1000), -6, 0.3);
}

TEST(Loudness, ReadsTheStandardsToneAndIgnoresPauses) {
  Track track{sine(997, 10, dbToGain(-23)), sine(997, 10, dbToGain(-23))};
  EXPECT_NEAR(*dsp::loudness(dsp::heardPowers(track.whole())), -23, 0.05);
  EXPECT_NEAR(*dsp::loudness(dsp::heardPowers(track.at(0, toFrames(30)))), -23, 0.15);
  EXPECT_FALSE(dsp::loudness(dsp::heardPowers(track.at(toFrames(20), toFrames(5)))));
}

}  // namespace
}  // namespace linnet::test
