// Dying filters and reverberation reach numbers so small that processors slow down on them.
// While one of these lives, its thread rounds such numbers to zero.
#pragma once

#include <cstdint>

#if defined(__SSE__)
#include <xmmintrin.h>
#endif

namespace linnet {

class FlushDenormals {
 public:
  FlushDenormals() : saved_(mode()) { setMode(saved_ | kFlush); }
  FlushDenormals(const FlushDenormals&) = delete;
  FlushDenormals& operator=(const FlushDenormals&) = delete;
  ~FlushDenormals() { setMode(saved_); }

 private:
#if defined(__SSE__)
  static constexpr uintptr_t kFlush = 0x8040;
  static uintptr_t mode() { return _mm_getcsr(); }
  static void setMode(uintptr_t bits) { _mm_setcsr(static_cast<unsigned>(bits)); }
#elif defined(__aarch64__)
  static constexpr uintptr_t kFlush = 1 << 24;
  static uintptr_t mode() {
    uintptr_t bits;
    asm volatile("mrs %0, fpcr" : "=r"(bits));
    return bits;
  }
  static void setMode(uintptr_t bits) { asm volatile("msr fpcr, %0" : : "r"(bits)); }
#else
  static constexpr uintptr_t kFlush = 0;
  static uintptr_t mode() { return 0; }
  static void setMode(uintptr_t) {}
#endif

  uintptr_t saved_;
};

}  // namespace linnet
