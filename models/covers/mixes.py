"""Generates training examples from the stems that lessons.ts renders.

Each example is a short mix with a random transposition, balance, equalisation, reverb and noise floor.
"""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soundfile
from scipy import fft, signal
from spectrum import HOP, RATE

FRAME_COUNT = 80
# Processed and then discarded, so that an example starts inside the reverb tail of the preceding audio.
PRE_ROLL_SAMPLES = 20 * HOP
SAMPLE_COUNT = PRE_ROLL_SAMPLES + FRAME_COUNT * HOP
FFT_SIZE = 49_152
FREQUENCIES_HZ = fft.rfftfreq(FFT_SIZE, 1 / RATE).astype(np.float32) + 1
LOG_FREQUENCIES = np.log2(FREQUENCIES_HZ)
TIMES_SEC = np.arange(SAMPLE_COUNT, dtype=np.float32) / RATE
# Stems are oversampled, so that linear interpolation is accurate enough to transpose them.
OVERSAMPLING = 2
LABELS_PER_SEC = 100
SAMPLES_PER_LABEL = OVERSAMPLING * RATE / LABELS_PER_SEC
OVERTONE_FILTER = signal.butter(2, 600, "highpass", fs=RATE)
MIN_LEVEL_BELS = -3


@dataclass
class TrainingSong:
    stems: dict[str, np.ndarray]
    # MIDI pitches of the "lead" and "solo" stems at LABELS_PER_SEC; 0 is unvoiced.
    pitches: dict[str, np.ndarray]


def load_stem(path: Path) -> np.ndarray:
    samples, sample_rate = soundfile.read(path, dtype="float32", always_2d=True)
    return signal.resample_poly(signal.resample_poly(samples.mean(1), RATE, sample_rate), OVERSAMPLING, 1)


def load_song(directory: Path) -> TrainingSong:
    """Normalises each stem to unit RMS over the time in which it is active."""
    labels = json.loads((directory / "labels.json").read_text())
    lead_pitches = np.array(labels["sung"], np.float32)
    solo_pitches = np.zeros_like(lead_pitches)
    for note in labels["played"]:
        start_index = round(LABELS_PER_SEC * note["startSec"]) + 1
        end_index = round(LABELS_PER_SEC * (note["startSec"] + note["durSec"])) + 1
        solo_pitches[start_index:end_index] = note["pitchMidi"]
    stems = {}
    for name in ("band", "vocals", "lead", "solo"):
        stem = load_stem(directory / f"{name}.flac")
        active_fraction = 1 if name == "band" else np.mean(solo_pitches > 0)
        stems[name] = (stem / np.sqrt(np.mean(stem**2) / active_fraction)).astype(np.float16)
    return TrainingSong(stems, {"lead": lead_pitches, "solo": solo_pitches})


