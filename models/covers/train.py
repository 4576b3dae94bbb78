"""Trains the melody network on the songs that lessons.ts has rendered."""

import argparse
from pathlib import Path

import numpy as np
import torch
from mixes import Mixer, read_lesson
from network import LOWEST_PITCH, PITCHES, Network
from spectrum import BINS_PER_SEMITONE, spectra
from torch import Tensor
from torch.nn import functional as F
from tqdm import trange

SEED = 1
MIXES_PER_STEP = 6
SAVE_EVERY = 250
# In semitones: how far a label is spread over its neighbouring bins.
BLUR = 0.25


def loss_of(network: Network, sounds: Tensor, truth: Tensor) -> Tensor:
    logits, traits = network(spectra(sounds))
    pitch, sung, levels = truth[..., 0], truth[..., 1], truth[..., 2:]
    sounding = (pitch > 0).float()
    away = LOWEST_PITCH + torch.arange(PITCHES) / BINS_PER_SEMITONE - pitch[..., None]
    wanted = (-0.5 * (away / BLUR).square()).softmax(-1)
    wrong_pitch = -(wanted * logits.log_softmax(-1)).sum(-1)
    wrong_kind = F.binary_cross_entropy_with_logits(traits[..., 1], sung, reduction="none")
    return (
        (sounding * (wrong_pitch + 0.3 * wrong_kind)).mean()
        + 0.6 * F.binary_cross_entropy_with_logits(traits[..., 0], sounding)
        + 0.4 * F.l1_loss(traits[..., 2:], levels)
    )


def train(lessons: Path, out: Path, steps: int) -> None:
    torch.manual_seed(SEED)
    torch.set_flush_denormal(True)
    mixer = Mixer([read_lesson(labels.parent) for labels in sorted(lessons.glob("*/labels.json"))], SEED)
    network = Network()
    optimiser = torch.optim.AdamW(network.parameters(), betas=(0.9, 0.98), weight_decay=0.02, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 6e-3, total_steps=steps, pct_start=0.04)
    losses = []
    for step in (progress := trange(1, steps + 1, mininterval=10)):
        mixes = [mixer.mix() for _ in range(MIXES_PER_STEP)]
        loss = loss_of(network, *(torch.from_numpy(np.stack(part)) for part in zip(*mixes, strict=True)))
        optimiser.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        schedule.step()
        losses.append(loss.item())
        if step % SAVE_EVERY == 0 or step == steps:
            progress.set_postfix(loss=np.mean(losses[-SAVE_EVERY:]))
            network.save(out)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("lessons", type=Path)
    parser.add_argument("--out", type=Path, default=Path(__file__).parent / "pack/melody.safetensors")
    parser.add_argument("--steps", type=int, default=8000)
    train(**vars(parser.parse_args()))
