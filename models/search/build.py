"""Builds assets/search/meanings.bin: a sentence model's vector for each common word."""

from itertools import groupby
from pathlib import Path

import numpy as np
import torch
from transformers import AutoModel, AutoTokenizer
from vocabulary import TEACHER, vocabulary

TABLE = Path(__file__).parents[2] / "assets/search/meanings.bin"
WORD_BYTES, DIMENSIONS = 20, 128
# As `Row` in engine/meaning/embed.cpp.
ROW = np.dtype([("word", f"S{WORD_BYTES}"), ("step", "<f4"), ("nibbles", "u1", DIMENSIONS // 2)])
# A word with this share of all text counts half as much as a rare one.
COMMON_SHARE = 1e-3
# The strongest directions tell a word's language and frequency, not its meaning.
DROPPED_DIRECTIONS = 3
# The best step for sixteen levels of a normal distribution, in standard deviations.
STEP = 0.335
BATCH = 512


@torch.inference_mode()
def teach(spellings: list[str]) -> np.ndarray:
    tokens = AutoTokenizer.from_pretrained(TEACHER)(spellings)["input_ids"]
    model = AutoModel.from_pretrained(TEACHER).eval()
    vectors = np.zeros((len(tokens), model.config.hidden_size), np.float32)
    by_length = sorted(range(len(tokens)), key=lambda row: len(tokens[row]))
    for _, group in groupby(by_length, key=lambda row: len(tokens[row])):
        rows = list(group)
        for at in range(0, len(rows), BATCH):
            batch = rows[at : at + BATCH]
            states = model(torch.tensor([tokens[row] for row in batch])).last_hidden_state
            vectors[batch] = states.mean(1).numpy()
    return vectors


def reduce(vectors: np.ndarray) -> np.ndarray:
    vectors = vectors / np.linalg.norm(vectors, axis=1, keepdims=True)
    vectors -= vectors.mean(0)
    variances, directions = np.linalg.eigh(vectors.T @ vectors / len(vectors))
    kept = np.argsort(-variances)[DROPPED_DIRECTIONS:][:DIMENSIONS]
    return vectors @ directions[:, kept] / variances[kept] ** 0.25


def main() -> None:
    words = {key: word for key, word in vocabulary().items() if len(key.encode()) <= WORD_BYTES}
    vectors = reduce(teach([word.spelling for word in words.values()]))
    steps = STEP * np.sqrt((vectors**2).mean(1))
    levels = np.clip(np.floor(vectors / steps[:, None]) + 8, 0, 15).astype(np.uint8)
    table = np.zeros(len(words), ROW)
    table["word"] = [key.encode() for key in words]
    table["step"] = steps * [COMMON_SHARE / (COMMON_SHARE + word.share) for word in words.values()]
    table["nibbles"] = levels[:, 0::2] | levels[:, 1::2] << 4
    TABLE.parent.mkdir(exist_ok=True)
    table.tofile(TABLE)


if __name__ == "__main__":
    main()
