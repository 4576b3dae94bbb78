// Sharing one long job between the processor's cores.
#pragma once

#include <algorithm>
#include <deque>
#include <future>
#include <thread>

#include "core/flush_denormals.h"

namespace linnet {

/** More than four would only add memory, and land on a phone's slow cores. */
inline unsigned usefulThreads() { return std::clamp(std::thread::hardware_concurrency(), 1u, 4u); }

/** Runs `make(0)` to `make(count - 1)` a few at a time, and hands each result to `take` in order.
 */
template <typename Make, typename Take>
void makeInOrder(int count, Make make, Take take) {
  const size_t threads = usefulThreads();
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
