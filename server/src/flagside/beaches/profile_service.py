"""Writes beach profiles, for the importers and the publishing API."""

import logging
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches import profile_repository as repository
from flagside.beaches.aliases import add_aliases, list_aliases, resolve_beach_ids
from flagside.beaches.areas import derive_areas
from flagside.beaches.matching import NamedPoint, match_beaches
from flagside.beaches.models import Beach, BeachOrigin
from flagside.beaches.profile_rows import build_profile_row, count_cleared_values
from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.territory import (
    OUTSIDE_COVERAGE_MESSAGE,
    STATE_BY_TIMEZONE,
    SURROUNDING_STATES,
    find_timezone,
)
from flagside.beaches.write_errors import InvalidRecordsError, RecordError
from flagside.catalogue import Row, lock_catalogue

logger = logging.getLogger(__name__)

# Bounds the stored and new rows that are in memory at once.
BATCH_SIZE = 5000
NEW_BEACH_FIELD_NAMES = ("name", "lat", "lng")
# OpenStreetMap's positions are preferred, because GeoNames rounds many to an arc minute.
OSM_ID_PREFIX = "osm-"


@dataclass
class ProfileWriteResult:
    # The stored beach id for each profile id.
    beach_ids: dict[str, str]
    # The part of `beach_ids` that this call matched by name.
    new_aliases: dict[str, str]
    # The beaches that were created or updated.
    changed_ids: list[str] = field(default_factory=list)
    created_count: int = 0
    cleared_value_count: int = 0
    # The stored name of each service beach that a newly matched id has changed, by that id.
    overwritten_names: dict[str, str] = field(default_factory=dict)


async def upsert_beach_profiles(
    connection: AsyncConnection,
    profiles: Sequence[BeachProfile],
    *,
    now: datetime,
    origin: BeachOrigin = BeachOrigin.SERVICE,
) -> ProfileWriteResult:
    """Create or update one beach for each real beach in `profiles`.

    Raises InvalidRecordsError before any write. The caller commits.
    """
    await lock_catalogue(connection)
    known_ids = await resolve_beach_ids(connection, (profile.id for profile in profiles))
    _validate_profiles(profiles, known_ids)
    beach_ids = await _match_profiles(connection, profiles, known_ids, origin)
    new_aliases = {
        profile_id: beach_id
        for profile_id, beach_id in beach_ids.items()
        if profile_id != beach_id and profile_id not in known_ids
    }
    writer_ids = await _select_writer_ids(connection, beach_ids, origin)
    writers = [profile for profile in profiles if profile.id in writer_ids]

    result = ProfileWriteResult(beach_ids, new_aliases)
    for start in range(0, len(writers), BATCH_SIZE):
        batch = writers[start : start + BATCH_SIZE]
        await _write_batch(connection, batch, origin, now, result)
        if len(writers) > BATCH_SIZE:
            logger.info("Processed %d of %d beaches", start + len(batch), len(writers))
    await add_aliases(connection, new_aliases)
    return result


async def refresh_derived_areas(connection: AsyncConnection, *, now: datetime) -> int:
    """Derive the area of each open-data beach again, and return how many changed."""
    ids = await connection.scalars(select(Beach.id).where(Beach.origin == BeachOrigin.OPEN_DATA))
    rows = list((await repository.get_profile_rows(connection, ids)).values())
    areas = await derive_areas(connection, rows)
    changed_rows = [
        row | {"area": area} for row, area in zip(rows, areas, strict=True) if area != row["area"]
    ]
    await repository.upsert_profile_rows(connection, changed_rows, now)
    return len(changed_rows)


def _validate_profiles(profiles: Sequence[BeachProfile], known_ids: Mapping[str, str]) -> None:
    id_counts = Counter(profile.id for profile in profiles)
    errors = []
    for index, profile in enumerate(profiles):
        if id_counts[profile.id] > 1:
            errors.append(RecordError(index, "id", f"{profile.id!r} appears more than once"))
        errors += [
            RecordError(index, name, f"required, because beach {profile.id!r} is new")
            for name in NEW_BEACH_FIELD_NAMES
            if getattr(profile, name) is None and profile.id not in known_ids
        ]
        if position_error := _find_position_error(index, profile):
            errors.append(position_error)
    if errors:
        raise InvalidRecordsError(errors)


