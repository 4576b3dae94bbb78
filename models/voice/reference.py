"""Records what PyTorch and WORLD make of one phrase in each voice, for the engine's tests to match."""

import json
from pathlib import Path

import numpy as np
import pyworld
from chant import RATE
from student import Student

ROOT = Path(__file__).resolve().parents[2]
TOKENS = "$sˈi mˌinˈi!$"  # every language has these
FFT = 1024
BINS = (16, 64, 128, 320)
EVERY_FRAMES = 40


def describe(voice: Path) -> dict:
    chant = Student(voice).chant(TOKENS)
    log_amplitude = np.log(pyworld.decode_spectral_envelope(chant.envelope, RATE, FFT)) / 2
    frames = range(0, len(chant.voiced), EVERY_FRAMES)
    return {
        "file": voice.name,
        "symbols": list(chant.tokens),
        "slots": chant.slots.tolist(),
        "hz": [index * RATE / FFT for index in BINS],
        "frames": [
            {
                "index": frame,
                "logAmplitude": log_amplitude[frame, BINS].round(3).tolist(),
                "noiseDb": np.minimum(chant.noise[frame], 0).round(3).tolist(),
                "voiced": bool(chant.voiced[frame]),
            }
            for frame in frames
        ],
    }


if __name__ == "__main__":
    voices = [describe(voice) for voice in sorted(ROOT.glob("assets/voices/*.safetensors"))]
    (ROOT / "engine/voice/__tests__/reference.json").write_text(json.dumps(voices, ensure_ascii=False))
