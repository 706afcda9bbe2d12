"""Applies a profile to the stored row of its beach."""

from flagside.beaches.models import BeachOrigin
from flagside.beaches.profile_repository import PROFILE_COLUMN_NAMES
from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.territory import STATE_BY_TIMEZONE, find_timezone
from flagside.catalogue import Row
from flagside.tides.assignment import select_default_station_id

DERIVED_FIELD_NAMES = ("area", "state", "timezone")


def build_profile_row(
    beach_id: str, profile: BeachProfile, stored_row: Row | None, origin: BeachOrigin
) -> Row:
    """Return the row to store. Its area is None if it must be derived."""
    if origin == BeachOrigin.OPEN_DATA and stored_row and stored_row["origin"] != origin:
        return stored_row

    row: Row = (stored_row or dict.fromkeys(PROFILE_COLUMN_NAMES)) | {
        name: getattr(profile, name)
        for name in profile.model_fields_set.difference(DERIVED_FIELD_NAMES)
    }
    keeps_derived_fields = stored_row is not None and not _is_relocated(stored_row, row)
    for name in DERIVED_FIELD_NAMES:
        row[name] = getattr(profile, name) or (row[name] if keeps_derived_fields else None)
    row["timezone"] = row["timezone"] or find_timezone(row["lat"], row["lng"])
    row["state"] = row["state"] or STATE_BY_TIMEZONE[row["timezone"]]
    return row | {
        "id": beach_id,
        "origin": origin,
        "standing_hazards": row["standing_hazards"] or [],
        "tide_station_id": select_default_station_id(row["lat"], row["lng"]),
    }


def count_cleared_values(stored_row: Row, row: Row) -> int:
    empty_values: tuple[object, ...] = (None, [])
    return sum(
        row[name] in empty_values and value not in empty_values
        for name, value in stored_row.items()
    )


def _is_relocated(stored_row: Row, row: Row) -> bool:
    """Return whether a move makes the stored area, state and timezone out of date.

    The service's values outlast a move within one timezone. Open data's were only derived.
    """
    old_position, new_position = ((item["lat"], item["lng"]) for item in (stored_row, row))
    if new_position == old_position or (timezone := find_timezone(*new_position)) is None:
        return False
    return stored_row["origin"] == BeachOrigin.OPEN_DATA or timezone != find_timezone(*old_position)
