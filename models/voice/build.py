"""Builds one of assets/voices: Kokoro chants random lines, and a small network learns them."""

import argparse
from pathlib import Path

import numpy as np
import torch
from chant import english_tokens
from student import Student, train
from teacher import Teacher, random_lines
from tqdm import tqdm

SEED = 1


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("teacher", type=Path, help="a Kokoro voice file, such as af_bella.bin")
    parser.add_argument("out", type=Path, help="the .safetensors file to write")
    parser.add_argument("--start", type=Path, help="a trained voice to start from")
    parser.add_argument("--lines", type=int, default=400, help="lines of about 4 s to learn from")
    parser.add_argument("--steps", type=int, default=3000)
    parser.add_argument("--threads", type=int, default=2)
    args = parser.parse_args()

    np.random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(args.threads)
    student, teacher = Student(args.start), Teacher(args.teacher, args.threads)
    chants = [teacher.chant(english_tokens(line)) for line in tqdm(random_lines(args.lines))]
    train(student, chants, args.steps)
    student.save(args.out)


if __name__ == "__main__":
    main()
