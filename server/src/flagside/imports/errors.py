from collections.abc import Sequence
from dataclasses import dataclass


class InvalidFileError(Exception):
    """The input file cannot be imported. The message names the cause."""


@dataclass(frozen=True, slots=True)
class RowError:
    line_number: int
    column: str | None
    cause: str

    def __str__(self) -> str:
        column = f", column {self.column}" if self.column else ""
        return f"line {self.line_number}{column}: {self.cause}"


class InvalidRowsError(InvalidFileError):
    """The message lists the first `MAX_LISTED_COUNT` of `errors`."""

    MAX_LISTED_COUNT = 50

    def __init__(self, errors: Sequence[RowError]) -> None:
        errors = sorted(errors, key=lambda error: error.line_number)
        lines = [str(error) for error in errors[: self.MAX_LISTED_COUNT]]
        if len(errors) > self.MAX_LISTED_COUNT:
            lines.append(f"... and at least {len(errors) - self.MAX_LISTED_COUNT:,} more errors")
        super().__init__("\n".join(lines))
        self.errors = errors
