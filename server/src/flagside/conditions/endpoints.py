"""The provider's two endpoints, and the data that is cached from each."""

from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel

from flagside.conditions.hourly import parse_rows
from flagside.conditions.marine import MARINE_VARIABLES, build_swell_points, get_sea_levels_m
from flagside.conditions.schemas import ForecastPoint, SwellPoint
from flagside.conditions.weather import WEATHER_VARIABLES, build_forecast_points


class Endpoint(StrEnum):
    WEATHER = "weather"
    MARINE = "marine"


class ProviderData(BaseModel):
    """A parsed response. Each endpoint fills only its own fields."""

    forecast_points: list[ForecastPoint] = []
    swell_points: list[SwellPoint] = []
    sea_levels_m: dict[datetime, float] = {}

    @property
    def is_empty(self) -> bool:
        return not (self.forecast_points or self.swell_points or self.sea_levels_m)


# The provider applies one UTC offset to a whole response and mislabels half-hour zones, so
# requests are in GMT. These nine UTC days cover seven local days in every Australian zone.
_TIME_PARAMETERS = {
    "timeformat": "unixtime",
    "timezone": "GMT",
    "past_days": "1",
    "forecast_days": "8",
}
QUERY_PARAMETERS = {
    Endpoint.WEATHER: {
        "hourly": ",".join(variable.name for variable in WEATHER_VARIABLES),
        "wind_speed_unit": "ms",
        **_TIME_PARAMETERS,
    },
    Endpoint.MARINE: {
        "hourly": ",".join(variable.name for variable in MARINE_VARIABLES),
        "cell_selection": "sea",
        **_TIME_PARAMETERS,
    },
}


def parse_provider_data(endpoint: Endpoint, body: bytes) -> ProviderData:
    """Parse a successful response of `endpoint`. Raises ValueError if `body` is malformed."""
    if endpoint is Endpoint.WEATHER:
        rows = parse_rows(body, WEATHER_VARIABLES)
        return ProviderData(forecast_points=build_forecast_points(rows))
    rows = parse_rows(body, MARINE_VARIABLES)
    return ProviderData(swell_points=build_swell_points(rows), sea_levels_m=get_sea_levels_m(rows))
