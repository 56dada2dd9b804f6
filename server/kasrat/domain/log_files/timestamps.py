"""Reads the dates of a log file, which follow the phone's or the spreadsheet's language."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from dateparser.date import DateDataParser

from kasrat.domain.log_files.errors import LogFileError

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[./-](\d{1,2})[./-]\d{2,4}\b")
# A date has a day and a year. Checking that first spares the slow search through all languages.
DATE_SHAPE_PATTERN = re.compile(r"\D{0,30}\d{1,4}\D{1,15}\d{1,4}(\D.{0,40})?")
LANGUAGES = "en hi de es fr it pt nl pl ru tr sv ja ko zh id".split()  # noqa: SIM905
MONTH_COUNT = 12
EARLIEST_YEAR = 1970
LATEST_YEAR = 2100


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def find_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that dates such as 13/02/2026 prove, or None when no date needs one."""
    matches = [match for text in texts if (match := NUMERIC_DATE_PATTERN.match(text))]
    is_day_first = any(int(match[1]) > MONTH_COUNT for match in matches)
    is_month_first = any(int(match[2]) > MONTH_COUNT for match in matches)
    if is_day_first != is_month_first:
        return DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST
    ambiguous_match = next((match for match in matches if int(match[1]) != int(match[2])), None)
    if ambiguous_match:
        raise LogFileError(
            "import_ambiguous_dates",
            "dateOrder is required: the dates do not show whether the day or the month is first",
            {"example": ambiguous_match[0]},
        )
    return None


class TimestampParser:
    """Parses each distinct text once. A text without an offset is local to time_zone."""

    def __init__(self, time_zone: str, date_order: DateOrder | None) -> None:
        self.zone = ZoneInfo(time_zone)
        self.instant_by_text: dict[str, datetime | None] = {}
        self.text_parser = create_date_parser(None)
        self.year_first_parser = create_date_parser("YMD")
        self.numeric_parser = create_date_parser(
            "MDY" if date_order is DateOrder.MONTH_FIRST else "DMY"
        )

    def parse(self, text: str) -> datetime | None:
        if text not in self.instant_by_text:
            self.instant_by_text[text] = self.parse_instant(text)
        return self.instant_by_text[text]

    def parse_instant(self, text: str) -> datetime | None:
        try:
            value: datetime | None = datetime.fromisoformat(text)
        except ValueError:
            value = self.parse_localized(text)
        if value is None or not EARLIEST_YEAR <= value.year <= LATEST_YEAR:
            return None
        return value.replace(tzinfo=value.tzinfo or self.zone).astimezone(UTC)

    def parse_localized(self, text: str) -> datetime | None:
        if not DATE_SHAPE_PATTERN.fullmatch(text):
            return None
        if NUMERIC_DATE_PATTERN.match(text):
            parser = self.numeric_parser
        else:
            parser = self.year_first_parser if text[:4].isdigit() else self.text_parser
        return parser.get_date_data(text).date_obj


def create_date_parser(date_order: str | None) -> DateDataParser:
    settings = {"PARSERS": ["absolute-time"], "STRICT_PARSING": True}
    if date_order:
        settings["DATE_ORDER"] = date_order
    return DateDataParser(languages=LANGUAGES, settings=settings)
