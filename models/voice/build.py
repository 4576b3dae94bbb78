"""Builds networks in assets/voices: Kokoro chants the app's own pronunciations, and each learns them."""

import argparse
import subprocess
from functools import cache
from pathlib import Path

import numpy as np
import torch
from lessons import Lessons
from recipes import RECIPES, SHORTCUT_LINES, SHORTCUT_STEPS, SHORTCUT_TEACHERS, Recipe
from shortcut import Shortcut
from student import Student, train
from tqdm import tqdm

ROOT = Path(__file__).resolve().parents[2]
SEED = 1


def file_of(network: str, lessons: Lessons) -> Path:
    folder = ROOT / "assets/voices" if RECIPES[network].ships else lessons.folder
    return folder / f"{network}.safetensors"


@cache
def lines_of(network: str) -> list[str]:
    language, count = network.split("-")[0], str(max(RECIPES[network].lines))
    command = ["npx", "tsx", "models/dictionaries/trainingLines.ts", language, count]
    return subprocess.check_output(command, cwd=ROOT, encoding="utf8").splitlines()


@cache
def shortcut_for(lessons: Lessons) -> Shortcut:
    lines = [
        (teacher, line)
        for network, teacher in SHORTCUT_TEACHERS.items()
        for line in lines_of(network)[:SHORTCUT_LINES]
    ]
    sketches, chants = [lessons.sketch(*line) for line in lines], [lessons.chant(*line) for line in lines]
    return lessons.kept(f"shortcut {lines}", lambda: Shortcut(sketches, chants, SHORTCUT_STEPS))


def build(network: str, recipe: Recipe, lessons: Lessons) -> None:
    chants = [
        lessons.chant(recipe.teacher, line)
        if nth < recipe.chanted
        else shortcut_for(lessons).chant(lessons.sketch(recipe.teacher, line))
        for nth, line in enumerate(tqdm(lines_of(network), network))
    ]
    student = Student(file_of(recipe.start, lessons) if recipe.start else None)
    student.borrow(recipe.borrowed)
    for count in recipe.lines:
        train(student, chants[:count], recipe.steps)
    student.save(file_of(network, lessons), set("".join(lines_of(network))))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("kokoro_voices", type=Path, help="the folder of af_bella.bin and the others")
    parser.add_argument("cache", type=Path, help="a folder in which to keep the teacher's work")
    parser.add_argument("--networks", nargs="+", choices=RECIPES, default=RECIPES)
    parser.add_argument("--threads", type=int, default=2)
    args = parser.parse_args()

    np.random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(args.threads)
    lessons = Lessons(args.kokoro_voices, args.cache, args.threads)
    for network in args.networks:
        build(network, RECIPES[network], lessons)


if __name__ == "__main__":
    main()
