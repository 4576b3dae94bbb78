"""How each network in assets/voices is taught."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Recipe:
    teacher: str
    start: str | None = None  # the network that it starts from
    borrowed: str = ""  # phones that the start lacks, each followed by the nearest that it knows
    lines: tuple[int, ...] = (170,)  # how many it learns in each round
    chanted: int = 10  # how many of them go through Kokoro's generator; the rest take the shortcut
    steps: int = 900  # in each round
    ships: bool = True  # otherwise it is only another's start


RECIPES = {
    "en-wren": Recipe("af_bella", lines=(400,), chanted=400, steps=6000),
    "en-thrush": Recipe("am_fenrir", "en-wren", chanted=170, steps=2000),
    "es": Recipe("ef_dora", "en-wren", "aɑ eɛ oɔ ɾd rd βv ɣɡ xh ʝj ʎj ɲn"),
    "fr": Recipe("ff_siwis", "en-wren", "aæ eɪ oɔ ʁh yu øʊ œʌ ɲn \u0303n"),
    "de": Recipe("bf_emma", "en-wren", "aɑ eɪ oɔ ʁh yu øʊ œʌ ɐʌ ʦʧ çʃ xh ːə", lines=(170, 280)),
    "it": Recipe("if_sara", "es", "ɛe ɔo ʦʧ ʣʤ Ss ːt"),
    "pt": Recipe("pf_dora", "es", "ɛe ɔo ɐa \u0303ŋ"),
    "ja": Recipe("jf_alpha+af_heart", "es", "ɯu ɨu ʲj ɕʃ ʔt ɴŋ ʥʤ ʦʧ ʨʧ çh ɸf ʣz βw"),
    "zh": Recipe("zf_xiaoxiao+af_heart", "es", "ʰh ʨʧ ꭧʧ ɨɪ ʂʃ ɤʌ ɕʃ ʦs yi ɥj ɻɹ ɚɜ"),
    "ko-beta": Recipe("hf_beta", "es", "ːə ʰh ɟʤ cʧ ɯʊ", ships=False),
    "hi": Recipe("hf_beta", "ko-beta", "\u0303n ʋv ʈt ɖd ɳn"),
    "ko": Recipe("hf_beta+jf_alpha+zf_xiaoxiao", "zh", "ːə ɟʨ cʨ ɯɨ ʌɤ ʃɕ hx", chanted=0),
}

# The shortcut learns from these teachers, and then serves their blends too.
SHORTCUT_TEACHERS = dict(
    es="ef_dora",
    fr="ff_siwis",
    de="bf_emma",
    it="if_sara",
    pt="pf_dora",
    ja="jf_alpha+af_heart",
    zh="zf_xiaoxiao+af_heart",
    ko="hf_beta",
    hi="hf_alpha",
)
SHORTCUT_LINES, SHORTCUT_STEPS = 10, 1400
