#include "band/drum_recipes.h"

#include <stdexcept>
#include <string>

namespace linnet::band {
namespace {

DrumRecipe kick(bool deep, double length) {
  if (deep) return {0, 0, {{1, 50, 0.7 * length, 130, 0.012}}, {{0.25, 900, 4500, 0.02}}, 1.6};
  return {0, 0, {{1, 52, 0.42 * length, 210, 0.017}}, {{0.5, 1200, 7000, 0.025}}, 2.2};
}

DrumRecipe snare(bool deep, double tuning) {
  if (deep) {
    return {-1,
            0,
            {{0.6, 180 * tuning, 0.18, 50}, {0.3, 335 * tuning, 0.1}},
            {{1, 1400, 9500, 0.27}},
            1.4};
  }
  return {-1,
          0,
          {{0.7, 188 * tuning, 0.17, 130}, {0.3, 325 * tuning, 0.11, 150}},
          {{1, 700, 11000, 0.3}},
          1.8};
}

DrumRecipe clap(bool deep) {
  return {0,
          0,
          {},
          {{2, 850, deep ? 3000.0 : 4500.0, 0.07, 0, 0, 3},
           {1, 900, deep ? 3500.0 : 6000.0, 0.36, 0, 0.025}},
          1.4};
}

DrumRecipe hat(bool deep, double gainDb, double decaySec) {
  return {gainDb, 0.2, {}, {{1, deep ? 7000.0 : 6200.0, 15000, decaySec, deep ? 0.8 : 0.6}}};
}

DrumRecipe tom(bool deep, double hz, double pan) {
  return {-4, pan, {{1, hz, 0.5, hz * (deep ? 0.25 : 0.7), 0.045}}, {{0.2, 400, 5000, 0.07}}, 1.2};
}

DrumRecipe cymbal(double pan, double lowHz, double decaySec) {
  return {
      -11, pan, {}, {{0.8, lowHz, 10000, decaySec, 0.6}, {0.7, 6500, 16000, decaySec / 2, 0.3}}};
}

DrumRecipe ride(double bell) {
  return {-14,
          -0.3,
          {{bell, 2470, 0.9}, {bell, 3610, 0.7}},
          {{0.6, 4500, 13000, 1.7, 0.8}, {0.6, 7000, 15000, 0.06}}};
}

DrumRecipe handDrum(double hz, double decaySec, double pan) {
  return {-7, pan, {{1, hz, decaySec, hz / 5}}, {{0.25, 1000, 5000, 0.02}}};
}

DrumRecipe bell(double hz, double decaySec, double pan) {
  return {-12, pan, {{0.6, hz, decaySec}, {0.8, hz * 1.48, decaySec}}, {}, 2.5};
}

DrumRecipe wood(double hz, double pan) { return {-9, pan, {{1, hz, 0.08}}, {}}; }

DrumRecipe shaker(double lowHz, double decaySec, double pan) {
  return {-11, pan, {}, {{1, lowHz, 13000, decaySec, 0, 0.012}}};
}

DrumRecipe scrape(int strokes) { return {-10, 0.4, {}, {{1, 1800, 4500, 0.03, 0, 0, strokes}}}; }

DrumRecipe call(double hz, double sweepHz, double decaySec) {
  return {-14, -0.3, {{1, hz, decaySec, sweepHz, 0.06}}, {}};
}

DrumRecipe triangle(double decaySec) {
  return {-19, -0.4, {{0.5, 4130, decaySec}, {0.4, 6570, decaySec}, {0.3, 9310, decaySec}}, {}};
}

}  // namespace

DrumRecipe drumRecipe(DrumModel model, int key) {
  const bool deep = model == DrumModel::kDeep;
  // clang-format off
  switch (key) {
    case 35: return kick(deep, 1.4);
    case 36: return kick(deep, 1);
    case 37: return {-6, -0.1, {{0.7, 460, 0.05}, {0.8, 1680, 0.035}}, {{0.5, 2000, 8000, 0.02}}, 2};
    case 38: return snare(deep, 1);
    case 39: return clap(deep);
    case 40: return snare(deep, 1.2);
    case 41: return tom(deep, 78, -0.4);
    case 42: return hat(deep, -8, 0.09);
    case 43: return tom(deep, 92, -0.3);
    case 44: return hat(deep, -11, 0.12);
    case 45: return tom(deep, 110, -0.1);
    case 46: return hat(deep, -10, 0.6);
    case 47: return tom(deep, 130, 0.1);
    case 48: return tom(deep, 155, 0.3);
    case 49: return cymbal(0.3, 3200, 2.6);
    case 50: return tom(deep, 185, 0.4);
    case 51: return ride(0.04);
    case 52: return cymbal(-0.4, 2000, 1.6);
    case 53: return ride(0.25);
    case 54: return {-10, -0.3, {{0.1, 7300, 0.2}}, {{1, 5500, 14000, 0.22, 0.7, 0, 1}}};
    case 55: return cymbal(0.1, 4500, 1);
    case 56: return bell(545, 0.3, 0.2);
    case 57: return cymbal(-0.3, 2700, 3);
    case 58: return scrape(36);
    case 59: return ride(0.08);
    case 60: return handDrum(470, 0.12, 0.4);
    case 61: return handDrum(350, 0.16, 0.3);
    case 62: return handDrum(320, 0.07, -0.3);
    case 63: return handDrum(295, 0.28, -0.3);
    case 64: return handDrum(200, 0.36, -0.4);
    case 65: return handDrum(560, 0.3, 0.3);
    case 66: return handDrum(400, 0.36, 0.2);
    case 67: return bell(930, 0.25, -0.4);
    case 68: return bell(690, 0.28, -0.4);
    case 69: return shaker(6500, 0.11, -0.4);
    case 70: return shaker(5200, 0.06, -0.3);
    case 71: return call(2500, 0, 0.25);
    case 72: return call(2200, 0, 0.9);
    case 73: return scrape(7);
    case 74: return scrape(24);
    case 75: return wood(2480, 0.3);
    case 76: return wood(1150, 0.4);
    case 77: return wood(830, 0.4);
    case 78: return call(720, -260, 0.25);
    case 79: return call(310, 220, 0.4);
    case 80: return triangle(0.15);
    case 81: return triangle(1.6);
    case 82: return shaker(4500, 0.13, 0.4);
  }
  // clang-format on
  throw std::invalid_argument("Bad request: the drum machine has no key " + std::to_string(key));
}

}  // namespace linnet::band
