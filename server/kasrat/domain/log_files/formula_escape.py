"""Keeps users' text from running as a spreadsheet formula, reversibly."""

ESCAPE_PREFIX = "'"
ESCAPED_FIRST_CHARACTERS = ("=", "+", "-", "@", "\t", "\r", "\n", ESCAPE_PREFIX)


def escape_cell(text: str) -> str:
    return ESCAPE_PREFIX + text if text.startswith(ESCAPED_FIRST_CHARACTERS) else text


def unescape_cell(text: str) -> str:
    is_escaped = text.startswith(ESCAPE_PREFIX) and text[1:].startswith(ESCAPED_FIRST_CHARACTERS)
    return text[1:] if is_escaped else text
