"""Writes beach profiles, for the importers and the publishing API."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches import profile_repository as repository
from flagside.beaches.aliases import add_aliases, list_aliases, resolve_beach_ids
from flagside.beaches.matching import NamedPoint, match_beaches
from flagside.beaches.models import Beach, BeachOrigin
from flagside.beaches.profile_repository import Row
from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.territory import OUTSIDE_COVERAGE_MESSAGE, STATE_BY_TIMEZONE, find_timezone
from flagside.beaches.write_errors import InvalidRecordsError, RecordError
from flagside.tides.assignment import select_default_station_id

NEW_BEACH_FIELD_NAMES = ("name", "lat", "lng")
DERIVED_FIELD_NAMES = ("area", "state", "timezone")
# OpenStreetMap's positions are preferred, because GeoNames rounds many to an arc minute.
OSM_ID_PREFIX = "osm-"


@dataclass(frozen=True)
class ProfileWriteResult:
    # These three count beaches.
    created_count: int
    updated_count: int
    unchanged_count: int
    # The profiles whose new id became an alias of another beach.
    matched_count: int
    # The stored beach id for each profile id.
    beach_ids: dict[str, str]
    changed_ids: list[str]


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
    await repository.lock_catalogue(connection)
    known_ids = await resolve_beach_ids(connection, (profile.id for profile in profiles))
    _validate_profiles(profiles, known_ids)
    beach_ids = await _match_profiles(connection, profiles, known_ids, origin)
    stored_rows = await repository.get_profile_rows(connection, set(beach_ids.values()))

    writer_ids = await _select_writer_ids(connection, beach_ids, stored_rows, origin)
    rows = [
        _build_row(beach_ids[profile.id], profile, stored_rows.get(beach_ids[profile.id]), origin)
        for profile in profiles
        if profile.id in writer_ids
    ]
    await _fill_areas(connection, [row for row in rows if row["area"] is None])
    changed_rows = [row for row in rows if row != stored_rows.get(row["id"])]
    await repository.upsert_profile_rows(connection, changed_rows, now)

    new_aliases = {
        profile_id: beach_id
        for profile_id, beach_id in beach_ids.items()
        if profile_id != beach_id and profile_id not in known_ids
    }
    await add_aliases(connection, new_aliases)

    updated_count = sum(row["id"] in stored_rows for row in changed_rows)
    return ProfileWriteResult(
        created_count=len(changed_rows) - updated_count,
        updated_count=updated_count,
        unchanged_count=len(stored_rows) - updated_count,
        matched_count=len(new_aliases),
        beach_ids=beach_ids,
        changed_ids=[row["id"] for row in changed_rows],
    )


async def refresh_derived_areas(connection: AsyncConnection, *, now: datetime) -> int:
    """Derive the area of each open-data beach again, and return how many changed."""
    ids = await connection.scalars(select(Beach.id).where(Beach.origin == BeachOrigin.OPEN_DATA))
    rows = list((await repository.get_profile_rows(connection, ids)).values())
    areas = await repository.derive_areas(connection, rows)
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
        if profile.id in known_ids:
            continue
        errors += [
            RecordError(index, name, f"required, because beach {profile.id!r} is new")
            for name in NEW_BEACH_FIELD_NAMES
            if getattr(profile, name) is None
        ]
        lat, lng = profile.lat, profile.lng
        if lat and lng and not profile.timezone and not find_timezone(lat, lng):
            errors.append(RecordError(index, "lat", OUTSIDE_COVERAGE_MESSAGE))
    if errors:
        raise InvalidRecordsError(errors)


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
    connection: AsyncConnection,
    beach_ids: Mapping[str, str],
    stored_rows: Mapping[str, Row],
    origin: BeachOrigin,
) -> set[str]:
    """Select at most one profile id to write each beach, the same one on every run."""
    candidates = dict(beach_ids)
    if origin == BeachOrigin.OPEN_DATA:
        # Ids that other files gave a beach compete too, so that no two files take turns.
        candidates |= await list_aliases(connection, stored_rows)
        candidates |= {beach_id: beach_id for beach_id in stored_rows}
        service_ids = {key for key, row in stored_rows.items() if row["origin"] != origin}
        candidates = {key: value for key, value in candidates.items() if value not in service_ids}

    def get_priority(source_id: str) -> tuple[bool, bool, str]:
        is_preferred = origin == BeachOrigin.OPEN_DATA and source_id.startswith(OSM_ID_PREFIX)
        return is_preferred, source_id == candidates[source_id], source_id

    # The last id of a beach, which has the highest priority, replaces the others.
    writers = {candidates[key]: key for key in sorted(candidates, key=get_priority)}
    return set(writers.values())


def _build_row(
    beach_id: str, profile: BeachProfile, stored_row: Row | None, origin: BeachOrigin
) -> Row:
    row: Row = dict.fromkeys(repository.PROFILE_COLUMN_NAMES)
    # Open data has only a name and a position, so everything else is derived again.
    if stored_row is not None and origin == BeachOrigin.SERVICE:
        row |= stored_row
    for name in profile.model_fields_set:
        value = getattr(profile, name)
        if value is not None or name not in DERIVED_FIELD_NAMES:
            row[name] = value
    row["timezone"] = row["timezone"] or find_timezone(row["lat"], row["lng"])
    row["state"] = row["state"] or STATE_BY_TIMEZONE[row["timezone"]]
    return row | {
        "id": beach_id,
        "origin": origin,
        "standing_hazards": row["standing_hazards"] or [],
        "tide_station_id": select_default_station_id(row["lat"], row["lng"]),
    }


async def _fill_areas(connection: AsyncConnection, rows: Sequence[Row]) -> None:
    for row, area in zip(rows, await repository.derive_areas(connection, rows), strict=True):
        row["area"] = area
