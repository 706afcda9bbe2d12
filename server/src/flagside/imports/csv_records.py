"""Turns the rows of a CSV file into validated records."""

import reprlib
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Generic, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from flagside.imports.csv_table import Header, read_csv_table
from flagside.imports.errors import InvalidFileError, InvalidRowsError, RowError

RecordT = TypeVar("RecordT", bound=BaseModel)
CellParser = Callable[[str], object]

MAX_ROW_COUNT = 500_000
MAX_ERROR_COUNT = 1000


@dataclass(frozen=True)
class CsvFormat(Generic[RecordT]):
    """`model` holds the rules. `parsers` converts the text of the columns that are not text."""

    model: type[RecordT]
    parsers: Mapping[str, CellParser]
    required_columns: Sequence[str]


@dataclass
class CsvRecords(Generic[RecordT]):
    ignored_titles: list[str]
    records: list[RecordT] = field(default_factory=list)
    line_numbers: list[int] = field(default_factory=list)


def read_csv_records(path: Path, csv_format: CsvFormat[RecordT]) -> CsvRecords[RecordT]:
    """Read every row. An empty cell is None, and a missing column leaves its field unset."""
    table = read_csv_table(path, csv_format.model.model_fields, csv_format.required_columns)
    result = CsvRecords[RecordT](table.header.list_ignored_titles())
    errors: list[RowError] = []
    for line_number, cells in table.iterate_rows():
        try:
            result.records.append(_parse_row(line_number, cells, table.header, csv_format))
            result.line_numbers.append(line_number)
        except InvalidRowsError as error:
            errors += error.errors
        if len(errors) >= MAX_ERROR_COUNT:
            break
        if len(result.records) > MAX_ROW_COUNT:
            raise InvalidFileError(f"The file has more than {MAX_ROW_COUNT:,} rows; split it.")
    if errors:
        raise InvalidRowsError(errors)
    if not result.records:
        raise InvalidFileError("The file has a header but no rows.")
    return result


def describe_validation_error(error: ValidationError) -> dict[str, str]:
    """Map each invalid field's name to the cause."""
    return {
        to_snake(str(detail["loc"][0])): (
            "must have a value"
            if detail["input"] is None
            else detail["msg"].removeprefix("Value error, ")
        )
        # A union reports one error per member; the first member is the informative one.
        for detail in reversed(error.errors())
    }


def _parse_row(
    line_number: int, cells: list[str], header: Header, csv_format: CsvFormat[RecordT]
) -> RecordT:
    try:
        texts = header.map_cells(cells)
    except ValueError as error:
        raise InvalidRowsError([RowError(line_number, None, str(error))]) from error

    values: dict[str, object] = {}
    causes: dict[str, str] = {}
    for column, text in texts.items():
        try:
            values[column] = csv_format.parsers.get(column, str)(text) if text else None
        except ValueError as error:
            causes[column] = str(error)
    if not causes:
        try:
            return csv_format.model.model_validate(values)
        except ValidationError as error:
            causes = describe_validation_error(error)
    raise InvalidRowsError(
        [
            RowError(line_number, column, _append_cell_text(cause, texts.get(column)))
            for column, cause in causes.items()
        ]
    )


def _append_cell_text(cause: str, text: str | None) -> str:
    return f"{cause} (found {reprlib.repr(text)})" if text else cause
