"""Reads the dates of a log file, which follow the phone's or the spreadsheet's language."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from zoneinfo import ZoneInfo

import dateutil.parser
from dateparser.date import DateDataParser

from kasrat.domain.log_files.errors import LogFileError

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[./-](\d{1,2})[./-]\d{2,4}\b")
WORD_PATTERN = re.compile(r"[^\s\d,.:/+-]+")
# A date has a day and a year. Checking that first spares the slow search through all languages.
DATE_SHAPE_PATTERN = re.compile(r"\D{0,30}\d{1,4}\D{1,15}\d{1,4}(\D.{0,40})?")
# A spreadsheet saves a date in a cell without a date format as a count of days.
SERIAL_DATE_PATTERN = re.compile(r"[3-5]\d{4}([.,]\d{1,20})?")
SERIAL_DATE_EPOCH = datetime(1899, 12, 30)  # noqa: DTZ001
SECONDS_PER_DAY = 24 * 60 * 60
LANGUAGES = "en hi de es fr it pt nl pl ru tr sv ja ko zh id".split()  # noqa: SIM905
MONTH_COUNT = 12
MIN_MONTH_NAME_LENGTH = 3
ENGLISH_MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split()  # noqa: SIM905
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


def parse_serial_date(text: str) -> datetime:
    day_count = float(text.replace(",", "."))
    return SERIAL_DATE_EPOCH + timedelta(seconds=round(day_count * SECONDS_PER_DAY))


class TimestampParser:
    """Parses each distinct text once. A text without an offset is local to time_zone.

    dateutil is fast but reads only English. dateparser reads many languages, 50 times slower, so
    it translates each month name once and parses only the texts that still fail.
    """

    def __init__(self, time_zone: str, date_order: DateOrder | None) -> None:
        self.zone = ZoneInfo(time_zone)
        self.is_day_first = date_order is not DateOrder.MONTH_FIRST
        self.localized_parser = DateDataParser(
            languages=LANGUAGES, settings={"PARSERS": ["absolute-time"], "STRICT_PARSING": True}
        )
        self.parse = cache(self.parse_instant)
        self.translate = cache(self.translate_month)

    def parse_instant(self, text: str) -> datetime | None:
        if SERIAL_DATE_PATTERN.fullmatch(text):
            value: datetime | None = parse_serial_date(text)
        else:
            value = self.parse_datetime(text) if DATE_SHAPE_PATTERN.fullmatch(text) else None
        if value is None or not EARLIEST_YEAR <= value.year <= LATEST_YEAR:
            return None
        return value.replace(tzinfo=value.tzinfo or self.zone).astimezone(UTC)

    def parse_datetime(self, text: str) -> datetime | None:
        english_text = WORD_PATTERN.sub(lambda match: self.translate(match[0]), text)
        is_day_first = self.is_day_first and NUMERIC_DATE_PATTERN.match(text) is not None
        try:
            # With this default, a text without a year falls before EARLIEST_YEAR.
            value = dateutil.parser.parse(english_text, default=datetime.min, dayfirst=is_day_first)  # noqa: DTZ901
            value.utcoffset()  # Raises ValueError for an offset of 24 hours or more.
        except (ValueError, OverflowError):
            is_localized = WORD_PATTERN.search(text) is not None
            return self.localized_parser.get_date_data(text).date_obj if is_localized else None
        return value

    def translate_month(self, word: str) -> str:
        if word.isascii() and len(word) < MIN_MONTH_NAME_LENGTH:
            return word
        value = self.localized_parser.get_date_data(f"15 {word} 2020").date_obj
        return ENGLISH_MONTHS[value.month - 1] if value else word
