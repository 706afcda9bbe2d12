"""Reads a delimited table as spreadsheets save it."""

import csv
import re
import unicodedata
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from pathlib import Path

from flagside.imports.errors import InvalidFileError
from flagside.imports.text_files import read_text_file

DELIMITERS = (",", ";", "\t")
MAX_HEADER_LINE_NUMBER = 20
COLUMN_SYNONYMS = {"latitude": "lat", "longitude": "lng", "lon": "lng"}


@dataclass(frozen=True, slots=True)
class Header:
    line_number: int
    delimiter: str
    titles: list[str]
    # One entry per title: the known column that it names, or None.
    columns: list[str | None]

    def list_ignored_titles(self) -> list[str]:
        pairs = zip(self.titles, self.columns, strict=True)
        return [title for title, column in pairs if title and column is None]

    def map_cells(self, cells: list[str]) -> dict[str, str]:
        """Key `cells` by column. Raises ValueError if they do not fit the header."""
        column_count = max(i for i, title in enumerate(self.titles, 1) if title)
        if len(cells) < column_count:
            raise ValueError(f"the row has {len(cells)} of {column_count} cells")
        # A surplus cell, even an empty one, means that other cells may be shifted.
        if len(cells) > len(self.titles) or any(cells[column_count:]):
            raise ValueError(
                f"the row has more cells than the header's {column_count}; "
                f"put quotes around a value that contains {self.delimiter!r}"
            )
        pairs = zip(self.columns, cells, strict=False)
        return {column: cell for column, cell in pairs if column is not None}


@dataclass(frozen=True, slots=True)
class CsvTable:
    header: Header
    body_lines: list[str]

    def iterate_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield the first line number and the cells of each row that is not empty."""
        reader = csv.reader(
            (f"{line}\n" for line in self.body_lines),
            delimiter=self.header.delimiter,
            skipinitialspace=True,
            strict=True,
        )
        line_number = self.header.line_number + 1
        try:
            for raw_cells in reader:
                cells = [_clean_cell(cell) for cell in raw_cells]
                if any(cells):
                    yield line_number, cells
                line_number = self.header.line_number + reader.line_num + 1
        except csv.Error as error:
            raise InvalidFileError(
                f"line {line_number}: invalid CSV ({error}); check the quotes"
            ) from error


def read_csv_table(
    path: Path, columns: Collection[str], required_columns: Collection[str]
) -> CsvTable:
    """Read the table whose header is the line that names the most `columns`."""
    text = read_text_file(path)
    if not text.strip():
        raise InvalidFileError("The file is empty.")
    lines = text.split("\n")
    header = _find_header(lines[:MAX_HEADER_LINE_NUMBER], columns, required_columns)
    for column in columns:
        if header.columns.count(column) > 1:
            raise InvalidFileError(
                f"line {header.line_number}: the header has column {column} twice"
            )
    return CsvTable(header, lines[header.line_number :])


def fold_keyword(text: str) -> str:
    """Drop case, spaces and punctuation: "Hazard rating" equals "hazard_rating"."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def _find_header(
    lines: list[str], columns: Collection[str], required_columns: Collection[str]
) -> Header:
    columns_by_key = COLUMN_SYNONYMS | {fold_keyword(name): name for name in columns}
    candidates = [
        _parse_header(line_number, line, delimiter, columns_by_key)
        for line_number, line in enumerate(lines, 1)
        for delimiter in DELIMITERS
    ]
    header = max(candidates, key=lambda candidate: len(set(candidate.columns) - {None}))
    missing_columns = [name for name in required_columns if name not in header.columns]
    if missing_columns:
        raise InvalidFileError(
            f"The header lacks required columns: {', '.join(missing_columns)}. It must "
            f"be in the first {MAX_HEADER_LINE_NUMBER} lines, separated by commas, "
            "semicolons or tabs."
        )
    return header


def _parse_header(
    line_number: int, line: str, delimiter: str, columns_by_key: dict[str, str]
) -> Header:
    reader = csv.reader(
        [line[: csv.field_size_limit()]], delimiter=delimiter, skipinitialspace=True
    )
    titles = [_clean_cell(title) for title in next(reader, [])]
    columns = [columns_by_key.get(fold_keyword(title)) for title in titles]
    return Header(line_number, delimiter, titles, columns)


def _clean_cell(cell: str) -> str:
    return unicodedata.normalize("NFC", cell).replace("\N{NO-BREAK SPACE}", " ").strip()
