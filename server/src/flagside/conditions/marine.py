"""The variables of the provider's marine endpoint, and their mapping to swell points."""

from datetime import datetime

from flagside.conditions import hourly
from flagside.conditions.hourly import Row, Variable, round_bearing, round_value
from flagside.conditions.schemas import SwellPoint

MARINE_VARIABLES = (
    Variable("wave_height", hourly.METRES, 0, 40),
    Variable("wave_period", hourly.SECONDS, 0, 40),
    Variable("wave_direction", hourly.DEGREES, 0, 360),
    Variable("swell_wave_height", hourly.METRES, 0, 40),
    Variable("swell_wave_period", hourly.SECONDS, 0, 40),
    Variable("swell_wave_direction", hourly.DEGREES, 0, 360),
    Variable("sea_surface_temperature", hourly.CELSIUS, -3, 45),
    Variable("sea_level_height_msl", hourly.METRES, -15, 15),
)


def build_swell_points(rows: dict[datetime, Row]) -> list[SwellPoint]:
    """Return a point for each hour that has a wave height."""
    points = (_build_swell_point(time, row) for time, row in _remove_zero_columns(rows).items())
    return [point for point in points if point is not None]


def get_sea_levels_m(rows: dict[datetime, Row]) -> dict[datetime, float]:
    """Return the height above mean sea level for each hour that has one."""
    return {
        time: row["sea_level_height_msl"]
        for time, row in _remove_zero_columns(rows).items()
        if "sea_level_height_msl" in row
    }


def _remove_zero_columns(rows: dict[datetime, Row]) -> dict[datetime, Row]:
    """Remove the variables that are 0 throughout: a land cell, which would read as a calm sea."""
    names = {name for row in rows.values() for name, value in row.items() if value != 0}
    return {time: {name: row[name] for name in names & row.keys()} for time, row in rows.items()}


def _build_swell_point(time: datetime, row: Row) -> SwellPoint | None:
    # The provider's backup wave model has no swell partition, only the total sea.
    prefix = next((name for name in ("swell_wave", "wave") if _has_waves(row, name)), None)
    if prefix is None:
        return None
    return SwellPoint(
        time=time,
        height_m=round(row[f"{prefix}_height"], 2),
        period_s=round_value(row.get(f"{prefix}_period"), 1),
        from_deg=round_bearing(row.get(f"{prefix}_direction")),
        wave_height_m=round(row["wave_height"], 2) if _has_waves(row, "wave") else None,
        water_temp_c=round_value(row.get("sea_surface_temperature"), 1),
    )


def _has_waves(row: Row, prefix: str) -> bool:
    """A height of 0 is a measurement only when it comes with a period."""
    height_m = row.get(f"{prefix}_height")
    return height_m is not None and (height_m > 0 or row.get(f"{prefix}_period", 0) > 0)
