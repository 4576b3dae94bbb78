"""The words that search knows, with how common each is."""

import json
import math
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

from huggingface_hub import hf_hub_download
from spellchecker import SpellChecker

TEACHER = "sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2"
ENCYCLOPEDIA = "google-bert/bert-base-uncased"
LATIN_WORDS = dict(en=30_000, es=13_000, fr=13_000, de=15_000, it=13_000, pt=13_000)
OTHER_SCRIPTS = ["[ぁ-ヺー々一-鿿]+", "[가-힣]+", "[अ-ह][ँ-्]*"]


@dataclass(frozen=True)
class Word:
    spelling: str
    share: float  # of the running text of its language


def latin_words() -> list[Word]:
    words = []
    for language, count in LATIN_WORDS.items():
        counts = SpellChecker(language=language).word_frequency
        whole = [pair for pair in counts.items() if pair[0].isalpha()]
        commonest = sorted(whole, key=lambda pair: -pair[1])[:count]
        words += [Word(spelling, seen / counts.total_words) for spelling, seen in commonest]
    return words


def encyclopedia_words() -> list[Word]:
    """BERT's vocabulary adds places and British spellings. Its order gives shares, by Zipf's law."""
    pieces = Path(hf_hub_download(ENCYCLOPEDIA, "vocab.txt")).read_text(encoding="utf-8")
    words = re.findall(r"^[a-z]+$", pieces, re.MULTILINE)
    return [Word(spelling, 0.05 / rank) for rank, spelling in enumerate(words, 1)]


def other_words() -> list[Word]:
    """These come from the teacher's own word pieces, whose scores are logarithms of frequencies."""
    tokenizer = Path(hf_hub_download(TEACHER, "tokenizer.json"))
    pieces = json.loads(tokenizer.read_text(encoding="utf-8"))["model"]["vocab"]
    words = []
    for script in OTHER_SCRIPTS:
        own = [(p.lstrip("▁"), math.exp(s)) for p, s in pieces if re.fullmatch(f"▁?{script}", p)]
        total = sum(seen for _, seen in own)
        words += [Word(spelling, seen / total) for spelling, seen in own]
    return words


def vocabulary() -> dict[str, Word]:
    """By folded spelling, in the order of its bytes. Of words that fold alike, the commonest."""
    words = sorted(latin_words() + encyclopedia_words() + other_words(), key=lambda word: word.share)
    keys = subprocess.check_output(
        ["npx", "tsx", Path(__file__).with_name("fold.ts")],
        input="\n".join(word.spelling for word in words),
        encoding="utf-8",
    ).split("\n")
    folded = {key: word for key, word in zip(keys, words, strict=True) if key}
    return dict(sorted(folded.items()))
