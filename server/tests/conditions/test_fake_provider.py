from datetime import datetime
from statistics import mean

import httpx
import pytest
from pydantic import SecretStr

from dev.forecast_provider.app import create_provider_app
from flagside.conditions.cells import get_grid_cell
from flagside.conditions.client import ProviderClient, ProviderError
from flagside.conditions.endpoints import Endpoint
from tests.builders import BONDI

URLS = {
    Endpoint.WEATHER: "http://provider.example/v1/forecast",
    Endpoint.MARINE: "http://provider.example/v1/marine",
}


@pytest.fixture
async def fake_client(clock, database_url):
    transport = httpx.ASGITransport(create_provider_app(clock, SecretStr(database_url)))
    async with httpx.AsyncClient(transport=transport, base_url="http://provider.example") as client:
        yield client


@pytest.fixture
def fetch_data(fake_client):
    async def fetch_data(endpoint, position=BONDI):
        client = ProviderClient(fake_client, URLS, timeout_s=30)
        return await client.fetch_data(endpoint, get_grid_cell(**position))

    return fetch_data


async def test_sydney_week_has_a_storm_strong_wind_and_large_waves(fetch_data):
    weather = (await fetch_data(Endpoint.WEATHER)).forecast_points[24:192]
    swell = (await fetch_data(Endpoint.MARINE)).swell_points[24:192]

    assert {"clear", "thunderstorm"} <= {point.symbol for point in weather}
    assert max(point.wind_speed_ms for point in weather) >= 13.4
    assert max(point.wave_height_m for point in swell) >= 2.1


@pytest.mark.parametrize(
    ("lat", "lng", "now", "min_c", "max_c"),
    [
        pytest.param(-12.4, 130.8, "2027-01-15T00:00Z", 27, 31, id="Darwin in summer"),
        pytest.param(-33.9, 151.3, "2027-01-15T00:00Z", 21, 25, id="Sydney in summer"),
        pytest.param(-42.9, 147.3, "2027-07-15T00:00Z", 6, 11, id="Hobart in winter"),
    ],
)
async def test_mean_temperature_suits_latitude_and_season(
    clock, fetch_data, lat, lng, now, min_c, max_c
):
    clock.set_time(datetime.fromisoformat(now))

    points = (await fetch_data(Endpoint.WEATHER, {"lat": lat, "lng": lng})).forecast_points

    assert min_c < mean(point.air_temp_c for point in points) < max_c


async def test_defaults_are_kilometres_per_hour_and_iso_times(fake_client):
    response = await fake_client.get(
        "/v1/forecast?latitude=-34&longitude=151&hourly=wind_speed_10m"
    )

    assert response.json()["hourly_units"] == {"time": "iso8601", "wind_speed_10m": "km/h"}


@pytest.mark.parametrize("query", ["latitude=91", "latitude=0&hourly=wave_heigth"])
async def test_invalid_parameter_is_a_400_in_the_provider_format(fake_client, query):
    response = await fake_client.get(f"/v1/marine?longitude=151&{query}")

    assert (response.status_code, response.json()["error"]) == (400, True)


async def test_failing_mode_fails(fake_client, fetch_data):
    await fake_client.put("/dev/mode", json={"mode": "failing"})

    with pytest.raises(ProviderError, match="503"):
        await fetch_data(Endpoint.WEATHER)


async def test_empty_mode_has_no_data(fake_client, fetch_data):
    await fake_client.put("/dev/mode", json={"mode": "empty"})

    assert (await fetch_data(Endpoint.MARINE)).is_empty


async def test_mode_change_empties_the_api_cache(bondi, fake_client, provider, get_conditions):
    await get_conditions()

    await fake_client.put("/dev/mode", json={"mode": "ok"})
    await get_conditions()

    assert len(provider.requests) == 4
