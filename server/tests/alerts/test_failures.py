import asyncio
import signal
import sys

import pytest
from pydantic import SecretStr
from redis.asyncio import Redis
from redis.exceptions import RedisError

from dev.databases import get_redis_url
from dev.processes import SERVER_DIRECTORY
from dev.task_processes import build_environment, wait_for_subscribers
from flagside.alerts import subscriber
from flagside.alerts.push_sender import get_event_channel
from flagside.alerts.tasks import run_delivery
from tests.alerts.support import wait_until
from tests.tcp_proxy import run_proxy


@pytest.fixture
async def redis_proxy():
    async with run_proxy(get_redis_url(), 6379) as proxy:
        yield proxy


@pytest.fixture
def settings_overrides(settings_overrides, redis_proxy, monkeypatch):
    monkeypatch.setattr(subscriber, "RESUBSCRIBE_DELAY_S", 0.05)
    return settings_overrides | {"redis_url": redis_proxy.url}


async def test_worker_killed_mid_delivery_loses_and_repeats_no_alert(
    publisher, follower, settings, flush_events
):
    await publisher.publish_report("r1")
    await publisher.publish_report("r2")
    # The worker dies after it sends r1 and before it sends r2.
    worker = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "tests.alerts.killed_worker", "1"),
        env=build_environment(settings),
        cwd=SERVER_DIRECTORY,
    )
    assert await worker.wait() == -signal.SIGKILL
    assert (await follower.receive_type("alert"))["alert"]["key"] == "r1:closure:1"

    await flush_events()

    assert await follower.receive_events() == ["alert r2:closure:1"]


@pytest.mark.parametrize("redis_state", ["down", "frozen"])
async def test_report_published_without_redis_is_readable_at_once(
    publisher, device, redis_proxy, redis_state
):
    redis_proxy.set_state(redis_state)
    await device.follow_beach()

    response = await publisher.publish_report()

    assert response.status_code == 200
    assert await device.list_alert_keys() == ["r1:closure:1"]


@pytest.mark.parametrize("redis_state", ["down", "frozen"])
async def test_report_published_without_redis_is_sent_once_after_recovery(
    publisher, follower, redis_proxy, redis_state, run_task, flush_events
):
    redis_proxy.set_state(redis_state)
    await publisher.publish_report()
    with pytest.raises(RedisError):
        await run_task()

    redis_proxy.set_state("up")
    await follower.receive_type("catchUp")
    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1"]


async def test_alert_sent_while_the_api_resubscribes_is_recovered_by_catch_up(
    publisher, follower, redis_proxy, settings, clock, flush_events
):
    await publisher.publish_report()
    redis_proxy.set_state("down")
    await wait_for_subscribers(settings, 0)
    worker_settings = settings.model_copy(update={"redis_url": SecretStr(get_redis_url())})
    await run_delivery(worker_settings, clock)

    redis_proxy.set_state("up")

    assert await follower.receive_message() == {"type": "catchUp"}
    assert await follower.list_alert_keys() == ["r1:closure:1"]
    await flush_events()
    assert await follower.receive_events() == []


@pytest.fixture
def short_ping_interval(monkeypatch):
    monkeypatch.setattr(subscriber, "PING_INTERVAL_S", 0.1)


@pytest.mark.usefixtures("short_ping_interval")
async def test_silent_subscription_is_replaced(follower, redis_proxy, caplog):
    async def has_timed_out():
        return "The event subscription failed with TimeoutError" in caplog.messages

    redis_proxy.set_state("frozen")
    await wait_until(has_timed_out)

    redis_proxy.set_state("up")

    assert await follower.receive_message() == {"type": "catchUp"}


async def test_subscriber_survives_a_malformed_event(publisher, follower, settings, flush_events):
    async with Redis.from_url(get_redis_url()) as redis:
        await redis.publish(get_event_channel(settings), "not JSON")
    await follower.receive_type("catchUp")
    await publisher.publish_report()

    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1"]
