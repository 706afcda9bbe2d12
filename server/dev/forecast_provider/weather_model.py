"""Synthetic weather and sea state: deterministic, and plausible for latitude, season and hour."""

import cmath
import math
import random
from dataclasses import astuple, dataclass
from datetime import UTC, datetime

from astral import Observer
from astral.sun import elevation

SECONDS_PER_DAY = 86_400
WEST_COAST_LNG = 125
THUNDERSTORM_MIN_INSTABILITY = 0.62


@dataclass(frozen=True)
class WeatherPattern:
    """The state at noon of one day. Winds are eastward and northward components."""

    temperature_anomaly_c: float
    cloud_fraction: float
    rain_chance: float
    instability: float
    wind_east_ms: float
    wind_north_ms: float
    sea_breeze_ms: float
    swell_height_m: float
    swell_period_s: float


# A cold front passes every six days, so each forecast has calm, storm, gale and large swell.
FRONT_CYCLE = (
    WeatherPattern(-1, 0.25, 0.05, 0, -1, 1, 4, 1.1, 10),
    WeatherPattern(1, 0.05, 0, 0, 0, -1.5, 6, 0.8, 9),
    WeatherPattern(5, 0.2, 0.05, 0.2, 6.5, -2.5, 0, 0.7, 8),
    WeatherPattern(2, 0.6, 0.4, 1, 1, -3, 2, 1.0, 7),
    WeatherPattern(-4, 0.9, 0.7, 0, -2, 14, 0, 2.3, 10),
    WeatherPattern(-3, 0.55, 0.35, 0, -3, 5, 1.5, 2.5, 13),
)


