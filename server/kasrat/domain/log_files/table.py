"""Finds the header of a log file and splits the rest into rows."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from kasrat.domain.log_files.columns import REQUIRED_COLUMNS, Column, Layout, match_layout
from kasrat.domain.log_files.errors import LogFileError
from kasrat.domain.log_files.formula_escape import unescape_cell

DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 20


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    cells: list[str]
    layout: Layout

    @property
    def has_matching_column_count(self) -> bool:
        """A cell beyond the header means that an unquoted delimiter has shifted the columns."""
        return self.layout.last_required_index < len(self.cells) <= len(self.layout.headings)

    def get_text(self, column: Column) -> str:
        index = self.layout.index_by_column.get(column, len(self.cells))
        text = self.cells[index].strip() if index < len(self.cells) else ""
        return unescape_cell(text) if self.layout.is_kasrat_export else text

    def get_normalized_text(self, column: Column) -> str:
        """Return a number or keyword in lower case, without full-width forms or a final period."""
        return unicodedata.normalize("NFKC", self.get_text(column)).casefold().removesuffix(".")


def read_rows(content: bytes) -> Iterator[Row]:
    """Yield the non-empty rows below the header, or raise LogFileError."""
    text = decode_text(content)
    delimiter, header_index, header_cells = find_header(text)
    layout = match_layout(header_cells)
    reader = csv.reader(open_lines(text, header_index + 1), delimiter=delimiter, strict=True)
    line_number = header_index + 2
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells) and cells != header_cells:
                yield Row(line_number, cells, layout)
            line_number = header_index + reader.line_num + 2
    except csv.Error as error:
        raise LogFileError(
            "import_broken_quotes",
            f"the quoted field that starts on line {line_number} is malformed",
            {"lineNumber": str(line_number)},
        ) from error


def decode_text(content: bytes) -> str:
    encoding_error = LogFileError("import_not_utf8", "the file must be CSV text in UTF-8")
    if b"\x00" in content:
        raise encoding_error
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise encoding_error from error


def open_lines(text: str, skipped_line_count: int = 0) -> Iterator[str]:
    """Iterate over lines, with CRLF and CR turned into LF inside quoted fields too."""
    return islice(io.StringIO(text, newline=None), skipped_line_count, None)


def find_header(text: str) -> tuple[str, int, list[str]]:
    """Return the delimiter, line index and cells of the first line with the required columns."""
    missing_columns = list(REQUIRED_COLUMNS)
    for index, line in enumerate(islice(open_lines(text), MAX_HEADER_LINE_NUMBER)):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])
            layout = match_layout(cells)
            if not layout.missing_columns:
                return delimiter, index, cells
            missing_columns = min(missing_columns, layout.missing_columns, key=len)
    raise LogFileError(
        "import_missing_columns",
        f"no header row names the columns {', '.join(missing_columns)}",
        {"columns": ",".join(missing_columns)},
    )
