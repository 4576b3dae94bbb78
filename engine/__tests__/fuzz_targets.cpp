#include "__tests__/fuzz_targets.h"

#include <stdexcept>

#include "__tests__/fuzz_seeds.h"
#include "band/bank.h"
#include "commands.h"
#include "voice/weights.h"

namespace linnet::fuzz {
namespace {

/** The first member with a name wins, so `members` cannot redirect the output out of `home`. */
std::string runCommand(const std::string& command, const Path& home, const std::string& members,
                       const Path& assets = LINNET_ASSETS) {
  return run(command, R"({"folders":{"home":")" + home.string() + R"(","packs":")" + home.string() +
                          R"(","assets":")" + assets.string() + R"("},"path":"output",)" + members +
                          "}");
}

std::string parseSingRequest(const Path& home, const std::string& input) {
  return runCommand("sing", home, R"("clip":)" + input);
}

std::string parsePlayRequest(const Path& home, const std::string& input) {
  return runCommand("play", home, R"("clip":)" + input);
}

std::string parseMixRequest(const Path& home, const std::string& input) {
  return runCommand("mix", home, R"("mix":)" + input);
}

std::string parseClip(const Path& home, const std::string&) {
  return std::to_string(readClip(home / "input").left.size());
}

std::string parsePack(const Path& home, const std::string&) {
  std::filesystem::remove_all(home / "output");
  const std::string status =
      runCommand("unpack", home, R"("pack":{"id":"covers","parts":["input"]})");
  if (status != R"("valid")") InputFile(home / "input").damaged();
  return status;
}

std::string parseSafetensors(const Path& home, const std::string&) {
  try {
    const voice::Weights weights(home / "input");
    weights.alphabet();
    return std::to_string(weights.tensor("embed.weight", 4 * weights.rows("embed.weight")).size());
  } catch (const std::invalid_argument&) {
    // The networks' loaders translate this exception, and no other, in the same way.
    InputFile(home / "input").damaged();
  }
}

std::string parsePreset(const Path& home, const std::string&) {
  band::Bank::release();
  return runCommand("play", home, R"("clip":{"seed":1,"beatSec":0.5,"firstBeatSec":0,"roomSec":1,
    "parts":[{"instrument":{"kind":"sampled","program":77},"channel":{"gainDb":0},
              "notes":[{"startSec":0,"durSec":0.1,"pitchMidi":60,"velocity":0.8}]}]})",
                    home);
}

std::string parseSongFlac(const Path& home, const std::string&) {
  return runCommand("writeFlac", home, R"("from":"input","label":{"tags":{}})");
}

std::string parseImportedSound(const Path& home, const std::string&) {
  return runCommand("copySound", home, R"("file":"input","maxSec":1)");
}

std::string parseM4a(const Path& home, const std::string&) {
  return runCommand("writeM4a", home, R"("from":"input","label":{"tags":{"TITLE":"Tone"}},
                                         "trim":{"delayFrames":1024,"frames":1024})");
}

std::string parseSearchTable(const Path& home, const std::string&) {
  return runCommand("embed", home, R"("text":"ocean waves on a shore")", home);
}

}  // namespace

const std::vector<Target>& getTargets() {
  static const std::vector<Target> targets = {
      {"singRequest", "", createSingSeed, parseSingRequest},
      {"playRequest", "", createPlaySeed, parsePlayRequest},
      {"mixRequest", "", createMixSeed, parseMixRequest},
      {"clip", "input", createClipSeed, parseClip},
      {"pack", "input", createPackSeed, parsePack},
      {"safetensors", "input", createSafetensorsSeed, parseSafetensors},
      {"preset", "instruments/sampled-77.json", createPresetSeed, parsePreset},
      {"songFlac", "input", createFlacSeed, parseSongFlac},
      {"importedFlac", "input", createFlacSeed, parseImportedSound},
      {"importedWav", "input", createWavSeed, parseImportedSound},
      {"importedMp3", "input", createMp3Seed, parseImportedSound},
      {"m4a", "input", createM4aSeed, parseM4a},
      {"searchTable", "search/meanings.bin", createSearchTableSeed, parseSearchTable},
  };
  return targets;
}

bool runTarget(const Target& target, const Path& home, const std::string& input) {
  if (!target.inputFile.empty()) {
    OutputFile file(home / target.inputFile);
    file.append(input);
    file.commit();
  }
  std::string reply;
  try {
    reply = target.parse(home, input);
  } catch (const std::exception& error) {
    const bool isRejection = dynamic_cast<const std::invalid_argument*>(&error) ||
                             dynamic_cast<const std::runtime_error*>(&error);
    const bool namesFile = std::string(error.what()).find(home.string()) != std::string::npos;
    if (isRejection && (namesFile || target.inputFile.empty())) return false;
    throw;
  }
  Json::parse(reply);
  return true;
}

}  // namespace linnet::fuzz
