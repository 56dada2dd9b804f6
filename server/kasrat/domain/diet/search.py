"""Search terms that treat the usual romanized spellings of a word alike."""

import re
import unicodedata
from collections.abc import Iterable, Mapping

WORD_PATTERN = re.compile(r"[a-z0-9\u0900-\u0d7f]+|[^\W_]+")
# Latin accents and the Devanagari nukta.
IGNORED_MARK_PATTERN = re.compile(r"[\u0300-\u036f\u093c]")
REPEATED_LETTER_PATTERN = re.compile(r"([a-z])\1")


def split_search_terms(text: str) -> list[str]:
    """Return the normalized words of text: "Daal" gives "dal", and "paneer" gives "paner"."""
    decomposed_text = IGNORED_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text.casefold()))
    return WORD_PATTERN.findall(REPEATED_LETTER_PATTERN.sub(r"\1", decomposed_text))


def build_search_text(names: Iterable[str], synonyms: Mapping[str, tuple[str, ...]]) -> str:
    """Return the terms of names and their synonyms, each preceded and followed by a space."""
    terms = (
        synonym
        for name in names
        for term in split_search_terms(name)
        for synonym in synonyms.get(term, (term,))
    )
    return f" {' '.join(dict.fromkeys(terms))} "
