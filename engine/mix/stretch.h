// A few seconds of the mix. A stretch is worked out from the clips alone, with a margin on each
// side wider than anything in the mix remembers, so stretches join exactly and in any order.
#pragma once

#include "codec/flac_run.h"
#include "core/clip_file.h"
#include "mix/bus.h"

namespace linnet::mix {

struct Song {
  int frames;
  Bus vocals, band;

  int stretches() const { return (frames + codec::kFlacRunFrames - 1) / codec::kFlacRunFrames; }
};

struct Gains {
  double vocalsDb, bandDb;
};

/** As in dsp::heardPowers, before any gain. */
struct BusPowers {
  std::vector<float> vocals, band;
};

struct MasteredStretch {
  /** The song, then any stems: vocals, band, lead. */
  std::vector<codec::FlacRun> runs;
  std::vector<float> powers;
};

BusPowers measureStretch(const Song& song, int index);
MasteredStretch masterStretch(const Song& song, int index, const Gains& gains, bool withStems);

}  // namespace linnet::mix
