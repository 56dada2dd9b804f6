"""The format of sign-in codes and invite codes."""

CODE_LENGTH = 6
# O, 0, I and 1 are excluded because they are easy to confuse.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


def normalize_code(text: str) -> str:
    return "".join(text.split()).upper()
