from datetime import datetime
from typing import Literal

from pydantic import Field

from flagside.schemas import Schema


class TideEvent(Schema):
    time: datetime
    kind: Literal["high", "low"]
    height_m: float


class TideCurve(Schema):
    """Heights at regular intervals. A null is a gap."""

    starts_at: datetime
    step_minutes: int
    heights_m: list[float | None]


class TideSource(Schema):
    kind: Literal["station", "estimate"] = Field(
        description="A gauge's harmonic prediction, or the forecast provider's modelled sea level."
    )
    station_name: str | None
    distance_km: float | None
    datum: Literal["chartDatum", "approximateChartDatum", "meanSeaLevel"] = Field(
        description="The level that heights are measured from."
    )
