"""The API while PostgreSQL or Redis, behind a loopback proxy, is down or frozen."""

import asyncio

import pytest
from sqlalchemy import func, select

from dev.databases import get_redis_url
from flagside.middleware.rate_limit import BATCH_SIZE
from tests.alerts.support import wait_until
from tests.builders import BONDI
from tests.tcp_proxy import run_proxy

POOL_SIZE = 2


@pytest.fixture
async def postgres_proxy(database_url):
    async with run_proxy(database_url, 5432) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy():
    async with run_proxy(get_redis_url(), 6379) as proxy:
        yield proxy


@pytest.fixture
def settings_overrides(postgres_proxy, redis_proxy):
    return {
        "database_url": postgres_proxy.url,
        "database_pool_size": POOL_SIZE,
        "redis_url": redis_proxy.url,
        "rate_limit_per_minute": BATCH_SIZE,
    }


async def get_nearby(client):
    return await client.get("/beaches/nearby", params=BONDI)


async def send_concurrent_requests(client):
    return await asyncio.gather(*(get_nearby(client) for _ in range(POOL_SIZE * 2)))


@pytest.mark.parametrize("state", ["down", "frozen"])
async def test_database_outage_gives_503_until_it_ends(client, postgres_proxy, state):
    await send_concurrent_requests(client)

    postgres_proxy.set_state(state)
    responses = await send_concurrent_requests(client)
    errors = {(response.status_code, response.json()["error"]["code"]) for response in responses}
    assert errors == {(503, "service_unavailable")}

    postgres_proxy.set_state("up")
    responses = await send_concurrent_requests(client)
    assert {response.status_code for response in responses} == {200}


async def test_health_fails_while_the_database_is_down(client, postgres_proxy):
    postgres_proxy.set_state("down")
    assert (await client.get("/health")).status_code == 503


async def test_restart_between_requests_fails_no_request(app, client, postgres_proxy):
    async with app.state.database.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection

    async def is_closed():
        return driver_connection.is_closed()

    postgres_proxy.set_state("down")
    await wait_until(is_closed)
    postgres_proxy.set_state("up")
    assert (await get_nearby(client)).status_code == 200


async def test_connection_ended_between_statements_gives_503(app, client, postgres_proxy, database):
    async with app.state.database.connect() as connection:
        backend_id = await connection.scalar(select(func.pg_backend_pid()))
    postgres_proxy.set_state("half-open")
    async with database.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(backend_id, 10_000)))

    assert (await get_nearby(client)).status_code == 503


@pytest.mark.parametrize("state", ["down", "frozen"])
async def test_reads_succeed_past_the_rate_limit_during_a_redis_outage(client, redis_proxy, state):
    redis_proxy.set_state(state)
    status_codes = {(await get_nearby(client)).status_code for _ in range(BATCH_SIZE * 2 + 1)}
    assert status_codes == {200}
