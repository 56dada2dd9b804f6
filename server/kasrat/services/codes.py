import secrets

from kasrat.domain.codes import CODE_ALPHABET, CODE_LENGTH


def generate_code() -> str:
    """Return a random sign-in code or invite code."""
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
