import re
from collections.abc import Collection


def replace_words(
    text: str, words: Collection[str], replacement: str, flags: re.RegexFlag = re.NOFLAG
) -> str:
    """Replace each of words that is not part of a longer word in text, the longest first."""
    if not words:
        return text
    alternatives = "|".join(map(re.escape, sorted(words, key=len, reverse=True)))
    return re.sub(rf"(?<!\w)(?:{alternatives})(?!\w)", replacement, text, flags=flags)
