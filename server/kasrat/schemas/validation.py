from pydantic import ValidationError


def describe_invalid_fields(error: ValidationError) -> dict[str, str]:
    """Map each invalid field's dotted path to the rule that it broke, without its value."""
    return {
        ".".join(str(part) for part in detail["loc"]): detail["msg"]
        for detail in error.errors(include_input=False, include_url=False)
    }
