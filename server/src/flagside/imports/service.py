"""The importers. Each writes one file's records through `connection` and returns its counts."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.aliases import resolve_beach_ids
from flagside.beaches.models import BeachOrigin
from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.profile_service import (
    ProfileWriteResult,
    refresh_derived_areas,
    upsert_beach_profiles,
)
from flagside.beaches.write_errors import InvalidRecordsError, RecordError
from flagside.imports.csv_formats import PatrolRow, PlaceRecord
from flagside.imports.csv_records import CsvRecords
from flagside.imports.errors import InvalidRowsError, RowError
from flagside.imports.inland import classify_inland
from flagside.imports.open_data import OpenData
from flagside.imports.place_writer import PlaceWriteResult, add_missing_places, upsert_places
from flagside.imports.rosters import RosterOptions, build_rosters
from flagside.patrols.roster_repository import get_roster_states
from flagside.patrols.roster_service import replace_patrol_rosters

logger = logging.getLogger(__name__)

# Each count by its label in the command's output.
Counts = dict[str, int]


async def import_beaches(
    connection: AsyncConnection, file: CsvRecords[BeachProfile], now: datetime
) -> Counts:
    with _locate_errors(lambda error: file.line_numbers[error.record_index]):
        result = await upsert_beach_profiles(connection, file.records, now=now)
    for profile_id, stored_name in result.overwritten_names.items():
        beach_id = result.beach_ids[profile_id]
        logger.warning("New id %s overwrites %s (%s)", profile_id, beach_id, stored_name)
    return _count_beaches(result) | {
        "stored values cleared": result.cleared_value_count,
        "rows skipped, another row is the same beach": (
            len(file.records) - len(set(result.beach_ids.values()))
        ),
    }


async def import_places(
    connection: AsyncConnection, file: CsvRecords[PlaceRecord], now: datetime
) -> Counts:
    with _locate_errors(lambda error: file.line_numbers[error.record_index]):
        result = await upsert_places(connection, file.records)
    return _count_places(result, await refresh_derived_areas(connection, now=now))


async def import_patrols(
    connection: AsyncConnection, file: CsvRecords[PatrolRow], now: datetime, options: RosterOptions
) -> Counts:
    beach_ids = await resolve_beach_ids(connection, {row.beach_id for row in file.records})
    states = await get_roster_states(connection, beach_ids.values())
    timezones = {given_id: states[beach_id].timezone for given_id, beach_id in beach_ids.items()}
    pairs = build_rosters(file, timezones, options)
    with _locate_errors(
        lambda error: pairs[error.record_index][1].get_line_number(error.session_index)
    ):
        result = await replace_patrol_rosters(connection, [roster for roster, _ in pairs], now=now)
    return {
        "sessions added": result.added_count,
        "sessions removed": result.removed_count,
        "sessions unchanged": result.unchanged_count,
        "beaches updated": len(result.changed_ids),
    }


async def import_open_data(connection: AsyncConnection, data: OpenData, now: datetime) -> Counts:
    counts: Counts = {}
    # Places come first, because they name the area of a beach.
    if data.places:
        place_result = await add_missing_places(connection, list(data.places.values()))
        counts |= _count_places(place_result, await refresh_derived_areas(connection, now=now))

    beaches = list(data.beaches.values())
    flags = await classify_inland(connection, [(beach.lat, beach.lng) for beach in beaches])
    coastal_beaches = [
        beach for beach, is_inland in zip(beaches, flags, strict=True) if not is_inland
    ]
    result = await upsert_beach_profiles(
        connection, coastal_beaches, now=now, origin=BeachOrigin.OPEN_DATA
    )
    counts |= _count_beaches(result)
    return counts | {"beaches skipped, inland": sum(flags)} | data.skipped_counts


def _count_beaches(result: ProfileWriteResult) -> Counts:
    return {
        "beaches created": result.created_count,
        "beaches updated": len(result.changed_ids) - result.created_count,
        "beaches unchanged": len(set(result.beach_ids.values())) - len(result.changed_ids),
        "new ids matched to another beach by name": len(result.new_aliases),
    }


def _count_places(result: PlaceWriteResult, changed_area_count: int) -> Counts:
    return {
        "places created": result.created_count,
        "places updated": result.updated_count,
        "places unchanged": result.unchanged_count,
        "beach areas updated": changed_area_count,
    }


@contextmanager
def _locate_errors(get_line_number: Callable[[RecordError], int]) -> Iterator[None]:
    """Report a write service's errors by line and column."""
    try:
        yield
    except InvalidRecordsError as error:
        raise InvalidRowsError(
            [
                RowError(get_line_number(item), item.field_name, item.message)
                for item in error.errors
            ]
        ) from error
