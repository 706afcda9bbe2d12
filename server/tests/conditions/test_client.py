from datetime import timedelta

import pytest

from flagside.conditions.cells import get_grid_cell
from flagside.conditions.client import (
    MAX_BODY_BYTES,
    ProviderError,
    ProviderRateLimitError,
    open_provider_client,
)
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.settings import ConditionsSettings
from tests.builders import BONDI, NOW
from tests.conditions.provider_stub import Reply, build_hourly_body

VALID_BODY = build_hourly_body(NOW, {"temperature_2m": ("°C", [20.5])})


@pytest.fixture
def fetch_weather(settings_overrides):
    async def fetch_weather(**overrides):
        settings = ConditionsSettings(**settings_overrides | overrides)
        async with open_provider_client(settings) as client:
            return await client.fetch_data(Endpoint.WEATHER, get_grid_cell(**BONDI))

    return fetch_weather


async def test_request_is_for_the_cell_centre_in_gmt(provider, fetch_weather):
    await fetch_weather()

    params = provider.requests[0].url.params
    assert (params["latitude"], params["longitude"]) == ("-33.9", "151.3")
    assert (params["timezone"], params["timeformat"]) == ("GMT", "unixtime")


async def test_query_of_the_configured_url_is_kept(provider, fetch_weather):
    await fetch_weather(forecast_api_url=f"{provider.origin}/v1/forecast?apikey=test-key")

    assert provider.requests[0].url.params["apikey"] == "test-key"


async def test_api_key_is_sent_in_a_header(provider, fetch_weather):
    await fetch_weather(forecast_api_key="test-key")

    assert provider.requests[0].headers["X-Api-Key"] == "test-key"
    assert "test-key" not in str(provider.requests[0].url)


async def test_no_data_error_is_an_empty_result(provider, fetch_weather):
    body = b'{"error":true,"reason":"No data is available for this location"}'
    provider.set_reply(Reply(body, status_code=400))

    assert (await fetch_weather()).is_empty


@pytest.mark.parametrize("status_code", [302, 400, 401, 403, 404, 500, 503])
async def test_error_status_is_a_failure_that_names_only_the_status(
    provider, fetch_weather, status_code
):
    provider.set_reply(Reply(b"<h1>Invalid key test-key</h1>", status_code))

    with pytest.raises(ProviderError, match=f"^status_code={status_code}$"):
        await fetch_weather()


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Reply(VALID_BODY[:40]), id="truncated JSON"),
        pytest.param(Reply(VALID_BODY[:40], headers={"Content-Length": 999}), id="aborted"),
        pytest.param(Reply(b'{"latitude":nan,"utc_offset_seconds":0}'), id="bare nan"),
        pytest.param(Reply(VALID_BODY.replace(b"20.5", b"NaN")), id="NaN value"),
        pytest.param(Reply(VALID_BODY.replace(b"20.5", b'"warm"')), id="text value"),
        pytest.param(Reply(b"[" + VALID_BODY + b"]"), id="several locations"),
        pytest.param(Reply(b'{"status":"ok"}'), id="other JSON"),
        pytest.param(Reply(b"[" * 100_000), id="deep nesting"),
        pytest.param(Reply(VALID_BODY, headers={"Content-Encoding": "gzip"}), id="corrupt gzip"),
        pytest.param(Reply(VALID_BODY + b" " * MAX_BODY_BYTES), id="oversized"),
    ],
)
async def test_malformed_success_is_a_failure(provider, fetch_weather, reply):
    provider.set_reply(reply)

    with pytest.raises(ProviderError):
        await fetch_weather()


async def test_body_that_never_ends_times_out(provider, fetch_weather):
    provider.set_reply(Reply(b"{", headers={"Content-Length": 999}, is_left_open=True))

    with pytest.raises(ProviderError, match="TimeoutError"):
        await fetch_weather(forecast_timeout_s=0.1)


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [({"Retry-After": "60"}, 60), ({}, 5), ({"Retry-After": "9" * 30}, 86_400)],
)
async def test_rate_limit_carries_a_bounded_retry_delay(
    provider, fetch_weather, headers, expected_seconds
):
    provider.set_reply(Reply(status_code=429, headers=headers))

    with pytest.raises(ProviderRateLimitError) as caught:
        await fetch_weather()

    assert caught.value.retry_after == timedelta(seconds=expected_seconds)
