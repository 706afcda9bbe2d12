"""The `/events` protocol for one socket."""

import asyncio
import time
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from flagside.alerts.connections import Connection, ConnectionRegistry, QueueOverflowError
from flagside.alerts.push_ids import derive_device_key
from flagside.alerts.schemas import ClientMessage, HeartbeatMessage, HelloMessage, WatchMessage
from flagside.alerts.subscriber import CATCH_UP_FRAME

HELLO_TIMEOUT_S = 10.0
HEARTBEAT_INTERVAL_S = 30.0
RATE_WINDOW_S = 10
MAX_WINDOW_MESSAGE_COUNT = 120
HEARTBEAT_FRAME = HeartbeatMessage().model_dump_json()


class ProtocolError(Exception):
    """The client broke the protocol. The message is the close reason, and repeats no input."""


class SocketSession:
    def __init__(self, websocket: WebSocket, registry: ConnectionRegistry) -> None:
        self._websocket = websocket
        self._registry = registry
        self._window_end = 0.0
        self._window_message_count = 0

    async def run_until_closed(self) -> None:
        await self._websocket.accept()
        try:
            await self._exchange_messages(await self._receive_hello())
        except* WebSocketDisconnect:
            pass
        except* ProtocolError as group:
            await self._close_socket(status.WS_1008_POLICY_VIOLATION, str(group.exceptions[0]))
        except* QueueOverflowError:
            await self._close_socket(status.WS_1013_TRY_AGAIN_LATER, "Too many unread messages")

    async def _close_socket(self, code: int, reason: str) -> None:
        # Starlette raises RuntimeError once a send has found the socket closed.
        with suppress(WebSocketDisconnect, RuntimeError):
            await self._websocket.close(code, reason)

    async def _receive_hello(self) -> HelloMessage:
        try:
            async with asyncio.timeout(HELLO_TIMEOUT_S):
                message = await self._receive_message()
        except TimeoutError:
            raise ProtocolError(f"No hello within {HELLO_TIMEOUT_S:g} s") from None
        if not isinstance(message, HelloMessage):
            raise ProtocolError("The first message must be hello")
        return message

    async def _exchange_messages(self, hello: HelloMessage) -> None:
        connection = self._registry.add_connection()
        try:
            self._apply_message(connection, hello)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_frames(connection))
                tasks.create_task(self._queue_heartbeats(connection))
                while True:
                    self._apply_message(connection, await self._receive_message())
        finally:
            self._registry.remove_connection(connection)

    def _apply_message(self, connection: Connection, message: HelloMessage | WatchMessage) -> None:
        if isinstance(message, HelloMessage):
            device_key = None if message.push_id is None else derive_device_key(message.push_id)
            self._registry.set_device_key(connection, device_key)
            # The client reads /alerts after it is registered, so no alert falls between the two.
            connection.queue_frame(CATCH_UP_FRAME)
        self._registry.set_watched_beach_ids(connection, message.beach_ids)

    async def _receive_message(self) -> HelloMessage | WatchMessage:
        event = await self._websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        self._count_message()
        try:
            return ClientMessage.model_validate_json(event.get("text") or "").root
        except ValidationError:
            raise ProtocolError("A frame must be JSON text that matches ClientMessage") from None

    def _count_message(self) -> None:
        now = time.monotonic()
        if now >= self._window_end:
            self._window_end = now + RATE_WINDOW_S
            self._window_message_count = 0
        self._window_message_count += 1
        if self._window_message_count > MAX_WINDOW_MESSAGE_COUNT:
            raise ProtocolError(f"Over {MAX_WINDOW_MESSAGE_COUNT} messages in {RATE_WINDOW_S} s")

    async def _send_frames(self, connection: Connection) -> None:
        while True:
            for frame in await connection.dequeue_frames():
                try:
                    await self._websocket.send_text(frame)
                except RuntimeError as error:
                    # Uvicorn has closed the socket, as after an oversized message.
                    raise WebSocketDisconnect from error

    async def _queue_heartbeats(self, connection: Connection) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_S)
            connection.queue_frame(HEARTBEAT_FRAME)
