"""What the network sees. engine/listen/spectrum.cpp computes the same."""

from functools import cache

import torch
from torch import Tensor

RATE = 16_000
HOP = 320
FFT = 2048
# The short window follows a wide vibrato, and the long one parts low notes.
WINDOWS = (640, 1792)
BINS_PER_SEMITONE = 3
LOWEST_MIDI = 27
BINS = 270
# The mean power that a sound is brought to, before its spectrum is compressed.
POWER = 1e4
FAINTEST_POWER = 1e-8


@cache
def filters() -> Tensor:
    """Triangles that reach to the next bin, or to the next line of the transform if that is further."""
    centres = 440 * 2 ** ((LOWEST_MIDI + torch.arange(BINS) / BINS_PER_SEMITONE - 69) / 12) * FFT / RATE
    reaches = (centres * (2 ** (1 / (12 * BINS_PER_SEMITONE)) - 1)).clamp(min=1)
    return (1 - (torch.arange(FFT // 2 + 1)[:, None] - centres).abs() / reaches).clamp(min=0)


def spectra(sounds: Tensor) -> Tensor:
    """From (sound, sample) to (sound, frame, bin, window). Frame 0 is centred on the first sample."""
    sounds = sounds * (POWER / (sounds.square().mean(1, keepdim=True) + FAINTEST_POWER)).sqrt()
    planes = []
    for size in WINDOWS:
        moments = torch.nn.functional.pad(sounds, (size // 2, size // 2)).unfold(1, size, HOP)[:, :-1]
        lines = torch.fft.rfft(moments * torch.hann_window(size) * (4 / size), FFT)
        planes.append((lines.real.square() + lines.imag.square()) @ filters())
    return torch.stack(planes, -1).sqrt().log1p()
