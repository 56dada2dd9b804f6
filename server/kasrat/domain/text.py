import re
from collections.abc import Collection

# \w omits combining marks, such as the vowel signs of the scripts from Devanagari to Malayalam.
# The gap in the range is the two dandas, which end a sentence.
WORD_CHARACTER_PATTERN = r"[\w\u0300-\u036f\u0900-\u0963\u0966-\u0d7f]"


def replace_words(
    text: str,
    words: Collection[str],
    replacement: str,
    flags: re.RegexFlag = re.NOFLAG,
    *,
    kept_phrases: Collection[str] = (),
) -> str:
    """Replace each of words in text, except inside a longer word or one of kept_phrases.

    kept_phrases match in any letter case.
    """
    if not words:
        return text
    alternatives = f"(?P<word>{build_alternation(words)})"
    if kept_phrases:
        alternatives = f"(?i:{build_alternation(kept_phrases)})|{alternatives}"
    pattern = f"(?<!{WORD_CHARACTER_PATTERN})(?:{alternatives})(?!{WORD_CHARACTER_PATTERN})"
    return re.sub(
        pattern, lambda match: replacement if match["word"] else match[0], text, flags=flags
    )


def build_alternation(texts: Collection[str]) -> str:
    """Return a pattern that matches any of texts, the longest first."""
    return "|".join(map(re.escape, sorted(texts, key=len, reverse=True)))
