"""A small stand-in for Kokoro's generator and WORLD together, which learns from a few real chants."""

import numpy as np
import torch
from chant import Chant
from student import WIDTH, Block, frame_loss, optimise
from teacher import Sketch
from torch import Tensor, nn
from torch.nn import functional as F

FEATURES, TIMBRE = 512, 128
LINES_PER_STEP = 2


def inputs(sketch: Sketch) -> Tensor:
    features = F.leaky_relu(torch.tensor(sketch.features.T).float(), 0.1)  # as the generator begins
    return torch.cat([features, torch.tensor(sketch.pitch)[:, None]], 1)


class Shortcut(nn.Module):
    def __init__(self, sketches: list[Sketch], chants: list[Chant], steps: int) -> None:
        super().__init__()
        targets = [torch.tensor(chant.rows()) for chant in chants]
        self.spread, self.centre = torch.std_mean(torch.cat([inputs(sketch) for sketch in sketches]), 0)
        self.mean = torch.cat(targets).mean(0)
        self.narrow = nn.Linear(FEATURES + 1, WIDTH)
        self.timbre = nn.Linear(TIMBRE, WIDTH)
        self.blocks = nn.Sequential(*[Block(5, dropout=0) for _ in range(3)], nn.LayerNorm(WIDTH))
        self.two_frames = nn.Linear(WIDTH, 2 * 64)
        nn.init.zeros_(self.two_frames.weight)

        def loss() -> Tensor:
            batch = np.random.randint(len(chants), size=LINES_PER_STEP)
            got = torch.cat([self(sketches[i]) for i in batch])
            return frame_loss(got, torch.cat([targets[i] for i in batch]))

        optimise(self, loss, steps)

    def forward(self, sketch: Sketch) -> Tensor:
        rows = self.narrow((inputs(sketch) - self.centre) / self.spread)
        rows = rows + self.timbre(torch.tensor(sketch.style[:, :TIMBRE]))
        return self.two_frames(self.blocks(rows)).reshape(-1, 64) + self.mean

    @torch.inference_mode()
    def chant(self, sketch: Sketch) -> Chant:
        return Chant.from_rows(sketch.tokens, sketch.slots, self(sketch).numpy())
