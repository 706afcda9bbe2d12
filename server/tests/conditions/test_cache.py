import asyncio
from datetime import datetime, timedelta

import httpx
import pytest

from flagside.app import create_app
from flagside.conditions import repository
from flagside.conditions.cells import get_grid_cell
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.entries import CacheEntry, CacheKey
from flagside.conditions.quota import compute_call_limit
from tests.builders import BONDI, NOW
from tests.conditions.provider_stub import FORECAST_PATH, MARINE_PATH, Reply, build_hourly_body

pytestmark = pytest.mark.usefixtures("bondi")

ONE_CALL_PER_ENDPOINT = {FORECAST_PATH: 1, MARINE_PATH: 1}
NEW_ENTRY = CacheEntry(CacheKey(get_grid_cell(**BONDI), Endpoint.WEATHER))


def get_fetch_time(conditions):
    return datetime.fromisoformat(conditions["forecast"]["fetchedAt"])


@pytest.fixture
async def second_worker_client(settings, clock):
    app = create_app(settings, clock)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://flagside.example"
        ) as client,
    ):
        yield client


async def test_beaches_in_one_cell_share_its_data(rows, provider, get_conditions):
    await rows.add_beach("tamarama-beach", lat=-33.9005, lng=151.28)

    await get_conditions()
    await get_conditions("tamarama-beach")

    assert provider.count_calls() == ONE_CALL_PER_ENDPOINT


async def test_100_simultaneous_requests_to_two_workers_make_one_call_per_endpoint(
    client, second_worker_client, provider
):
    provider.set_reply(Reply(build_hourly_body(NOW, {"temperature_2m": ("°C", [20])})))

    responses = await asyncio.gather(
        *(
            worker.get("/beaches/bondi-beach/conditions")
            for worker in [client, second_worker_client] * 50
        )
    )

    assert provider.count_calls() == ONE_CALL_PER_ENDPOINT
    assert {response.json()["forecast"]["status"] for response in responses} == {"ok"}


@pytest.mark.parametrize("forecast_settings", [{"database_pool_size": 1}])
async def test_concurrent_provider_calls_hold_no_database_connection(
    client, provider, get_conditions
):
    provider.is_responding.clear()
    pending_request = asyncio.create_task(get_conditions())
    await provider.wait_for_calls(2)

    response = await client.get("/beaches/bondi-beach")

    assert (response.status_code, pending_request.done()) == (200, False)
    provider.is_responding.set()
    await pending_request


async def test_cancelled_request_does_not_cancel_the_shared_call(provider, get_conditions):
    provider.is_responding.clear()
    cancelled_request = asyncio.create_task(get_conditions())
    await provider.wait_for_calls(2)
    cancelled_request.cancel()
    provider.is_responding.set()

    assert (await get_conditions())["forecast"]["status"] == "ok"
    assert provider.count_calls() == ONE_CALL_PER_ENDPOINT


@pytest.mark.parametrize("forecast_settings", [{"forecast_timeout_s": 0.1}])
async def test_provider_timeout_is_an_error_block(provider, get_conditions):
    provider.is_responding.clear()

    assert (await get_conditions())["forecast"] == {"status": "error"}


async def test_fresh_data_keeps_its_fetch_time(clock, get_conditions):
    await get_conditions()
    clock.advance_time(minutes=119)

    assert get_fetch_time(await get_conditions()) == NOW


@pytest.mark.parametrize("elapsed", [timedelta(minutes=120), timedelta(days=-2)])
async def test_expired_or_future_data_is_fetched_again(clock, provider, get_conditions, elapsed):
    await get_conditions()
    clock.set_time(NOW + elapsed)

    await get_conditions()

    await provider.wait_for_calls(4)
    assert provider.count_calls() == {FORECAST_PATH: 2, MARINE_PATH: 2}


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Reply(status_code=503), id="error"),
        pytest.param(Reply(status_code=429), id="rate limit"),
        pytest.param(Reply(b'{"utc_offset_seconds":0,"hou'), id="truncated"),
        pytest.param(Reply(build_hourly_body(NOW, {"temperature_2m": ("°C", [None])})), id="null"),
    ],
)
async def test_last_good_data_is_served_after_a_bad_reply(clock, provider, get_conditions, reply):
    expected = (await get_conditions())["forecast"]
    clock.advance_time(hours=5)
    provider.set_reply(reply)

    assert (await get_conditions())["forecast"] == expected


async def test_expired_data_is_served_while_the_provider_is_slow(clock, provider, get_conditions):
    await get_conditions()
    clock.advance_time(hours=5)
    provider.is_responding.clear()

    assert get_fetch_time(await get_conditions()) == NOW


