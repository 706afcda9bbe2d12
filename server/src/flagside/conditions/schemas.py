from datetime import date, datetime
from typing import Literal

from pydantic import Field

from flagside.schemas import Schema
from flagside.tides.schemas import TideCurve, TideEvent, TideSource


class ForecastPoint(Schema):
    """The weather at `time`. Symbol, rain, gusts and UV cover the hour that starts at `time`."""

    time: datetime
    air_temp_c: float | None
    feels_like_c: float | None
    wind_speed_ms: float | None
    wind_gust_ms: float | None
    wind_from_deg: int | None = Field(description="The bearing that the wind comes from, 0 to 359.")
    symbol: str = Field(
        description=(
            "One of clear, mostlyClear, partlyCloudy, overcast, fog, drizzle, rain, heavyRain, "
            "showers, heavyShowers, snow, thunderstorm and unknown. Later versions may add values."
        )
    )
    precip_mm: float | None
    precip_chance_percent: int | None
    uv_index: float | None = Field(description="The UV index under a clear sky.")
    is_day: bool | None


class SwellPoint(Schema):
    """The offshore sea state at `time`. Heights are significant heights, not breaker heights."""

    time: datetime
    height_m: float = Field(description="The primary swell, or the total sea if that is unknown.")
    period_s: float | None
    from_deg: int | None = Field(description="The bearing that the swell comes from, 0 to 359.")
    wave_height_m: float | None = Field(description="The total sea: wind waves and all swells.")
    water_temp_c: float | None


class SunTimes(Schema):
    date: date
    sunrise: datetime
    sunset: datetime


class Credit(Schema):
    """An attribution that must be shown with the data."""

    text: str
    url: str | None


class UnavailableBlock(Schema):
    """No source has this data for the beach."""

    status: Literal["unavailable"] = "unavailable"


class ErrorBlock(Schema):
    """The provider failed and no earlier data covers the period. A retry may succeed."""

    status: Literal["error"] = "error"


class OkBlock(Schema):
    status: Literal["ok"] = "ok"
    fetched_at: datetime = Field(description="When the data was fetched or computed.")


class ForecastBlock(OkBlock):
    credit: Credit | None
    items: list[ForecastPoint] = Field(description="Hourly. An hour without data is left out.")


class SwellBlock(OkBlock):
    credit: Credit | None
    items: list[SwellPoint] = Field(description="Hourly. An hour without data is left out.")


class TideBlock(OkBlock):
    credit: Credit | None
    source: TideSource
    curve: TideCurve
    items: list[TideEvent] = Field(
        description="The events of the seven days, with the one before and the one after."
    )


class SunBlock(OkBlock):
    items: list[SunTimes]


MissingBlock = UnavailableBlock | ErrorBlock


class BeachConditions(Schema):
    """Four independent blocks, each for seven local days from the start of the beach's today."""

    forecast: ForecastBlock | MissingBlock = Field(discriminator="status")
    swell: SwellBlock | MissingBlock = Field(discriminator="status")
    tide: TideBlock | MissingBlock = Field(discriminator="status")
    sun: SunBlock | MissingBlock = Field(discriminator="status")