class WeatherModel:
    """The conditions at one position and instant, keyed by the provider's variable names."""

    def __init__(self, lat: float, lng: float, unix_seconds: int) -> None:
        self._lat = lat
        self._lng = lng
        self._time = datetime.fromtimestamp(unix_seconds, UTC)
        self._solar_days = unix_seconds / SECONDS_PER_DAY + lng / 360
        self._solar_hour = self._solar_days % 1 * 24
        # 1 in mid-January and -1 in mid-July.
        self._summer = math.cos(2 * math.pi * (self._time.timetuple().tm_yday - 20) / 365)
        # 0 in the far north, rising to 1 south of the tropic.
        self._temperate = _clamp_fraction((-lat - 12) / 18)
        self._pattern = self._interpolate_pattern()

    def compute_weather(self) -> dict[str, float]:
        pattern = self._pattern
        wind_ms, wind_from_deg = self._compute_wind()
        temperature_c = self._compute_temperature_c()
        cloud_fraction = _clamp_fraction(
            pattern.cloud_fraction + 0.25 * self._sample_noise("cloud", 5)
        )
        rain_chance = _clamp_fraction(
            pattern.rain_chance + 0.45 * pattern.instability * self._compute_peak_weight(16, 3)
        )
        rain_excess = rain_chance - 0.5 + 0.3 * self._sample_noise("rain", 3)
        rain_mm = max(0, rain_excess) * (2 + 8 * pattern.instability)
        is_storm = (
            pattern.instability * self._compute_peak_weight(16, 3) > THUNDERSTORM_MIN_INSTABILITY
        )
        sun_elevation_deg = elevation(Observer(self._lat, self._lng), self._time)
        # The provider's UV is the mean of the preceding hour.
        mean_elevation_deg = elevation(Observer(self._lat, self._lng - 7.5), self._time)
        uv_index = 12.8 * max(0, math.sin(math.radians(mean_elevation_deg))) ** 2.4
        return {
            "temperature_2m": temperature_c,
            "apparent_temperature": temperature_c + (temperature_c - 12) / 4 - 0.45 * wind_ms,
            "precipitation": rain_mm,
            "precipitation_probability": 100 * rain_chance,
            "weather_code": 95 if is_storm else _select_weather_code(cloud_fraction, rain_mm),
            "is_day": int(sun_elevation_deg > 0),
            "wind_speed_10m": wind_ms,
            "wind_direction_10m": wind_from_deg,
            "wind_gusts_10m": 1 + wind_ms * (2 if is_storm else 1.35),
            "uv_index": uv_index * (1 - 0.6 * cloud_fraction),
            "uv_index_clear_sky": uv_index,
        }

    def compute_sea_state(self) -> dict[str, float]:
        wind_ms, _ = self._compute_wind()
        exposure = (0.3 + 0.7 * self._temperate) * (1.3 if self._lng < 146 else 1)
        swell_m = self._pattern.swell_height_m * exposure * (1 + self._sample_noise("swell", 9) / 8)
        period_s = self._pattern.swell_period_s * (0.6 + 0.4 * self._temperate)
        usual_from_deg = 95 + 45 * self._temperate if self._lng >= 146 else 220
        from_deg = usual_from_deg + 28 * self._sample_noise("swell direction", 30)
        mean_water_c = 29.5 - 0.0085 * self._lat**2 + (2 if self._lng > 150 else 0)
        return {
            "wave_height": math.hypot(swell_m, 0.011 * wind_ms**2 + 0.2),
            "wave_period": period_s * 0.85,
            "wave_direction": from_deg - 8,
            "swell_wave_height": swell_m,
            "swell_wave_period": period_s,
            "swell_wave_direction": from_deg,
            "sea_surface_temperature": (
                mean_water_c - 1 + 2.2 * self._summer + 0.4 * self._sample_noise("water", 48)
            ),
        }

    def _interpolate_pattern(self) -> WeatherPattern:
        # Fronts travel east, so the cycle is a day further on for each 9° to the west.
        day, fraction = divmod(self._solar_days - 0.5 - self._lng // 9, 1)
        before, after = (
            astuple(FRONT_CYCLE[int(day + step) % len(FRONT_CYCLE)]) for step in (0, 1)
        )
        return WeatherPattern(
            *(_interpolate_linearly(a, b, fraction) for a, b in zip(before, after, strict=True))
        )

    def _compute_temperature_c(self) -> float:
        mean_c = 29.3 - 0.0095 * self._lat**2 + (2 + 3 * self._temperate) * self._summer
        daily_range_c = 9 - 5 * self._pattern.cloud_fraction
        return (
            mean_c
            + self._pattern.temperature_anomaly_c * (0.25 + 0.75 * self._temperate)
            + daily_range_c / 2 * math.cos(2 * math.pi * (self._solar_hour - 14) / 24)
            + self._sample_noise("temperature", 12)
        )

    def _compute_wind(self) -> tuple[float, float]:
        """Return the speed in m/s and the bearing that the wind comes from."""
        # As complex numbers (north + i·east), velocities have their bearing as their phase.
        # Hot winds blow from the interior, so the west coast mirrors the east coast.
        seaward_sign = -1 if self._lng < WEST_COAST_LNG else 1
        frontal = complex(self._pattern.wind_north_ms, seaward_sign * self._pattern.wind_east_ms)
        trade = cmath.rect(4.5, math.radians(305))
        sea_breeze = cmath.rect(
            self._pattern.sea_breeze_ms * self._compute_peak_weight(15, 4),
            math.radians(40 if self._lng < WEST_COAST_LNG else 235),
        )
        turbulence = complex(self._sample_noise("north", 4), self._sample_noise("east", 4))
        velocity = (
            frontal * (0.3 + 0.7 * self._temperate)
            + trade * (1 - self._temperate)
            + sea_breeze
            + 1.3 * turbulence
        )
        return abs(velocity), math.degrees(cmath.phase(-velocity)) % 360

    def _compute_peak_weight(self, solar_hour: float, width_hours: float) -> float:
        return math.exp(-(((self._solar_hour - solar_hour) / width_hours) ** 2))

    def _sample_noise(self, channel: str, period_hours: float) -> float:
        """Return smooth noise from -1 to 1, shared by positions within a degree."""
        index, fraction = divmod(self._solar_days * 24 / period_hours, 1)
        seed = f"{channel} {self._lat // 1} {self._lng // 1}"
        before, after = (random.Random(f"{seed} {index + step}").uniform(-1, 1) for step in (0, 1))
        return _interpolate_linearly(before, after, fraction)


def _select_weather_code(cloud_fraction: float, rain_mm: float) -> int:
    for min_rain_mm, code in ((2.5, 63), (1, 61), (0.3, 80), (0.1, 51)):
        if rain_mm >= min_rain_mm:
            return code
    return sum(cloud_fraction >= threshold for threshold in (0.15, 0.35, 0.75))


def _interpolate_linearly(start: float, end: float, fraction: float) -> float:
    return start + (end - start) * (1 - math.cos(math.pi * fraction)) / 2


def _clamp_fraction(fraction: float) -> float:
    return min(1, max(0, fraction))
