from enum import StrEnum, auto


class LogFileError(Exception):
    """The whole file cannot be read. `values` holds what the user needs to find the cause."""

    def __init__(self, code: str, message: str, values: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.values = values


class SkipReason(StrEnum):
    COLUMN_COUNT = auto()
    INVALID_DATE = auto()
    FUTURE_DATE = auto()
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    OUT_OF_RANGE = auto()
    EMPTY_SET = auto()


class RowError(Exception):
    """One row cannot be imported. The other rows still are."""

    def __init__(self, reason: SkipReason, column_name: str | None = None) -> None:
        super().__init__(f"{reason} in column {column_name}")
        self.reason = reason
        self.column_name = column_name
