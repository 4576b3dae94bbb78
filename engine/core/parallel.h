// Sharing one long job between the processor's cores.
#pragma once

#include <sched.h>

#include <algorithm>
#include <deque>
#include <future>
#include <thread>

#include "core/flush_denormals.h"

namespace linnet {

/** On Linux and Android, the affinity mask may exclude some of the processor's cores. */
inline unsigned countAvailableCores() {
#if defined(__linux__)
  cpu_set_t cores;
  if (::sched_getaffinity(0, sizeof cores, &cores) == 0) return CPU_COUNT(&cores);
#endif
  return std::thread::hardware_concurrency();
}

/** More than four threads would only add memory, and would run on a phone's efficiency cores. */
inline unsigned getThreadCount() { return std::clamp(countAvailableCores(), 1u, 4u); }

/** Runs `make(0)` to `make(count - 1)` a few at a time, and hands each result to `take` in order.
 */
template <typename Make, typename Take>
void makeInOrder(int count, Make make, Take take) {
  const size_t threads = getThreadCount();
  std::deque<std::future<decltype(make(0))>> running;
  for (int next = 0; next < count || !running.empty(); running.pop_front()) {
    while (next < count && running.size() < threads) {
      running.push_back(std::async(std::launch::async, [&make, index = next++] {
        const FlushDenormals flush;
        return make(index);
      }));
    }
    take(running.front().get());
  }
}

}  // namespace linnet
