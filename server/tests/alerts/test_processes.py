"""Two API processes, a Celery worker and the scheduler, started by the `flagside` command."""

import asyncio
import secrets
from contextlib import AsyncExitStack, ExitStack
from datetime import UTC, datetime
from types import SimpleNamespace

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.databases import get_redis_url
from dev.mail_server import start_mail_server
from dev.processes import find_free_port
from dev.task_processes import (
    build_environment,
    delete_redis_keys,
    run_flagside,
    wait_for_subscribers,
)
from flagside.hazards.write_schemas import ReportPublication
from flagside.hazards.write_service import publish_report
from flagside.settings import Settings
from tests.alerts.support import (
    TIMEOUT_S,
    Device,
    wait_until,
)
from tests.publishing.publisher import PUBLISHER_KEY, Publisher, build_report

API_COUNT = 2


@pytest.fixture(scope="module")
async def stack(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        redis_key_prefix=f"flagside-test-{secrets.token_hex(4)}:",
    )
    messages = []
    mail_server = await start_mail_server(0, messages.append)
    environment = build_environment(settings) | {
        "PUBLISHER_API_KEY": PUBLISHER_KEY,
        "OPERATOR_EMAILS": "duty@flagside.example",
        "MAIL_FROM": "alerts@flagside.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mail_server.sockets[0].getsockname()[1]),
        "SMTP_SECURITY": "none",
        "LOG_MIN_DURATION_MS": "0",
    }
    ports = [find_free_port() for _ in range(API_COUNT)]
    log_path = tmp_path_factory.mktemp("logs") / "processes.log"
    with ExitStack() as resources:
        resources.callback(mail_server.close)
        resources.callback(delete_redis_keys, settings.redis_key_prefix)
        log_file = resources.enter_context(log_path.open("ab"))
        for arguments in (
            *(["serve", f"--port={port}"] for port in ports),
            ["worker"],
            ["scheduler"],
        ):
            resources.enter_context(run_flagside(arguments, environment, log_file))
        await wait_for_subscribers(settings, API_COUNT)
        yield SimpleNamespace(ports=ports, messages=messages, log_path=log_path)


@pytest.fixture
async def followers(stack, rows):
    """One connected follower of Bondi on each API process."""
    await rows.add_beach("bondi-beach")
    devices = []
    async with AsyncExitStack() as resources:
        for port in stack.ports:
            client = httpx.AsyncClient(
                base_url=f"http://127.0.0.1:{port}",
                timeout=TIMEOUT_S,
                transport=httpx.AsyncHTTPTransport(retries=5),
            )
            device = Device(await resources.enter_async_context(client))
            await device.follow_beach()
            socket = connect(f"ws://127.0.0.1:{port}/events", proxy=None)
            device.socket = await resources.enter_async_context(socket)
            await device.send_hello()
            devices.append(device)
        yield devices


async def publish_closure(device):
    response = await Publisher(device.client).publish_report(
        reportedAt=datetime.now(UTC).isoformat()
    )
    response.raise_for_status()


async def receive_alert_keys(devices):
    return [(await device.receive_type("alert"))["alert"]["key"] for device in devices]


async def test_closure_reaches_the_followers_on_every_api_process(followers):
    await publish_closure(followers[0])

    assert await receive_alert_keys(followers) == ["r1:closure:1"] * API_COUNT


async def test_worker_mails_the_closure(followers, stack):
    async def has_message():
        return bool(stack.messages)

    stack.messages.clear()

    await publish_closure(followers[0])
    await wait_until(has_message)

    assert stack.messages[0]["Subject"] == "Beach closed: Bondi Beach"


async def test_scheduler_delivers_an_alert_whose_task_was_never_enqueued(followers, database):
    now = datetime.now(UTC)
    publication = ReportPublication(**build_report(reportedAt=now))

    async with database.begin() as connection:
        await publish_report(connection, "r1", publication, now)

    assert await receive_alert_keys(followers) == ["r1:closure:1"] * API_COUNT


async def test_oversized_socket_message_closes_the_socket(followers):
    socket = followers[0].socket

    await socket.send(" " * (64 * 1024 + 1))
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_S)

    assert socket.close_code == 1009


async def test_logs_hold_no_push_id_or_key(followers, stack):
    await publish_closure(followers[0])
    await receive_alert_keys(followers)
    await followers[0].list_alerts()
    await followers[0].follow_beach("none")
    await followers[1].socket.send(f'{{"type": "hello", "pushId": "{followers[1].push_id}"}}')
    await asyncio.wait_for(followers[1].socket.wait_closed(), TIMEOUT_S)

    log_text = stack.log_path.read_text()

    assert "PUT /follows/{beachId} 204" in log_text
    for secret in (PUBLISHER_KEY, *(device.push_id for device in followers)):
        assert secret not in log_text
