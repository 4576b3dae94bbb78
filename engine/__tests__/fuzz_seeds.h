// The smallest valid input that exercises each parser. The fuzzers mutate these.
#pragma once

#include "codec/byte_strings.h"
#include "codec/flac_file.h"
#include "codec/mp4_box.h"
#include "codec/wav_header.h"
#include "core/clip_file.h"
#include "packs/sha256.h"

namespace linnet::fuzz {

using Path = std::filesystem::path;

inline Clip createToneClip(size_t frameCount) {
  Samples samples(frameCount);
  for (size_t i = 0; i < frameCount; ++i) samples[i] = 0.1f * std::sin(0.05f * i);
  return {samples, samples, samples};
}

inline std::string createSingSeed(const Path&) {
  return R"({"network":"en-thrush","durSec":0.6,
    "phrases":[{"tokens":[{"symbol":"$"},{"symbol":"s","stretch":1,"gainDb":2},{"symbol":"ˈ"},
                          {"symbol":"i"},{"symbol":"t"},{"symbol":"ˈ"},{"symbol":"ɪ"},{"symbol":"$"}],
      "vowels":[{"fromToken":2,"toToken":4,"glides":true,"startSec":0.2,"lastNoteSec":0.2,"endSec":0.4}],
      "shadow":{"fromToken":5,"toToken":7,"soundsSec":0},"earliestSec":0,"latestSec":0.5}],
    "breaths":[{"startSec":0,"durSec":0.1,"gainDb":-30}],"backing":[],
    "lead":{"seed":1,"vibratoHz":5.5,"breathiness":0.3,"formantScale":1,"presenceDb":3,"gainDb":0,
      "consonantsDb":0,"pan":0,"lateSec":0,
      "notes":[{"startSec":0.2,"durSec":0.2,"pitchMidi":57,"scoopSemitones":0,
                "vibratoSemitones":0.3,"forceDb":0,"swellDb":3,"fallSemitones":1,"dipDb":2}]},
    "space":{"reverb":0.4,"roomSec":0.2,"echo":0.2,"echoSec":0.1}})";
}

inline std::string createPlaySeed(const Path&) {
  const std::string notes = R"("notes":[{"startSec":0,"durSec":0.1,"pitchMidi":42,"velocity":1}])";
  return R"({"seed":1,"beatSec":0.1,"firstBeatSec":0,"roomSec":0.1,"parts":[
    {"instrument":{"kind":"drumMachine","model":"deep"},"channel":{"gainDb":0,"pan":0.5},)" +
         notes + R"(},
    {"instrument":{"kind":"sampled","program":0},"channel":{"gainDb":0,"reverb":0.2},)" +
         notes + R"(},
    {"instrument":{"kind":"synth","patch":{
       "oscillators":[{"wave":"saw","level":1,"semitones":0,"unison":2,"detuneCents":9}],
       "amp":{"attackSec":0.01,"decaySec":0.1,"sustain":0.5,"releaseSec":0.05},
       "filter":{"cutoffHz":900,"resonance":0.3,"sweepOctaves":1,"sweepSec":0.1},
       "bend":{"semitones":2,"sec":0.05}}},
     "channel":{"gainDb":0,"highPassHz":90,"lowPassHz":9000,"drive":0.3,"chorus":0.3,"echo":0.1,
                "pump":0.5},)" +
         notes + "}]}";
}

inline std::string createMixSeed(const Path& home) {
  writeClip(home / "tone.clip", createToneClip(3000));
  return R"({"durationSec":1,"vocals":[{"startSec":0.1,"clip":"tone.clip"}],
    "band":[{"startSec":0,"clip":"tone.clip"}],"gains":{"vocalsDb":0,"bandDb":0},
    "tags":{"TITLE":"Tone"}})";
}

inline std::string createClipSeed(const Path& home) {
  writeClip(home / "seed.clip", createToneClip(1100));
  return InputFile(home / "seed.clip").readAll();
}

inline std::string createPackSeed(const Path&) {
  const std::string contents = "Linnet pack 1\ncovers\n3 first.bin\n4 voices/second.bin\n\nabcdefg";
  packs::Sha256 hash;
  hash.add(std::as_bytes(std::span(contents)));
  return contents + hash.digest();
}

inline std::string createSafetensorsSeed(const Path&) {
  const std::string header = R"({"__metadata__":{"alphabet":"{\"a\":0}"},
    "embed.weight":{"dtype":"F16","shape":[2,4],"data_offsets":[0,16]}})";
  return codec::littleEndian(header.size(), 8) + header + std::string(16, '\x3c');
}

inline std::string createPresetSeed(const Path& home) {
  const Path instruments = Path(LINNET_ASSETS) / "instruments";
  std::filesystem::create_directories(home / "instruments");
  std::filesystem::create_symlink(instruments / "recordings.bin",
                                  home / "instruments/recordings.bin");
  return InputFile(instruments / "sampled-77.json").readAll();
}

inline std::string createFlacSeed(const Path& home) {
  Clip tone = createToneClip(5000);
  codec::FlacFile file(home / "seed.flac", tone.left.size(), {{"TITLE", "Tone"}});
  file.append(codec::encodeFlacRun(0, {tone.left, tone.right}));
  file.finish();
  file.commit();
  return InputFile(home / "seed.flac").readAll();
}

inline std::string createWavSeed(const Path&) {
  const std::string samples(200, '\x11');
  return codec::wavHeader(2, 22050, codec::kWavHeaderBytes + samples.size(), samples.size()) +
         samples;
}

/** Silent MPEG-1 Layer III frames, mono, at 32 kbps and 44.1 kHz. */
inline std::string createMp3Seed(const Path&) {
  const std::string frame = "\xFF\xFB\x10\xC0" + codec::zeros(100);
  return frame + frame + frame + frame;
}

inline std::string createM4aSeed(const Path&) {
  using codec::bigEndian, codec::box, codec::zeros;
  const std::string header = zeros(12) + bigEndian(kSampleRate) + bigEndian(2048);
  const std::string chunkOffsets = box("stco", zeros(4) + bigEndian(1) + bigEndian(8));
  const std::string media =
      box("mdia", box("mdhd", header) + box("minf", box("stbl", chunkOffsets)));
  const std::string track = box("trak", box("tkhd", zeros(8)) + box("edts", "") + media);
  const std::string tag = box("----", box("name", zeros(4) + "iTunSMPB"));
  const std::string userData = box("udta", box("meta", zeros(4) + box("ilst", tag)));
  return box("mdat", "samples") + box("moov", box("mvhd", header) + track + userData);
}

/** Each row is a word padded to 20 bytes, a float step, and 128 four-bit levels. */
inline std::string createSearchTableSeed(const Path&) {
  std::string table;
  for (std::string word : {"ocean", "shore", "wave"}) {
    word.resize(20);
    table += word + codec::littleEndian(std::bit_cast<uint32_t>(0.5f)) + std::string(64, '\x4b');
  }
  return table;
}

}  // namespace linnet::fuzz
