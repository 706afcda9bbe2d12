from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dev.task_processes import wait_for_subscribers
from flagside.alerts.outbox import record_beach_changes
from flagside.alerts.tasks import run_delivery
from tests.alerts.support import BARRIER_ID, Device
from tests.publishing.conftest import delete_queued_tasks, publisher, settings_overrides

__all__ = ["delete_queued_tasks", "publisher", "settings_overrides"]


@pytest.fixture
async def open_socket(app, settings):
    """Serve `app` on a loopback port, and return a function that connects to `/events`."""
    config = uvicorn.Config(app, port=0, lifespan="off", log_config=None, log_level="warning")
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)
    await server.startup()
    port = server.servers[0].sockets[0].getsockname()[1]
    await wait_for_subscribers(settings)
    async with AsyncExitStack() as stack:
        stack.push_async_callback(server.shutdown)
        yield lambda: stack.enter_async_context(
            connect(f"ws://127.0.0.1:{port}/events", proxy=None)
        )


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def connect_device(client, open_socket):
    async def connect_device(*watched_ids):
        device = Device(client)
        device.socket = await open_socket()
        await device.send_hello(*watched_ids)
        return device

    return connect_device


@pytest.fixture
async def follower(publisher, connect_device):
    """A connected device that follows Bondi."""
    device = await connect_device()
    await device.follow_beach()
    return device


@pytest.fixture
def run_task(settings, clock):
    """Run the delivery task once."""
    return lambda: run_delivery(settings, clock)


@pytest.fixture
def flush_events(database, run_task):
    """Deliver the stored events, then the barrier that ends `Device.receive_events`."""

    async def flush_events():
        async with database.begin() as connection:
            await record_beach_changes(connection, [BARRIER_ID])
        await run_task()

    return flush_events
