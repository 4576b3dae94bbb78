"""Trains the melody network on the songs that lessons.ts has rendered."""

import argparse
from pathlib import Path

import numpy as np
import torch
from mixes import ExampleGenerator, load_song
from network import LOWEST_PITCH, PITCHES, Network
from spectrum import BINS_PER_SEMITONE, spectra
from torch import Tensor
from torch.nn import functional as F
from torch.utils.data import default_collate
from tqdm import trange

SEED = 1
BATCH_SIZE = 6
CHECKPOINT_INTERVAL_STEPS = 250
# Standard deviation of the Gaussian that smooths a pitch label over neighbouring bins.
LABEL_SIGMA_SEMITONES = 0.25


def compute_loss(network: Network, samples: Tensor, targets: Tensor) -> Tensor:
    pitch_logits, frame_outputs = network(spectra(samples))
    pitches, is_vocal, levels = targets[..., 0], targets[..., 1], targets[..., 2:]
    is_voiced = (pitches > 0).float()
    bin_offsets = LOWEST_PITCH + torch.arange(PITCHES) / BINS_PER_SEMITONE - pitches[..., None]
    target_distribution = (-0.5 * (bin_offsets / LABEL_SIGMA_SEMITONES).square()).softmax(-1)
    pitch_loss = -(target_distribution * pitch_logits.log_softmax(-1)).sum(-1)
    vocal_loss = F.binary_cross_entropy_with_logits(frame_outputs[..., 1], is_vocal, reduction="none")
    voicing_loss = F.binary_cross_entropy_with_logits(frame_outputs[..., 0], is_voiced)
    level_loss = F.l1_loss(frame_outputs[..., 2:], levels)
    return (is_voiced * (pitch_loss + 0.8 * vocal_loss)).mean() + voicing_loss + 0.4 * level_loss


def train_network(dataset_directory: Path, output_path: Path, step_count: int) -> None:
    torch.manual_seed(SEED)
    torch.set_flush_denormal(True)
    songs = [load_song(path.parent) for path in sorted(dataset_directory.glob("*/labels.json"))]
    generator = ExampleGenerator(songs, SEED)
    network = Network()
    optimiser = torch.optim.AdamW(network.parameters(), betas=(0.9, 0.98), weight_decay=0.02, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimiser, 6e-3, total_steps=step_count, pct_start=0.04)
    losses = []
    for step in (progress := trange(1, step_count + 1, mininterval=10)):
        samples, targets = default_collate([generator.generate_example() for _ in range(BATCH_SIZE)])
        loss = compute_loss(network, samples, targets)
        optimiser.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        scheduler.step()
        losses.append(loss.item())
        if step % CHECKPOINT_INTERVAL_STEPS == 0 or step == step_count:
            progress.set_postfix(loss=np.mean(losses[-CHECKPOINT_INTERVAL_STEPS:]))
            network.save(output_path)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("--output", type=Path, default=Path(__file__).parent / "pack/melody.safetensors")
    parser.add_argument("--steps", type=int, default=4000)
    arguments = parser.parse_args()
    train_network(arguments.dataset_directory, arguments.output, arguments.steps)