def measure_levels(samples: np.ndarray, reference_power: float) -> np.ndarray:
    """Returns each frame's level in bels relative to `reference_power`."""
    frames = samples[PRE_ROLL_SAMPLES - HOP // 2 : -HOP // 2].reshape(FRAME_COUNT, HOP)
    return np.maximum(MIN_LEVEL_BELS, np.log10(np.mean(frames**2, 1) / reference_power + 1e-9))


def compute_read_positions(start_position: float, semitones: np.ndarray | float) -> np.ndarray:
    """Returns the fractional sample indices that transpose a stem by `semitones`."""
    return start_position + OVERSAMPLING * np.cumsum(np.broadcast_to(np.exp2(semitones / 12), SAMPLE_COUNT))


def interpolate_stem(stem: np.ndarray, positions: np.ndarray) -> np.ndarray:
    indices = positions.astype(int)
    left = stem.take(indices, mode="clip").astype(np.float32)
    right = stem.take(indices + 1, mode="clip").astype(np.float32)
    return left + (right - left) * (positions - indices).astype(np.float32)


def apply_filter(samples: np.ndarray, frequency_response: np.ndarray) -> np.ndarray:
    """Preserves the energy of `samples`."""
    filtered = fft.irfft(fft.rfft(samples, FFT_SIZE) * frequency_response)[:SAMPLE_COUNT]
    return filtered * np.sqrt(np.sum(samples**2) / (np.sum(filtered**2) + 1e-9))


class ExampleGenerator:
    def __init__(self, songs: list[TrainingSong], seed: int) -> None:
        self.songs = songs
        self.random = np.random.default_rng(seed)

    def sample_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def sample_song(self) -> TrainingSong:
        return self.songs[self.random.integers(len(self.songs))]

    def sample_gain(self, min_db: float, max_db: float) -> float:
        return 10 ** (self.random.uniform(min_db, max_db) / 20)

    def sample_curve(self, knot_count: int) -> np.ndarray:
        """Returns a piecewise linear curve through normally distributed knots."""
        knot_times = np.linspace(0, TIMES_SEC[-1], knot_count)
        return np.interp(TIMES_SEC, knot_times, self.random.normal(size=knot_count))

    def sample_noise(self, sample_count: int) -> np.ndarray:
        return self.random.standard_normal(sample_count, np.float32)

    def sample_pitch_bend(self, vibrato_depth: float) -> np.ndarray:
        """Returns the sum of a modulated vibrato, drift and jitter, in semitones."""
        rate_hz = self.random.uniform(4.5, 7.5) + 0.3 * self.sample_curve(5)
        envelope = np.clip(0.8 + 0.4 * self.sample_curve(4), 0, 1.2)
        vibrato = vibrato_depth * envelope * np.sin(2 * np.pi * np.cumsum(rate_hz) / RATE)
        return vibrato + self.random.uniform(0, 0.2) * (self.sample_curve(8) + 0.5 * self.sample_curve(100))

    def sample_equaliser(self, deviation_db: float) -> np.ndarray:
        """Returns a frequency response with a random tilt and random peaks."""
        knots = np.arange(5, 13.5, 0.6)
        gains_db = self.random.normal(0, deviation_db, len(knots)) + self.random.normal(0, 1.5) * (knots - 9)
        return np.interp(LOG_FREQUENCIES, knots, 10 ** (gains_db / 20)).astype(np.float32)

    def sample_operatic_equaliser(self) -> np.ndarray:
        """Returns a frequency response with a singer's formant and a weak fundamental."""
        formant = np.exp(-(((FREQUENCIES_HZ - self.random.uniform(2400, 3300)) / 500) ** 2))
        high_pass = 1 / (1 + (self.random.uniform(200, 600) / FREQUENCIES_HZ) ** 2)
        return (1 + self.random.uniform(0, 3) * formant) * high_pass

    def sample_reverb(self) -> np.ndarray:
        """Returns the frequency response of a direct path plus exponentially decaying noise."""
        tap_count = FFT_SIZE - SAMPLE_COUNT
        decay = np.exp(-6.9 * TIMES_SEC[:tap_count] / self.random.uniform(0.2, 2.2))
        impulse_response = self.sample_noise(tap_count) * decay
        impulse_response *= self.sample_gain(-16, 1) / np.linalg.norm(impulse_response)
        impulse_response[0] = 1
        return fft.rfft(impulse_response, FFT_SIZE)

    def sample_accompaniment(self, song: TrainingSong, start_position: float, semitones: float) -> np.ndarray:
        band = interpolate_stem(song.stems["band"], compute_read_positions(start_position, semitones))
        if self.sample_boolean(0.35):
            positions = compute_read_positions(start_position, self.random.uniform(-3, 9))
            other_band = interpolate_stem(self.sample_song().stems["band"], positions)
            band = (band + other_band) * 0.7 if self.sample_boolean(0.5) else other_band
        # The bass holds most of the energy but masks little, so attenuating it makes harder examples.
        high_pass = 1 / (1 + self.random.uniform(0, 200) / FREQUENCIES_HZ)
        return apply_filter(band, self.sample_equaliser(3) * high_pass)

    def simulate_recording(self, mix: np.ndarray) -> np.ndarray:
        """Applies the responses of a loudspeaker, a room and a microphone, and adds noise."""
        response = self.sample_equaliser(2)
        if self.sample_boolean(0.3):
            response /= 1 + (self.random.uniform(80, 450) / FREQUENCIES_HZ) ** 3
        if self.sample_boolean(0.25):
            response /= 1 + (FREQUENCIES_HZ / self.random.uniform(3000, 7000)) ** 8
        if self.sample_boolean(0.5):
            response = response * self.sample_reverb()
        noise = signal.lfilter([0.5], [1, -self.random.uniform(0, 0.98)], self.sample_noise(SAMPLE_COUNT))
        return apply_filter(mix, response) + noise * self.sample_gain(-70, -20)

    def generate_example(self) -> tuple[np.ndarray, np.ndarray]:
        """Returns the samples, and per frame: MIDI pitch (0 if unvoiced), is_vocal, level, overtone level."""
        song = self.sample_song()
        is_vocal = self.sample_boolean(0.6)
        stem_name = "lead" if is_vocal else "solo"
        labels = song.pitches[stem_name]
        voiced_position = self.random.choice(np.flatnonzero(labels)) * SAMPLES_PER_LABEL
        start_position = max(0, voiced_position - OVERSAMPLING * SAMPLE_COUNT * self.random.uniform(0.1, 1))
        transposition = self.random.uniform(-4, 4)
        semitones = np.full(SAMPLE_COUNT, transposition)
        if is_vocal or self.sample_boolean(0.5):
            max_depth = self.random.choice([0, 0.3, 1.5] if is_vocal else [0, 0, 0.3])
            semitones += self.sample_pitch_bend(max_depth * self.random.uniform(0.3, 1))
        positions = compute_read_positions(start_position, semitones)

        equaliser = self.sample_equaliser(5)
        if is_vocal and self.sample_boolean(0.3):
            equaliser *= self.sample_operatic_equaliser()
        has_melody = self.sample_boolean(0.9)
        gain = self.sample_gain(-7, 9) if has_melody else 0
        dry_melody = gain * apply_filter(interpolate_stem(song.stems[stem_name], positions), equaliser)
        mix = dry_melody
        if is_vocal and self.sample_boolean(0.6):
            mix = gain * apply_filter(interpolate_stem(song.stems["vocals"], positions), equaliser)
        if self.sample_boolean(0.96 if has_melody else 0.8):
            mix = mix + self.sample_accompaniment(song, start_position, transposition)
        mix = self.simulate_recording(mix)[PRE_ROLL_SAMPLES:]

        frame_centres = slice(PRE_ROLL_SAMPLES, None, HOP)
        pitches = labels.take(np.rint(positions[frame_centres] / SAMPLES_PER_LABEL).astype(int), mode="clip")
        mix_power = float(np.mean(mix**2))
        levels = measure_levels(dry_melody, mix_power)
        overtone_levels = measure_levels(signal.lfilter(*OVERTONE_FILTER, dry_melody), mix_power)
        pitches = np.where((pitches > 0) & (levels > MIN_LEVEL_BELS), pitches + semitones[frame_centres], 0)
        targets = np.stack([pitches, np.full(FRAME_COUNT, is_vocal), levels, overtone_levels], -1)
        return mix.astype(np.float32), targets.astype(np.float32)
