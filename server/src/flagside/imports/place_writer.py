"""Writes places without repeating one that another source gave."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.territory import OUTSIDE_COVERAGE_MESSAGE, STATE_BY_TIMEZONE, find_timezone
from flagside.beaches.write_errors import InvalidRecordsError, RecordError
from flagside.catalogue import Row, lock_catalogue, upsert_rows
from flagside.geometry import compute_distance_km
from flagside.imports.csv_formats import PlaceRecord
from flagside.imports.inland import classify_inland
from flagside.places.models import Place, PlaceKind
from flagside.search.normalisation import normalise_name, split_words

COLUMN_NAMES = (*PlaceRecord.model_fields, "is_coastal")
TOWN_RADIUS_KM = 25
# A region's point is anywhere inside it.
REGION_RADIUS_KM = 200


@dataclass(frozen=True)
class PlaceWriteResult:
    created_count: int
    updated_count: int
    unchanged_count: int


class PlaceIndex:
    def __init__(self, rows: Iterable[Row]) -> None:
        self._rows_by_name: dict[str, list[Row]] = defaultdict(list)
        for row in rows:
            self.add_row(row)

    def add_row(self, row: Row) -> None:
        self._rows_by_name[_build_name_key(row["name"])].append(row)

    def pop_namesake(self, record: PlaceRecord) -> Row | None:
        """Remove and return the nearest namesake. A region and a town never replace each other."""
        is_region = record.kind == PlaceKind.REGION
        for row in self.list_namesakes(record):
            if (row["kind"] == PlaceKind.REGION) == is_region:
                self._rows_by_name[_build_name_key(record.name)].remove(row)
                return row
        return None

    def list_namesakes(self, record: PlaceRecord) -> list[Row]:
        """List the rows in range that have the record's name and state, nearest first."""
        radius_km = REGION_RADIUS_KM if record.kind == PlaceKind.REGION else TOWN_RADIUS_KM

        def get_distance_km(row: Row) -> float:
            return compute_distance_km((record.lat, record.lng), (row["lat"], row["lng"]))

        namesakes = (
            row
            for row in self._rows_by_name.get(_build_name_key(record.name), ())
            if record.state in (None, row["state"]) and get_distance_km(row) <= radius_km
        )
        return sorted(namesakes, key=lambda row: (get_distance_km(row), row["id"]))


async def upsert_places(
    connection: AsyncConnection, records: Sequence[PlaceRecord]
) -> PlaceWriteResult:
    """Create or update the service's places. Raises InvalidRecordsError before any write."""
    _validate_records(records)
    stored_rows = await _lock_places(connection)
    record_ids = {record.id for record in records}
    index = PlaceIndex(row for row in stored_rows.values() if row["id"] not in record_ids)
    rows = [
        _build_row(record, stored_rows.get(record.id) or index.pop_namesake(record))
        for record in records
    ]
    await _fill_coastal_flags(connection, rows)
    changed_rows = [row for row in rows if row != stored_rows.get(row["id"])]
    await _write_rows(connection, changed_rows)
    updated_count = sum(row["id"] in stored_rows for row in changed_rows)
    return PlaceWriteResult(
        len(changed_rows) - updated_count, updated_count, len(rows) - len(changed_rows)
    )


async def add_missing_places(
    connection: AsyncConnection, records: Sequence[PlaceRecord]
) -> PlaceWriteResult:
    """Create the open-data places that are not stored yet, and change no stored place."""
    stored_rows = await _lock_places(connection)
    index = PlaceIndex(stored_rows.values())
    new_rows = []
    # Of two namesakes the first stays: a town before a region, then the more populous.
    for record in sorted(
        records, key=lambda item: (item.kind == PlaceKind.REGION, -(item.population or 0), item.id)
    ):
        if record.id not in stored_rows and not index.list_namesakes(record):
            new_rows.append(_build_row(record, None))
            index.add_row(new_rows[-1])
    await _fill_coastal_flags(connection, new_rows)
    await _write_rows(connection, new_rows)
    return PlaceWriteResult(len(new_rows), 0, len(records) - len(new_rows))


def _build_name_key(name: str) -> str:
    """Unlike `search_name`, this keeps the suburbs Bondi and Bondi Beach apart."""
    return " ".join(normalise_name(word) for word in split_words(name))


def _validate_records(records: Sequence[PlaceRecord]) -> None:
    id_counts = Counter(record.id for record in records)
    errors = []
    for index, record in enumerate(records):
        if id_counts[record.id] > 1:
            errors.append(RecordError(index, "id", f"{record.id!r} appears more than once"))
        if not record.timezone and not find_timezone(record.lat, record.lng):
            errors.append(RecordError(index, "lat", OUTSIDE_COVERAGE_MESSAGE))
    if errors:
        raise InvalidRecordsError(errors)


async def _lock_places(connection: AsyncConnection) -> dict[str, Row]:
    await lock_catalogue(connection)
    result = await connection.execute(select(*(Place.__table__.c[name] for name in COLUMN_NAMES)))
    return {row["id"]: dict(row) for row in result.mappings()}


def _build_row(record: PlaceRecord, stored_row: Row | None) -> Row:
    stored = stored_row or dict.fromkeys(COLUMN_NAMES)
    timezone = record.timezone or stored["timezone"] or find_timezone(record.lat, record.lng)
    has_moved = (record.lat, record.lng) != (stored["lat"], stored["lng"])
    return {
        **stored,
        **record.model_dump(exclude_unset=True),
        "id": stored["id"] or record.id,
        "timezone": timezone,
        "state": record.state or stored["state"] or STATE_BY_TIMEZONE[str(timezone)],
        "is_coastal": None if has_moved else stored["is_coastal"],
    }


async def _fill_coastal_flags(connection: AsyncConnection, rows: Sequence[Row]) -> None:
    unknown_rows = [row for row in rows if row["is_coastal"] is None]
    flags = await classify_inland(connection, [(row["lat"], row["lng"]) for row in unknown_rows])
    for row, is_inland in zip(unknown_rows, flags, strict=True):
        row["is_coastal"] = not is_inland


async def _write_rows(connection: AsyncConnection, rows: Sequence[Row]) -> None:
    searchable_rows = [row | {"search_name": normalise_name(row["name"])} for row in rows]
    await upsert_rows(connection, Place, searchable_rows)
