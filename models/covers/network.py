"""The melody network. engine/listen/melody_network.cpp runs the same layers."""

from pathlib import Path

import torch
from safetensors.torch import save_file
from spectrum import BINS, BINS_PER_SEMITONE, LOWEST_MIDI, WINDOWS
from torch import Tensor, nn
from torch.nn import functional as F

LOWEST_PITCH = LOWEST_MIDI + 12
PITCHES = 52 * BINS_PER_SEMITONE
# In bins above half a pitch's frequency: that half, the pitch, 1.5 times it, and harmonics 2 to 9 and 12.
PARTIALS = (0, 36, 57, 72, 93, 108, 120, 129, 137, 144, 150, 165)
SHAPES = 8
WIDTH = 16
STRIDES = (1, 2, 5, 12)


class Block(nn.Module):
    """Each pitch looks at its neighbours, `stride` frames away, and at the strongest of its rivals."""

    def __init__(self, stride: int) -> None:
        super().__init__()
        self.near = nn.Conv2d(WIDTH, WIDTH, 3, padding=(stride, 1), dilation=(stride, 1))
        self.rivals = nn.Linear(WIDTH, WIDTH)

    def forward(self, x: Tensor) -> Tensor:
        return x + F.relu(convolve(self.near, x) + self.rivals(strongest(x))[:, :, None])


def convolve(layer: nn.Conv2d, x: Tensor) -> Tensor:
    return layer(x.permute(0, 3, 1, 2)).permute(0, 2, 3, 1)


def strongest(x: Tensor) -> Tensor:
    return F.max_pool2d(x.permute(0, 3, 1, 2), (1, PITCHES))[..., 0].transpose(1, 2)


class Partials(torch.autograd.Function):
    """Lays each pitch's partials side by side. Autograd's own slices would take most of a training step."""

    @staticmethod
    def forward(_context: object, shapes: Tensor) -> Tensor:
        padded = F.pad(shapes, (0, 0, 0, PARTIALS[-1] + PITCHES - BINS))
        return torch.cat([padded[:, :, at : at + PITCHES] for at in PARTIALS], -1)

    @staticmethod
    def backward(_context: object, *slopes: Tensor) -> Tensor:
        total = slopes[0].new_zeros(*slopes[0].shape[:2], PARTIALS[-1] + PITCHES, SHAPES)
        for at, slope in zip(PARTIALS, slopes[0].split(SHAPES, -1), strict=True):
            total[:, :, at : at + PITCHES] += slope
        return total[:, :, :BINS]


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.shapes = nn.Conv2d(len(WINDOWS), SHAPES, 5, padding=2)
        self.partials = nn.Conv2d(len(PARTIALS) * SHAPES, 2 * WIDTH, 1)
        self.register = nn.Parameter(torch.linspace(-1, 1, PITCHES)[:, None] * torch.randn(2 * WIDTH) / 3)
        self.narrow = nn.Conv2d(2 * WIDTH, WIDTH, 1)
        self.blocks = nn.Sequential(*[Block(stride) for stride in STRIDES])
        self.pitch = nn.Linear(WIDTH, 1)
        self.summary = nn.Linear(2 * WIDTH, 4 * WIDTH)
        self.traits = nn.Linear(4 * WIDTH, 4)

    def forward(self, spectra: Tensor) -> tuple[Tensor, Tensor]:
        """
        For each frame, a logit for each pitch, and four traits: the logits that a melody sounds and that
        it is sung, and its level and its overtones' level, in bels above the whole sound's mean.
        """
        x = Partials.apply(F.relu(convolve(self.shapes, spectra)))
        x = self.blocks(convolve(self.narrow, F.relu(convolve(self.partials, x) + self.register)))
        logits = self.pitch(x)[..., 0]
        chosen = (logits.detach().softmax(-1)[:, :, None] @ x)[:, :, 0]
        return logits, self.traits(F.relu(self.summary(torch.cat([chosen, strongest(x)], -1))))

    def save(self, path: Path) -> None:
        """Half floats. A convolution's inputs go frame by frame, then bin by bin, then channel by channel."""
        weights = {
            name: (value.permute(0, 2, 3, 1) if value.dim() == 4 else value).half().contiguous()
            for name, value in self.state_dict().items()
        }
        save_file(weights, path)
