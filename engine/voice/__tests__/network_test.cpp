#include <gtest/gtest.h>

#include "voice/chant.h"

namespace linnet::voice {
namespace {

const std::filesystem::path kAssets = LINNET_ASSETS;

// models/voice/reference.py writes the reference.
TEST(VoiceNetwork, AgreesWithPyTorchAndWorld) {
  const Json voices =
      Json::parse(InputFile(kAssets / "../engine/voice/__tests__/reference.json").readAll());
  ASSERT_FALSE(voices.items().empty());
  for (const Json& voice : voices.items()) {
    std::vector<Token> tokens;
    for (const Json& symbol : voice["symbols"].items()) tokens.push_back({symbol.string()});
    const Reading reading =
        Network::load(kAssets / "voices" / voice["file"].string())->read(tokens);
    ASSERT_EQ(Curve(reading.slots.begin(), reading.slots.end()), voice["slots"].floats(1, 100));

    const Chant chant = decode(reading);
    const Curve hz = voice["hz"].floats(0, kTopHz);
    for (const Json& frame : voice["frames"].items()) {
      const int index = frame["index"].integer(0, chant.frames() - 1);
      const Curve logAmplitude = frame["logAmplitude"].floats(-30, 30);
      const Curve noiseDb = frame["noiseDb"].floats(-100, 0);
      for (size_t i = 0; i < hz.size(); ++i) {
        EXPECT_NEAR(between(chant.logAmplitude[index], bandAt(hz[i])), logAmplitude[i], 0.02);
      }
      for (int i = 0; i < kNoiseBands; ++i) EXPECT_NEAR(chant.noiseDb[index][i], noiseDb[i], 0.002);
      EXPECT_EQ(chant.voiced[index] > 0, frame["voiced"].boolean());
    }
  }
}

TEST(VoiceNetwork, RefusesAFileThatIsNotAVoice) {
  EXPECT_ANY_THROW(Network::load(kAssets / "../package.json"));
}

}  // namespace
}  // namespace linnet::voice
