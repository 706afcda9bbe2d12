import json
from datetime import datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flagside.conditions.endpoints import Endpoint, parse_provider_data
from tests.builders import NOW
from tests.conditions.provider_stub import build_hourly_body


def parse_weather(**columns):
    return parse_provider_data(Endpoint.WEATHER, build_hourly_body(NOW, columns)).forecast_points


def parse_marine(**columns):
    return parse_provider_data(Endpoint.MARINE, build_hourly_body(NOW, columns))


@pytest.mark.parametrize(
    ("unit", "speed"), [("km/h", 36), ("m/s", 10), ("kn", 19.44), ("mp/h", 22.37)]
)
def test_wind_speed_is_converted_to_metres_per_second(unit, speed):
    [point] = parse_weather(wind_speed_10m=(unit, [speed]), wind_direction_10m=("°", [90]))

    assert (point.wind_speed_ms, point.wind_from_deg) == (10, 90)


def test_imperial_weather_is_converted():
    point, _ = parse_weather(temperature_2m=("°F", [77, 77]), precipitation=("inch", [0, 0.5]))

    assert (point.air_temp_c, point.precip_mm) == (25, 12.7)


def test_wave_height_in_feet_is_converted():
    [point] = parse_marine(wave_height=("ft", [10])).swell_points

    assert point.height_m == 3.05


def test_unknown_unit_is_rejected():
    with pytest.raises(ValueError, match="wind_speed_10m has the unknown unit 'bft'"):
        parse_weather(wind_speed_10m=("bft", [5]))


def test_north_written_as_360_becomes_0():
    points = parse_weather(wind_speed_10m=("m/s", [1, 1]), wind_direction_10m=("°", [350, 360]))

    assert [point.wind_from_deg for point in points] == [350, 0]


def test_preceding_hour_values_move_to_the_start_of_their_hour():
    point, _ = parse_weather(
        temperature_2m=("°C", [20, 21]),
        weather_code=("wmo code", [0, 95]),
        precipitation=("mm", [0, 4.2]),
        precipitation_probability=("%", [5, 80]),
        wind_gusts_10m=("m/s", [3, 18]),
        uv_index_clear_sky=("", [7, 9]),
    )

    assert (point.time, point.air_temp_c, point.symbol) == (NOW, 20, "thunderstorm")
    assert (point.precip_mm, point.precip_chance_percent) == (4.2, 80)
    assert (point.wind_gust_ms, point.uv_index) == (18, 9)


def test_gust_is_never_below_the_mean_speed():
    point, _ = parse_weather(wind_speed_10m=("m/s", [6, 6]), wind_gusts_10m=("m/s", [4, 4]))

    assert point.wind_gust_ms == 6


@pytest.mark.parametrize(
    ("code", "symbol"),
    [(0, "clear"), (81, "showers"), (97, "thunderstorm"), (42, "unknown"), (None, "unknown")],
)
def test_weather_code_maps_to_a_symbol(code, symbol):
    point, _ = parse_weather(temperature_2m=("°C", [20, 20]), weather_code=("wmo code", [code] * 2))

    assert point.symbol == symbol


def test_null_stays_null_and_zero_stays_zero():
    [point] = parse_weather(temperature_2m=("°C", [None]), wind_speed_10m=("m/s", [0]))

    assert (point.air_temp_c, point.wind_speed_ms, point.precip_mm) == (None, 0, None)


def test_hours_beyond_the_model_horizon_are_left_out():
    points = parse_weather(temperature_2m=("°C", [20, None, None]), is_day=("", [1, 1, 0]))

    assert [point.time for point in points] == [NOW]


def test_physically_impossible_value_is_missing():
    [point] = parse_weather(temperature_2m=("°C", [-9999]), wind_speed_10m=("m/s", [3]))

    assert point.air_temp_c is None


def test_iso_times_keep_the_response_offset_across_a_daylight_saving_transition():
    hourly = {"time": ["2027-04-04T01:00", "2027-04-04T04:00"], "wave_height": [1, 1]}
    body = build_hourly_body(
        NOW, {"wave_height": ("m", [])}, utc_offset_seconds=39600, hourly=hourly
    )

    points = parse_provider_data(Endpoint.MARINE, body).swell_points

    assert [point.time for point in points] == [
        datetime.fromisoformat("2027-04-03T14:00Z"),
        datetime.fromisoformat("2027-04-03T17:00Z"),
    ]


def test_current_section_is_read_as_one_row():
    document = {
        "utc_offset_seconds": 39600,
        "current_units": {"wave_height": "m"},
        "current": {"time": int(NOW.timestamp()), "interval": 900, "wave_height": 0.9},
    }

    [point] = parse_provider_data(Endpoint.MARINE, json.dumps(document).encode()).swell_points

    assert (point.time, point.height_m) == (NOW, 0.9)


def test_marine_response_of_nulls_is_empty():
    data = parse_marine(
        wave_height=("m", [None] * 3), sea_level_height_msl=("undefined", [None] * 3)
    )

    assert data.is_empty


def test_marine_response_of_zeros_is_empty():
    data = parse_marine(
        wave_height=("m", [0] * 3),
        wave_period=("s", [0] * 3),
        wave_direction=("°", [0] * 3),
        sea_level_height_msl=("m", [0] * 3),
    )

    assert data.is_empty


@pytest.mark.parametrize("missing_height", [None, 0])
def test_missing_wave_height_leaves_a_gap(missing_height):
    points = parse_marine(wave_height=("m", [1.2, missing_height, 1.4])).swell_points

    assert [(point.time, point.height_m) for point in points] == [
        (NOW, 1.2),
        (NOW + timedelta(hours=2), 1.4),
    ]


def test_zero_wave_height_with_a_period_is_a_calm_hour():
    points = parse_marine(wave_height=("m", [0.1, 0]), wave_period=("s", [3, 3])).swell_points

    assert [point.height_m for point in points] == [0.1, 0]


def test_swell_falls_back_to_the_total_sea_only_when_it_is_missing():
    points = parse_marine(
        wave_height=("m", [2, 2]),
        wave_period=("s", [7, 7]),
        wave_direction=("°", [90, 90]),
        swell_wave_height=("m", [1.5, None]),
        swell_wave_period=("s", [11, None]),
        swell_wave_direction=("°", [150, None]),
    ).swell_points

    assert [(p.height_m, p.period_s, p.from_deg, p.wave_height_m) for p in points] == [
        (1.5, 11, 150, 2),
        (2, 7, 90, 2),
    ]


def test_column_shorter_than_the_time_column_is_rejected():
    with pytest.raises(ValueError, match="wave_period has 1 values for 2 times"):
        parse_marine(wave_height=("m", [1, 1]), wave_period=("s", [7]))


@given(st.lists(st.none() | st.floats(allow_nan=False, allow_infinity=False), min_size=1))
def test_any_finite_wave_heights_give_only_plausible_points(heights):
    points = parse_marine(wave_height=("m", heights)).swell_points

    assert all(0 <= point.height_m <= 40 for point in points)
