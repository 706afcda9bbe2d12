from datetime import datetime, timedelta

import pytest

from tests.builders import NOW, parse_local_time
from tests.conditions.provider_stub import FORECAST_PATH, MARINE_PATH, Reply, build_hourly_body

UNAVAILABLE = {"status": "unavailable"}
ERROR = {"status": "error"}
CREDIT_SETTINGS = {"forecast_credit": "Example", "forecast_credit_url": "https://weather.example/"}


def list_statuses(conditions):
    return [conditions[name]["status"] for name in ("forecast", "swell", "tide", "sun")]


def list_times(block):
    return [datetime.fromisoformat(item["time"]) for item in block["items"]]


@pytest.mark.parametrize("block_name", ["forecast", "swell"])
async def test_hourly_block_covers_seven_local_days(bondi, get_conditions, block_name):
    start = parse_local_time("2027-01-16T00:00")

    block = (await get_conditions())[block_name]

    assert list_times(block) == [start + timedelta(hours=index) for index in range(168)]


@pytest.mark.parametrize("timezone", ["Indian/Cocos", "Australia/Adelaide", "Pacific/Norfolk"])
@pytest.mark.parametrize("now", ["2027-01-15T00:00Z", "2027-01-15T23:59Z"])
async def test_every_hour_has_every_field_at_either_end_of_a_utc_day(
    rows, clock, get_conditions, timezone, now
):
    clock.set_time(datetime.fromisoformat(now))
    await rows.add_beach(timezone=timezone)

    items = (await get_conditions())["forecast"]["items"]

    assert len(items) >= 168
    assert all(None not in item.values() for item in items)


async def test_wind_in_kilometres_per_hour_is_served_in_metres_per_second(
    bondi, provider, get_conditions
):
    columns = {"wind_speed_10m": ("km/h", [36]), "wind_direction_10m": ("°", [90])}
    provider.replies[FORECAST_PATH] = Reply(build_hourly_body(NOW, columns))

    [point] = (await get_conditions())["forecast"]["items"]

    assert (point["windSpeedMs"], point["windFromDeg"], point["airTempC"]) == (10, 90, None)


@pytest.mark.parametrize("value", [None, 0])
async def test_swell_without_values_is_unavailable_and_other_blocks_are_ok(
    bondi, provider, get_conditions, value
):
    units = {"wave_height": "m", "wave_period": "s", "wave_direction": "°"}
    columns = {name: (unit, [value] * 3) for name, unit in units.items()}
    provider.replies[MARINE_PATH] = Reply(build_hourly_body(NOW, columns))

    assert list_statuses(await get_conditions()) == ["ok", "unavailable", "ok", "ok"]


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [(FORECAST_PATH, ["error", "ok", "ok", "ok"]), (MARINE_PATH, ["ok", "error", "ok", "ok"])],
)
async def test_failure_of_one_endpoint_affects_only_its_block(
    bondi, provider, get_conditions, path, expected_statuses
):
    provider.replies[path] = Reply(status_code=500)

    assert list_statuses(await get_conditions()) == expected_statuses


@pytest.mark.parametrize("forecast_settings", [{"forecast_api_url": None, "marine_api_url": None}])
async def test_tide_and_sun_need_no_provider(bondi, get_conditions):
    assert list_statuses(await get_conditions()) == ["unavailable", "unavailable", "ok", "ok"]


@pytest.mark.parametrize("forecast_settings", [CREDIT_SETTINGS])
async def test_each_block_credits_its_own_source(bondi, get_conditions):
    conditions = await get_conditions()

    expected_credit = {"text": "Example", "url": "https://weather.example/"}
    assert conditions["forecast"]["credit"] == conditions["swell"]["credit"] == expected_credit
    assert "TICON-4" in conditions["tide"]["credit"]["text"]


async def test_station_tide_names_its_station_distance_and_datum(bondi, get_conditions):
    assert (await get_conditions())["tide"]["source"] == {
        "kind": "station",
        "stationName": "Sydney (Fort Denison)",
        "distanceKm": 6.2,
        "datum": "chartDatum",
    }


async def test_override_station_with_a_derived_datum_is_labelled_approximate(rows, get_conditions):
    await rows.add_beach(tide_station_id="eden", tide_station_override="botany_bay")

    source = (await get_conditions())["tide"]["source"]

    assert (source["stationName"], source["datum"]) == ("Botany Bay", "approximateChartDatum")


async def test_beach_without_a_station_gets_an_estimate_above_mean_sea_level(rows, get_conditions):
    await rows.add_beach()

    tide = (await get_conditions())["tide"]

    assert (tide["source"]["kind"], tide["source"]["datum"]) == ("estimate", "meanSeaLevel")
    assert all((event["heightM"] < 0) == (event["kind"] == "low") for event in tide["items"])
    assert list_times(tide)[0] < parse_local_time("2027-01-16T00:00")
    assert list_times(tide)[-1] >= parse_local_time("2027-01-23T00:00")


async def test_tide_is_unavailable_with_neither_station_nor_sea_level(
    rows, provider, get_conditions
):
    await rows.add_beach()
    provider.replies[MARINE_PATH] = Reply(build_hourly_body(NOW, {"wave_height": ("m", [1])}))

    assert (await get_conditions())["tide"] == UNAVAILABLE


async def test_tide_estimate_is_an_error_when_the_provider_fails(rows, provider, get_conditions):
    await rows.add_beach()
    provider.set_reply(Reply(status_code=503))

    assert (await get_conditions())["tide"] == ERROR


async def test_merged_beach_id_resolves(bondi, rows, get_conditions):
    await rows.add_alias("old-bondi")

    assert await get_conditions("old-bondi") == await get_conditions()


async def test_unknown_beach_is_404_and_calls_no_provider(client, provider):
    response = await client.get("/beaches/atlantis/conditions")

    assert (response.status_code, provider.requests) == (404, [])


async def test_response_is_under_12_kb_gzipped(bondi, client):
    response = await client.get("/beaches/bondi-beach/conditions")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.num_bytes_downloaded < 12_000


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(1, 2), (30, 3)])
async def test_cached_response_takes_at_most_three_statements(
    bondi, clock, get_conditions, executed_statements, elapsed_minutes, expected_count
):
    await get_conditions()
    executed_statements.clear()
    clock.advance_time(minutes=elapsed_minutes)

    await get_conditions()

    assert len(executed_statements) == expected_count