async def test_data_that_covers_only_past_days_is_not_served(clock, provider, get_conditions):
    await get_conditions()
    clock.advance_time(days=9)
    provider.set_reply(Reply(status_code=503))

    assert (await get_conditions())["forecast"] == {"status": "error"}


async def test_empty_answer_is_cached(provider, get_conditions):
    provider.set_reply(Reply(b'{"utc_offset_seconds":0}'))

    await get_conditions()

    assert (await get_conditions())["swell"] == {"status": "unavailable"}
    assert provider.count_calls() == ONE_CALL_PER_ENDPOINT


async def test_backoff_grows_with_each_failure(clock, provider, get_conditions):
    provider.set_reply(Reply(status_code=503))
    call_counts = []

    for elapsed_s in (0, 4, 5, 19, 20, 79, 80):
        clock.set_time(NOW + timedelta(seconds=elapsed_s))
        await get_conditions()
        call_counts.append(provider.count_calls()[FORECAST_PATH])

    assert call_counts == [1, 1, 2, 2, 3, 3, 4]


async def test_retry_succeeds_after_the_backoff(clock, provider, get_conditions):
    provider.set_reply(Reply(status_code=503))
    await get_conditions()
    provider.replies.clear()
    clock.advance_time(seconds=5)

    assert (await get_conditions())["forecast"]["status"] == "ok"


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(59, "error"), (60, "ok")])
async def test_rate_limit_pauses_its_endpoint_for_every_cell(
    rows, clock, provider, get_conditions, elapsed_s, expected_status
):
    await rows.add_beach("manly-beach", lat=-33.797)
    provider.replies[FORECAST_PATH] = Reply(status_code=429, headers={"Retry-After": 60})
    await get_conditions()
    provider.replies.clear()
    clock.advance_time(seconds=elapsed_s)

    conditions = await get_conditions("manly-beach")

    assert conditions["forecast"]["status"] == expected_status
    assert conditions["swell"]["status"] == "ok"


@pytest.mark.parametrize("forecast_settings", [{"forecast_daily_call_budget": 4}])
@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, "error"), (60, "ok")])
async def test_spent_budget_stops_calls_until_the_next_utc_day(
    rows, clock, get_conditions, elapsed_minutes, expected_status
):
    await rows.add_beach("manly-beach", lat=-33.797)
    await get_conditions()
    await get_conditions(await rows.add_beach("cronulla-beach", lat=-34.3))
    clock.advance_time(minutes=elapsed_minutes)

    assert (await get_conditions("manly-beach"))["forecast"]["status"] == expected_status


@pytest.mark.parametrize("forecast_settings", [{"forecast_daily_call_budget": 12}])
async def test_burst_of_new_cells_leaves_budget_for_later_in_the_day(rows, clock, get_conditions):
    clock.advance_time(hours=1)
    beach_ids = [await rows.add_beach(f"beach-{index}", lat=-20 - index) for index in range(6)]
    burst = [(await get_conditions(beach_id))["forecast"]["status"] for beach_id in beach_ids]

    clock.advance_time(hours=8)

    assert burst == ["ok"] * 3 + ["error"] * 3
    assert (await get_conditions())["forecast"]["status"] == "ok"


@pytest.mark.parametrize(
    ("time", "expected_limit"), [("00:00:00", 4500), ("12:00:00", 6750), ("23:59:59", 9000)]
)
def test_call_limit_rises_to_the_budget(time, expected_limit):
    assert compute_call_limit(9000, datetime.fromisoformat(f"2027-01-16T{time}Z")) == expected_limit


async def test_expired_lease_of_a_dead_worker_is_taken_over(database, get_conditions):
    async with database.connect() as connection:
        await repository.claim_lease(connection, NEW_ENTRY, timedelta(seconds=-1), NOW)

    assert (await get_conditions())["forecast"]["status"] == "ok"


async def test_lease_is_refused_for_an_entry_read_before_the_last_call(database, get_conditions):
    await get_conditions()

    async with database.connect() as connection:
        assert not await repository.claim_lease(connection, NEW_ENTRY, timedelta(seconds=9), NOW)


async def test_failure_log_omits_the_provider_url(provider, get_conditions, caplog):
    provider.set_reply(Reply(status_code=401))

    await get_conditions()

    messages = [record.message for record in caplog.records if record.name.startswith("flagside")]
    assert "Forecast call to endpoint=weather failed: status_code=401" in messages
    assert not any(provider.origin in message for message in messages)
