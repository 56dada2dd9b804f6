"""The words that an exercise is found by. The app matches the same words offline."""

import re
from collections.abc import Iterable

from kasrat.domain.enums import Equipment, Muscle

WORD_SEPARATOR_PATTERN = re.compile(r"[\s\-_()/,.]+")
SYNONYMS_BY_WORD = {
    "dumbbell": ("db", "dumbell"),
    "barbell": ("bb",),
    "kettlebell": ("kb",),
    "bodyweight": ("bw",),
    "fly": ("flye", "flies"),
    "press": ("presses",),
    "crunch": ("crunches",),
}
SYNONYMS_BY_MUSCLE = {
    Muscle.CHEST: ("pecs",),
    Muscle.BACK: ("lats",),
    Muscle.SHOULDERS: ("delts",),
    Muscle.BICEPS: ("arms",),
    Muscle.TRICEPS: ("arms",),
    Muscle.ABS: ("core",),
    Muscle.OBLIQUES: ("core", "abs"),
    Muscle.QUADS: ("legs", "quadriceps"),
    Muscle.HAMSTRINGS: ("legs",),
    Muscle.CALVES: ("legs", "calf"),
}


def split_words(text: str) -> list[str]:
    normalized_text = text.lower().replace("'", "").replace("’", "")
    return [word for word in WORD_SEPARATOR_PATTERN.split(normalized_text) if word]


def build_search_terms(names: Iterable[str], muscle: Muscle, equipment: Equipment) -> list[str]:
    """Return the words of names, muscle and equipment, with hyphens closed up and synonyms."""
    text = " ".join(names)
    words = split_words(f"{text} {text.replace('-', '')} {muscle}")
    if equipment not in (Equipment.OTHER, Equipment.PULL_UP_BAR):
        words.append(equipment.value)
    synonyms = [synonym for word in words for synonym in SYNONYMS_BY_WORD.get(word, ())]
    return list(dict.fromkeys([*words, *synonyms, *SYNONYMS_BY_MUSCLE.get(muscle, ())]))


def matches_query(search_terms: Iterable[str], query_words: Iterable[str]) -> bool:
    """Return whether each of query_words starts a term, or is a term's plural."""
    indexed_terms = "".join(f" {term}s" for term in search_terms)
    return all(f" {word}" in indexed_terms for word in query_words)
