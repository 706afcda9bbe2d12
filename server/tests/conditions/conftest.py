import asyncio

import pytest

from tests.conditions.provider_stub import FORECAST_PATH, MARINE_PATH, ProviderStub


@pytest.fixture
async def provider(clock):
    stub = ProviderStub(clock)
    async with await asyncio.start_server(stub.handle_connection, "127.0.0.1", 0) as server:
        stub.origin = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        yield stub
        stub.is_responding.set()


@pytest.fixture
def forecast_settings():
    """Parametrize this fixture to change a setting and keep the stub's URLs."""
    return {}


@pytest.fixture
def settings_overrides(provider, forecast_settings):
    return {
        "forecast_api_url": provider.origin + FORECAST_PATH,
        "marine_api_url": provider.origin + MARINE_PATH,
        "forecast_timeout_s": 30,
    } | forecast_settings


@pytest.fixture
async def bondi(rows):
    return await rows.add_beach(tide_station_id="sydney_fort_denison")


@pytest.fixture
def get_conditions(client):
    async def get_conditions(beach_id="bondi-beach"):
        response = await client.get(f"/beaches/{beach_id}/conditions")
        assert response.status_code == 200
        return response.json()

    return get_conditions
