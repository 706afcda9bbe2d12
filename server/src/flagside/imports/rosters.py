"""Groups the rows of a patrol file into one roster for each beach and provider."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, time
from itertools import pairwise
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from flagside.imports.csv_formats import PatrolRow
from flagside.imports.csv_records import CsvRecords, describe_validation_error
from flagside.imports.errors import InvalidRowsError, RowError
from flagside.patrols.models import PatrolProvider
from flagside.patrols.roster_schemas import PatrolRoster, RosterSession

# Admits a weekend roster with one weekend off.
MAX_IMPLIED_GAP_DAY_COUNT = 14


@dataclass(frozen=True)
class RosterOptions:
    """The command's options. Without a date, a roster's range is that of its own rows."""

    start_date: date | None = None
    end_date: date | None = None
    source: str | None = None


@dataclass
class RosterRows:
    first_line_number: int
    source: str | None = None
    line_numbers_by_date: dict[date, int] = field(default_factory=dict)
    sessions: list[RosterSession] = field(default_factory=list)
    session_line_numbers: list[int] = field(default_factory=list)

    def add_row(self, line_number: int, row: PatrolRow, zone: ZoneInfo) -> None:
        self.source = self.source or row.source
        if row.start is None and row.end is None and row.date is not None:
            self.line_numbers_by_date.setdefault(row.date, line_number)
            return
        start = _combine_with_date(row.start, row.date, line_number, "start")
        start_date = (start.astimezone(zone) if start.tzinfo else start).date()
        if row.date not in (None, start_date):
            cause = f"the start is on {start_date} at the beach, but the date is {row.date}"
            raise InvalidRowsError([RowError(line_number, "start", cause)])
        end = _combine_with_date(row.end, start_date, line_number, "end")
        self.line_numbers_by_date.setdefault(start_date, line_number)
        self.sessions.append(RosterSession(start=start, end=end))
        self.session_line_numbers.append(line_number)

    def list_gap_errors(self) -> list[RowError]:
        """A long gap suggests separate corrections or a mistyped date, not a cancellation."""
        return [
            RowError(
                self.line_numbers_by_date[day],
                "date",
                f"this beach and provider have no row between {previous_day} and {day}. "
                "Check the date (day first), or pass --from and --to to publish that "
                "there is no patrol between them",
            )
            for previous_day, day in pairwise(sorted(self.line_numbers_by_date))
            if (day - previous_day).days > MAX_IMPLIED_GAP_DAY_COUNT
        ]

    def get_line_number(self, session_index: int | None) -> int:
        if session_index is None:
            return self.first_line_number
        return self.session_line_numbers[session_index]


def build_rosters(
    file: CsvRecords[PatrolRow], timezones: Mapping[str, str], options: RosterOptions
) -> list[tuple[PatrolRoster, RosterRows]]:
    """Pair each roster with its rows. `timezones` has the zone of every known beach id."""
    groups: dict[tuple[str, PatrolProvider], RosterRows] = {}
    errors: list[RowError] = []
    unknown_ids: dict[str, int] = {}
    for line_number, row in zip(file.line_numbers, file.records, strict=True):
        if row.beach_id not in timezones:
            unknown_ids.setdefault(row.beach_id, line_number)
            continue
        rows = groups.setdefault((row.beach_id, row.provider), RosterRows(line_number))
        try:
            rows.add_row(line_number, row, ZoneInfo(timezones[row.beach_id]))
        except InvalidRowsError as error:
            errors += error.errors
    errors += [
        RowError(line_number, "beach_id", f"no beach has the id {beach_id!r}")
        for beach_id, line_number in unknown_ids.items()
    ]
    if not errors and not (options.start_date and options.end_date):
        errors = [error for rows in groups.values() for error in rows.list_gap_errors()]
    if errors:
        raise InvalidRowsError(errors)
    return [(_build_roster(*key, rows, options), rows) for key, rows in groups.items()]


def _build_roster(
    beach_id: str, provider: PatrolProvider, rows: RosterRows, options: RosterOptions
) -> PatrolRoster:
    try:
        return PatrolRoster(
            beach_id=beach_id,
            provider=provider,
            start_date=options.start_date or min(rows.line_numbers_by_date),
            end_date=options.end_date or max(rows.line_numbers_by_date),
            source=rows.source or options.source,
            sessions=rows.sessions,
        )
    except ValidationError as error:
        raise InvalidRowsError(
            [
                RowError(rows.first_line_number, None, f"roster of {beach_id!r}, {name}: {cause}")
                for name, cause in describe_validation_error(error).items()
            ]
        ) from error


def _combine_with_date(
    value: datetime | time | None, default_date: date | None, line_number: int, column: str
) -> datetime:
    if isinstance(value, datetime):
        return value
    if value is not None and default_date is not None:
        return datetime.combine(default_date, value)
    cause = "must have a value" if value is None else "needs a date, here or in column date"
    raise InvalidRowsError([RowError(line_number, column, cause)])
