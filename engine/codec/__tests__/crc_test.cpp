#include "codec/crc.h"

#include <gtest/gtest.h>

namespace linnet::codec {
namespace {

/** The input for which CRC catalogues list each algorithm's check value. */
constexpr uint8_t kCheckInput[] = {'1', '2', '3', '4', '5', '6', '7', '8', '9'};

TEST(Crc, MatchesTheCrc8CheckValue) { EXPECT_EQ((computeCrc<uint8_t, 0x07>(kCheckInput)), 0xf4); }

TEST(Crc, MatchesTheCrc16CheckValue) {
  EXPECT_EQ((computeCrc<uint16_t, 0x8005>(kCheckInput)), 0xfee8);
}

}  // namespace
}  // namespace linnet::codec
