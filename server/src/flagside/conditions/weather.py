"""The variables of the provider's forecast endpoint, and their mapping to forecast points."""

from datetime import datetime, timedelta

from flagside.conditions import hourly
from flagside.conditions.hourly import Row, Variable, round_bearing, round_value
from flagside.conditions.schemas import ForecastPoint

# The provider charges one call for up to ten variables.
WEATHER_VARIABLES = (
    Variable("temperature_2m", hourly.CELSIUS, -60, 65),
    Variable("apparent_temperature", hourly.CELSIUS, -80, 80),
    Variable("precipitation", hourly.MILLIMETRES, 0, 500),
    Variable("precipitation_probability", hourly.PERCENT, 0, 100),
    Variable("weather_code", hourly.WMO_CODE, 0, 99),
    Variable("is_day", hourly.DIMENSIONLESS, 0, 1),
    Variable("wind_speed_10m", hourly.METRES_PER_SECOND, 0, 120),
    Variable("wind_direction_10m", hourly.DEGREES, 0, 360),
    Variable("wind_gusts_10m", hourly.METRES_PER_SECOND, 0, 150),
    Variable("uv_index_clear_sky", hourly.DIMENSIONLESS, 0, 30),
)

UNKNOWN_SYMBOL = "unknown"
WMO_CODES_BY_SYMBOL = {
    "clear": (0,),
    "mostlyClear": (1,),
    "partlyCloudy": (2,),
    "overcast": (3,),
    "fog": (45, 48),
    "drizzle": (51, 53, 55, 56, 57),
    "rain": (61, 63, 66),
    "heavyRain": (65, 67),
    "showers": (80, 81),
    "heavyShowers": (82,),
    "snow": (71, 73, 75, 77, 85, 86),
    "thunderstorm": (95, 96, 97, 98, 99),
}
_SYMBOLS_BY_WMO_CODE: dict[float | None, str] = {
    code: symbol for symbol, codes in WMO_CODES_BY_SYMBOL.items() for code in codes
}


def build_forecast_points(rows: dict[datetime, Row]) -> list[ForecastPoint]:
    """Return a point for each hour that has a temperature or a wind speed."""
    return [
        _build_forecast_point(time, row, rows.get(time + timedelta(hours=1), {}))
        for time, row in rows.items()
        if "temperature_2m" in row or "wind_speed_10m" in row
    ]


def _build_forecast_point(time: datetime, row: Row, next_row: Row) -> ForecastPoint:
    # The provider labels rain, gusts, UV and the weather code with the end of their hour.
    # They are read from next_row, so that a caution starts with the weather, not an hour later.
    wind_speed_ms = row.get("wind_speed_10m")
    wind_gust_ms = next_row.get("wind_gusts_10m")
    if wind_speed_ms is not None and wind_gust_ms is not None:
        wind_gust_ms = max(wind_gust_ms, wind_speed_ms)
    precip_chance = next_row.get("precipitation_probability")
    return ForecastPoint(
        time=time,
        air_temp_c=round_value(row.get("temperature_2m"), 1),
        feels_like_c=round_value(row.get("apparent_temperature"), 1),
        wind_speed_ms=round_value(wind_speed_ms, 1),
        wind_gust_ms=round_value(wind_gust_ms, 1),
        wind_from_deg=round_bearing(row.get("wind_direction_10m")),
        symbol=_SYMBOLS_BY_WMO_CODE.get(next_row.get("weather_code"), UNKNOWN_SYMBOL),
        precip_mm=round_value(next_row.get("precipitation"), 1),
        precip_chance_percent=None if precip_chance is None else round(precip_chance),
        uv_index=round_value(next_row.get("uv_index_clear_sky"), 1),
        is_day=bool(row["is_day"]) if "is_day" in row else None,
    )
