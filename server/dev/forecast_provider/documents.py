"""Response documents in the provider's columnar format."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal

import numpy as np
from pydantic import BaseModel, Field, field_validator

from dev.forecast_provider.weather_model import SECONDS_PER_DAY, WeatherModel
from flagside.tides.assignment import compute_station_distance_km
from flagside.tides.harmonics import predict_heights_m
from flagside.tides.stations import get_stations

SECONDS_PER_HOUR = 3600

Rows = list[dict[str, float]]


@dataclass(frozen=True)
class Column:
    unit: str
    # None writes an integer.
    digit_count: int | None


WEATHER_COLUMNS = {
    "temperature_2m": Column("°C", 1),
    "apparent_temperature": Column("°C", 1),
    "precipitation": Column("mm", 1),
    "precipitation_probability": Column("%", None),
    "weather_code": Column("wmo code", None),
    "is_day": Column("", None),
    "wind_speed_10m": Column("m/s", 2),
    "wind_direction_10m": Column("°", None),
    "wind_gusts_10m": Column("m/s", 1),
    "uv_index": Column("", 2),
    "uv_index_clear_sky": Column("", 2),
}
MARINE_COLUMNS = {
    "wave_height": Column("m", 2),
    "wave_period": Column("s", 2),
    "wave_direction": Column("°", None),
    "swell_wave_height": Column("m", 2),
    "swell_wave_period": Column("s", 2),
    "swell_wave_direction": Column("°", None),
    "sea_surface_temperature": Column("°C", 1),
    "sea_level_height_msl": Column("m", 2),
}


class ProviderQuery(BaseModel):
    """The supported subset of the provider's parameters, with the provider's defaults."""

    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    hourly: list[str] = []
    wind_speed_unit: Literal["kmh", "ms"] = "kmh"
    timeformat: Literal["iso8601", "unixtime"] = "iso8601"
    timezone: Literal["GMT"] = "GMT"
    past_days: int = Field(default=0, ge=0, le=92)
    forecast_days: int = Field(default=7, ge=0, le=16)

    @field_validator("hourly")
    @classmethod
    def split_variable_names(cls, values: list[str]) -> list[str]:
        return [name for value in values for name in value.split(",")]

    def list_hours(self, now: datetime) -> range:
        """List the requested hours as Unix seconds."""
        midnight = int(now.timestamp()) // SECONDS_PER_DAY * SECONDS_PER_DAY
        return range(
            midnight - self.past_days * SECONDS_PER_DAY,
            midnight + self.forecast_days * SECONDS_PER_DAY,
            SECONDS_PER_HOUR,
        )


def compute_weather_rows(query: ProviderQuery, hours: range) -> Rows:
    return [WeatherModel(query.latitude, query.longitude, hour).compute_weather() for hour in hours]


def compute_marine_rows(query: ProviderQuery, hours: range) -> Rows:
    lat, lng = query.latitude, query.longitude
    station = min(
        get_stations().values(), key=lambda other: compute_station_distance_km(other, lat, lng)
    )
    sea_levels_m = predict_heights_m(station, np.array(hours, dtype=float)) - station.z0_m
    return [
        WeatherModel(lat, lng, hour).compute_sea_state() | {"sea_level_height_msl": sea_level_m}
        for hour, sea_level_m in zip(hours, sea_levels_m.tolist(), strict=True)
    ]


def build_document(
    query: ProviderQuery, columns: dict[str, Column], hours: range, rows: Rows
) -> dict[str, object]:
    """Build the response to `query`. A variable that a row lacks is written as null."""
    units: dict[str, str] = {"time": query.timeformat}
    hourly: dict[str, object] = {"time": [_format_time(hour, query) for hour in hours]}
    for name in query.hourly:
        column = columns[name]
        is_kmh = column.unit == "m/s" and query.wind_speed_unit == "kmh"
        units[name] = "km/h" if is_kmh else column.unit
        hourly[name] = [
            round(row[name] * (3.6 if is_kmh else 1), column.digit_count) if name in row else None
            for row in rows
        ]
    sections = {"hourly_units": units, "hourly": hourly} if query.hourly else {}
    return {
        "latitude": query.latitude,
        "longitude": query.longitude,
        "generationtime_ms": 0.5,
        "utc_offset_seconds": 0,
        "timezone": "GMT",
        "timezone_abbreviation": "GMT",
        "elevation": 0,
        **sections,
    }


def _format_time(unix_seconds: int, query: ProviderQuery) -> int | str:
    if query.timeformat == "unixtime":
        return unix_seconds
    return datetime.fromtimestamp(unix_seconds, UTC).strftime("%Y-%m-%dT%H:%M")
