import asyncio
import json

import pytest

from flagside.alerts import socket_session
from flagside.alerts.connections import MAX_QUEUED_FRAME_COUNT
from flagside.alerts.schemas import MAX_WATCHED_BEACH_COUNT
from flagside.app import build_openapi_document
from tests.alerts.support import BARRIER_ID, TIMEOUT_S, wait_until


async def get_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_S)
    return socket.close_code


async def test_device_without_a_push_id_gets_beach_changes(
    publisher, device, open_socket, flush_events
):
    device.push_id = None
    device.socket = await open_socket()
    await device.send_hello("bondi-beach")
    await publisher.publish_report()

    await flush_events()

    assert await device.receive_events() == ["beachChanged bondi-beach"]


async def test_second_hello_replaces_the_push_id(publisher, follower, flush_events):
    follower.push_id = None
    await follower.send_hello()
    await publisher.publish_report()

    await flush_events()

    assert await follower.receive_events() == []


async def test_watch_replaces_the_beach_ids(app, publisher, connect_device, rows, flush_events):
    await rows.add_beach("bronte-beach")
    device = await connect_device("bondi-beach")

    async def is_watching_bronte():
        return "bronte-beach" in app.state.connection_registry.by_beach_id.list_keys()

    watch = {"type": "watch", "beachIds": [BARRIER_ID, "bronte-beach"]}
    await device.socket.send(json.dumps(watch))
    await wait_until(is_watching_bronte)
    await publisher.publish_report("r1", beachId="bondi-beach")
    await publisher.publish_report("r2", beachId="bronte-beach")
    await flush_events()

    assert await device.receive_events() == ["beachChanged bronte-beach"]


async def test_heartbeat_repeats(connect_device, monkeypatch):
    monkeypatch.setattr(socket_session, "HEARTBEAT_INTERVAL_S", 0.01)
    device = await connect_device()

    heartbeats = [await device.receive_type("heartbeat") for _ in range(2)]

    assert heartbeats == [{"type": "heartbeat"}] * 2


@pytest.mark.parametrize(
    "frame",
    [
        "not JSON",
        b'{"type": "hello", "pushId": null, "beachIds": []}',
        '{"type": "watch", "beachIds": []}',
        '{"type": "hello", "pushId": "short", "beachIds": []}',
        json.dumps(
            {"type": "hello", "pushId": None, "beachIds": ["a"] * (MAX_WATCHED_BEACH_COUNT + 1)}
        ),
    ],
    ids=["text", "binary", "watch", "short push ID", "too many beaches"],
)
async def test_invalid_first_message_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send(frame)

    assert await get_close_code(socket) == 1008


async def test_socket_without_hello_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(socket_session, "HELLO_TIMEOUT_S", 0.01)

    assert await get_close_code(await open_socket()) == 1008


async def test_messages_over_the_rate_limit_close_the_socket(connect_device):
    device = await connect_device()

    for _ in range(socket_session.MAX_WINDOW_MESSAGE_COUNT):
        await device.socket.send('{"type": "watch", "beachIds": []}')

    assert await get_close_code(device.socket) == 1008


async def test_queue_overflow_closes_the_socket(app, connect_device):
    device = await connect_device()
    [connection] = app.state.connection_registry.connections

    for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
        connection.queue_frame("{}")

    assert await get_close_code(device.socket) == 1013


async def test_closed_socket_leaves_the_registry_empty(app, connect_device):
    device = await connect_device("bondi-beach")
    registry = app.state.connection_registry

    async def has_no_connection():
        return not registry.connections

    await device.socket.close()
    await wait_until(has_no_connection)

    assert (registry.by_device_key.list_keys(), registry.by_beach_id.list_keys()) == ([], [])


def test_openapi_document_describes_every_server_message():
    schemas = build_openapi_document()["components"]["schemas"]

    message_types = set(schemas["ServerMessage"]["discriminator"]["mapping"])

    assert message_types == {"alert", "alertWithdrawn", "beachChanged", "catchUp", "heartbeat"}


async def test_send_on_a_socket_that_the_server_closed_ends_the_session(app):
    events = asyncio.Queue()
    events.put_nowait({"type": "websocket.connect"})
    hello = '{"type": "hello", "pushId": null, "beachIds": []}'
    events.put_nowait({"type": "websocket.receive", "text": hello})

    async def refuse_frames(message):
        if message["type"] == "websocket.send":
            raise RuntimeError  # As Uvicorn does after an oversized message.

    scope = {"type": "websocket", "path": "/events", "headers": [], "query_string": b""}
    await app(scope, events.get, refuse_frames)

    assert app.state.connection_registry.connections == set()
