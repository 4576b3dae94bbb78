#include "listen/path.h"

#include <algorithm>
#include <limits>

namespace linnet::listen {

std::vector<float> strongestPath(const std::vector<std::vector<Candidate>>& frames,
                                 float (*costOfMove)(float from, float to)) {
  std::vector<std::vector<size_t>> cameFrom(frames.size());
  std::vector<double> totals = {0};
  for (size_t frame = 0; frame < frames.size(); ++frame) {
    std::vector<double> next;
    for (const auto [pitch, strength] : frames[frame]) {
      double best = std::numeric_limits<double>::lowest();
      size_t source = 0;
      for (size_t from = 0; from < totals.size(); ++from) {
        const double total =
            totals[from] - (frame > 0 ? costOfMove(frames[frame - 1][from].pitchMidi, pitch) : 0);
        if (total > best) best = total, source = from;
      }
      next.push_back(best + strength);
      cameFrom[frame].push_back(source);
    }
    totals = std::move(next);
  }
  std::vector<float> pitches(frames.size());
  size_t chosen = std::ranges::max_element(totals) - totals.begin();
  for (size_t frame = frames.size(); frame-- > 0; chosen = cameFrom[frame][chosen]) {
    pitches[frame] = frames[frame][chosen].pitchMidi;
  }
  return pitches;
}

}  // namespace linnet::listen
