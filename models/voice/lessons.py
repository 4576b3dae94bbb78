"""The teacher's work, kept in a folder so that no line is chanted twice."""

import hashlib
import pickle
from collections.abc import Callable
from functools import cached_property
from pathlib import Path
from typing import TypeVar

import numpy as np
from chant import Chant
from teacher import Sketch, Teacher

T = TypeVar("T")


class Lessons:
    """A teacher is named as a Kokoro voice, or as several joined by +, which are averaged."""

    def __init__(self, kokoro_voices: Path, folder: Path, threads: int) -> None:
        self.kokoro_voices, self.folder, self.threads = kokoro_voices, folder, threads
        folder.mkdir(parents=True, exist_ok=True)

    @cached_property
    def kokoro(self) -> Teacher:
        return Teacher(self.threads)

    def kept(self, key: str, make: Callable[[], T]) -> T:
        file = self.folder / hashlib.sha1(key.encode()).hexdigest()
        if not file.exists():
            draft = file.with_suffix(".part")
            draft.write_bytes(pickle.dumps(make()))
            draft.rename(file)
        return pickle.loads(file.read_bytes())

    def styles(self, teacher: str) -> np.ndarray:
        voices = [np.fromfile(self.kokoro_voices / f"{name}.bin", "f4") for name in teacher.split("+")]
        return np.mean(voices, 0).reshape(-1, 1, 256)

    def sketch(self, teacher: str, tokens: str) -> Sketch:
        return self.kept(
            f"sketch {teacher} {tokens}", lambda: self.kokoro.sketch(self.styles(teacher), tokens)
        )

    def chant(self, teacher: str, tokens: str) -> Chant:
        return self.kept(f"chant {teacher} {tokens}", lambda: self.kokoro.chant(self.sketch(teacher, tokens)))