def _find_position_error(index: int, profile: BeachProfile) -> RecordError | None:
    """Check that the timezone is given, or follows from the position without doubt."""
    if profile.timezone or profile.lat is None or profile.lng is None:
        return None
    timezone = find_timezone(profile.lat, profile.lng)
    if timezone is None:
        return RecordError(index, "lat", OUTSIDE_COVERAGE_MESSAGE)
    state = STATE_BY_TIMEZONE[timezone]
    if profile.state and SURROUNDING_STATES.get(profile.state, profile.state) != state:
        message = f"the position is in {state}, not {profile.state}; correct it or give timezone"
        return RecordError(index, "state", message)
    return None


async def _match_profiles(
    connection: AsyncConnection,
    profiles: Sequence[BeachProfile],
    known_ids: Mapping[str, str],
    origin: BeachOrigin,
) -> dict[str, str]:
    points = [
        NamedPoint(item.id, item.name, item.lat, item.lng, origin == BeachOrigin.SERVICE)
        for item in profiles
        if item.id not in known_ids and item.name and item.lat and item.lng
    ]
    candidates = await repository.list_match_candidates(connection, points)
    return match_beaches(points, candidates, known_ids)


async def _select_writer_ids(
    connection: AsyncConnection, beach_ids: Mapping[str, str], origin: BeachOrigin
) -> set[str]:
    """Select at most one profile id to write each beach, the same one on every run."""
    candidates = dict(beach_ids)
    if origin == BeachOrigin.OPEN_DATA:
        # Ids that other files gave a beach compete too, so that no two files take turns.
        candidates |= await list_aliases(connection, beach_ids.values())
        candidates |= {beach_id: beach_id for beach_id in beach_ids.values()}

    def get_priority(source_id: str) -> tuple[bool, bool, str]:
        is_preferred = origin == BeachOrigin.OPEN_DATA and source_id.startswith(OSM_ID_PREFIX)
        return is_preferred, source_id == candidates[source_id], source_id

    # The last id of a beach, which has the highest priority, replaces the others.
    writers = {candidates[key]: key for key in sorted(candidates, key=get_priority)}
    return set(writers.values())


async def _write_batch(
    connection: AsyncConnection,
    profiles: Sequence[BeachProfile],
    origin: BeachOrigin,
    now: datetime,
    result: ProfileWriteResult,
) -> None:
    """Write the beaches that `profiles` change, and add them to `result`."""
    beach_ids = [result.beach_ids[profile.id] for profile in profiles]
    stored_rows = await repository.get_profile_rows(connection, beach_ids)
    rows = [
        build_profile_row(beach_id, profile, stored_rows.get(beach_id), origin)
        for beach_id, profile in zip(beach_ids, profiles, strict=True)
    ]
    await _fill_missing_areas(connection, rows)

    changed_rows = []
    for profile, row in zip(profiles, rows, strict=True):
        stored_row = stored_rows.get(row["id"])
        if row == stored_row:
            continue
        changed_rows.append(row)
        result.changed_ids.append(row["id"])
        if stored_row is None:
            result.created_count += 1
        elif stored_row["origin"] == BeachOrigin.SERVICE:
            result.cleared_value_count += count_cleared_values(stored_row, row)
            if profile.id in result.new_aliases:
                result.overwritten_names[profile.id] = stored_row["name"]
    await repository.upsert_profile_rows(connection, changed_rows, now)


async def _fill_missing_areas(connection: AsyncConnection, rows: Iterable[Row]) -> None:
    incomplete_rows = [row for row in rows if row["area"] is None]
    areas = await derive_areas(connection, incomplete_rows)
    for row, area in zip(incomplete_rows, areas, strict=True):
        row["area"] = area
