"""Endless short mixes from the stems that lessons.ts renders, each in another key, balance, tone and room."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soundfile
from scipy import fft, signal
from spectrum import HOP, RATE

FRAMES = 80
SAMPLES = FRAMES * HOP
# What sounded just before a mix still rings in its room.
RUN_UP = 20 * HOP
LENGTH = RUN_UP + SAMPLES
TRANSFORM = 49_152
HERTZ = fft.rfftfreq(TRANSFORM, 1 / RATE).astype(np.float32) + 1
OCTAVES = np.log2(HERTZ)
SECONDS = np.arange(LENGTH, dtype=np.float32) / RATE
# Stems are kept at twice the rate, so that a straight line between two samples is near enough.
FINER = 2
LABELS_PER_SEC = 100
OVERTONES = signal.butter(2, 600, "highpass", fs=RATE)
FAINTEST_BELS = -3


@dataclass
class Lesson:
    stems: dict[str, np.ndarray]
    pitches: dict[str, np.ndarray]


def read_stem(path: Path) -> np.ndarray:
    sound, rate = soundfile.read(path, dtype="float32", always_2d=True)
    return signal.resample_poly(signal.resample_poly(sound.mean(1), RATE, rate), FINER, 1)


def read_lesson(folder: Path) -> Lesson:
    labels = json.loads((folder / "labels.json").read_text())
    sung = np.array(labels["sung"], np.float32)
    played = np.zeros_like(sung)
    for note in labels["played"]:
        start, end = (round(LABELS_PER_SEC * (note["startSec"] + by)) + 1 for by in (0, note["durSec"]))
        played[start:end] = note["pitchMidi"]
    stems = {name: read_stem(folder / f"{name}.flac") for name in ("band", "vocals", "lead", "solo")}
    for name, stem in stems.items():
        sounding = 1 if name == "band" else np.mean(played > 0)
        stems[name] = (stem / np.sqrt(np.mean(stem**2) / sounding)).astype(np.float16)
    return Lesson(stems, {"lead": sung, "solo": played})


def bels(sound: np.ndarray) -> np.ndarray:
    centred = (sound[RUN_UP - HOP // 2 : -HOP // 2] ** 2).reshape(FRAMES, HOP)
    return np.log10(centred.mean(1) + 1e-9)


class Mixer:
    def __init__(self, lessons: list[Lesson], seed: int) -> None:
        self.lessons = lessons
        self.random = np.random.default_rng(seed)

    def chance(self, probability: float) -> bool:
        return self.random.random() < probability

    def lesson(self) -> Lesson:
        return self.lessons[self.random.integers(len(self.lessons))]

    def wander(self, points: int) -> np.ndarray:
        return np.interp(SECONDS, np.linspace(0, SECONDS[-1], points), self.random.normal(size=points))

    def noise(self, count: int) -> np.ndarray:
        return self.random.standard_normal(count, np.float32)

    def bend(self, depth: float) -> np.ndarray:
        """In semitones: a vibrato that comes and goes, a drift and a roughness."""
        hertz = self.random.uniform(4.5, 7.5) + 0.3 * self.wander(5)
        swing = np.clip(0.8 + 0.4 * self.wander(4), 0, 1.2) * np.sin(2 * np.pi * np.cumsum(hertz) / RATE)
        return depth * swing + self.random.uniform(0, 0.2) * (self.wander(8) + 0.5 * self.wander(100))

    def places(self, start: float, semitones: np.ndarray | float) -> np.ndarray:
        return start + FINER * np.cumsum(np.broadcast_to(np.exp2(semitones / 12), LENGTH))

    def play(self, stem: np.ndarray, places: np.ndarray) -> np.ndarray:
        whole = places.astype(int)
        before, after = (stem.take(whole + by, mode="clip").astype(np.float32) for by in (0, 1))
        return before + (after - before) * (places - whole).astype(np.float32)

    def tone(self, spread_db: float) -> np.ndarray:
        knots = np.arange(5, 13.5, 0.6)
        curve = self.random.normal(0, spread_db, len(knots)) + self.random.normal(0, 1.5) * (knots - 9)
        return np.interp(OCTAVES, knots, 10 ** (curve / 20)).astype(np.float32)

    def coloured(self, sound: np.ndarray, tone: np.ndarray) -> np.ndarray:
        """As loud as before."""
        changed = fft.irfft(fft.rfft(sound, TRANSFORM) * tone)[:LENGTH]
        return changed * np.sqrt(np.sum(sound**2) / (np.sum(changed**2) + 1e-9))

    def room(self) -> np.ndarray:
        taps = TRANSFORM - LENGTH
        echoes = self.noise(taps) * np.exp(-6.9 * SECONDS[:taps] / self.random.uniform(0.2, 2.2))
        echoes *= 10 ** (self.random.uniform(-16, 1) / 20) / np.linalg.norm(echoes)
        echoes[0] = 1
        return fft.rfft(echoes, TRANSFORM)

    def band(self, lesson: Lesson, start: float, key: float) -> np.ndarray:
        band = self.play(lesson.stems["band"], self.places(start, key))
        if self.chance(0.35):
            other = self.play(self.lesson().stems["band"], self.places(start, self.random.uniform(-3, 9)))
            band = (band + other) * 0.7 if self.chance(0.5) else other
        # Most of a band's power is in its bass, which hides little.
        return self.coloured(band, self.tone(3) / (1 + self.random.uniform(0, 200) / HERTZ))

    def heard(self, mix: np.ndarray) -> np.ndarray:
        """Through a room, a loudspeaker and a microphone."""
        path = self.tone(2)
        if self.chance(0.3):
            path /= 1 + (self.random.uniform(80, 450) / HERTZ) ** 3
        if self.chance(0.25):
            path /= 1 + (HERTZ / self.random.uniform(3000, 7000)) ** 8
        mix = self.coloured(mix, path * self.room() if self.chance(0.5) else path)
        return mix + self.noise(LENGTH) * 10 ** (self.random.uniform(-70, -20) / 20)

    def mix(self) -> tuple[np.ndarray, np.ndarray]:
        """The sound, and for each frame its melody's pitch, whether it is sung, and its two levels."""
        lesson, sung = self.lesson(), self.chance(0.6)
        part = "lead" if sung else "solo"
        labels = lesson.pitches[part]
        per_label = FINER * RATE / LABELS_PER_SEC
        middle = self.random.choice(np.flatnonzero(labels)) * per_label
        start = max(0, middle - FINER * LENGTH * self.random.uniform(0.1, 1))
        key = self.random.uniform(-4, 4)
        depth = self.random.choice([0, 0.3, 1.5] if sung else [0, 0, 0.3]) * self.random.uniform(0.3, 1)
        bend = key + self.bend(depth) * (sung or self.chance(0.5))
        places = self.places(start, bend)

        tone = self.tone(5)
        if sung and self.chance(0.3):
            ring = np.exp(-(((HERTZ - self.random.uniform(2400, 3300)) / 500) ** 2))
            tone *= (1 + self.random.uniform(0, 3) * ring) / (
                1 + (self.random.uniform(200, 600) / HERTZ) ** 2
            )
        gain = 10 ** (self.random.uniform(-7, 9) / 20) * (not self.chance(0.06))
        dry = gain * self.coloured(self.play(lesson.stems[part], places), tone)
        lead = dry
        if sung and self.chance(0.6):
            lead = gain * self.coloured(self.play(lesson.stems["vocals"], places), tone)
        mix = self.heard(lead + self.band(lesson, start, key) * (not self.chance(0.04)))[RUN_UP:]

        centres = slice(RUN_UP, None, HOP)
        pitches = labels.take(np.rint(places[centres] / per_label).astype(int), mode="clip")
        level, overtones = (
            np.maximum(FAINTEST_BELS, bels(each) - np.log10(np.mean(mix**2)))
            for each in (dry, signal.lfilter(*OVERTONES, dry))
        )
        pitches = np.where((pitches > 0) & (level > FAINTEST_BELS), pitches + bend[centres], 0)
        truth = np.stack([pitches, np.full(FRAMES, sung), level, overtones], -1)
        return mix.astype(np.float32), truth.astype(np.float32)
