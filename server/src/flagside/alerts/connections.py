"""The sockets that one API worker holds, indexed by device and by watched beach."""

import asyncio
from collections.abc import Collection, Hashable, Iterable
from typing import Generic, TypeVar

from flagside.alerts.recent_changes import RecentChanges
from flagside.alerts.schemas import BeachChangedMessage

MAX_QUEUED_FRAME_COUNT = 1000

KeyT = TypeVar("KeyT", bound=Hashable)


class QueueOverflowError(Exception):
    """The client reads more slowly than its frames are queued."""


class Connection:
    """One socket's subscription and outbound queue.

    Queueing never waits, so a slow client cannot delay the others.
    """

    def __init__(self) -> None:
        self.device_key: bytes | None = None
        self.watched_beach_ids: frozenset[str] = frozenset()
        self._sent_alert_keys: set[str] = set()
        self._frames: list[str] = []
        self._has_frames = asyncio.Event()
        self._has_overflowed = False

    def queue_frame(self, frame: str) -> None:
        if len(self._frames) >= MAX_QUEUED_FRAME_COUNT:
            self._has_overflowed = True
            return
        self._frames.append(frame)
        self._has_frames.set()

    def queue_alert(self, alert_key: str, frame: str) -> None:
        """Queue `frame` unless this socket was already sent `alert_key`."""
        if alert_key not in self._sent_alert_keys:
            self._sent_alert_keys.add(alert_key)
            self.queue_frame(frame)

    async def dequeue_frames(self) -> list[str]:
        """Wait for at least one frame, and return all that are queued."""
        await self._has_frames.wait()
        if self._has_overflowed:
            raise QueueOverflowError
        self._has_frames.clear()
        frames, self._frames = self._frames, []
        return frames


class ConnectionIndex(Generic[KeyT]):
    """A multimap that holds no key without a connection."""

    def __init__(self) -> None:
        self._connections_by_key: dict[KeyT, set[Connection]] = {}

    def add(self, key: KeyT, connection: Connection) -> None:
        self._connections_by_key.setdefault(key, set()).add(connection)

    def remove(self, key: KeyT, connection: Connection) -> None:
        connections = self._connections_by_key[key]
        connections.remove(connection)
        if not connections:
            del self._connections_by_key[key]

    def list_keys(self) -> list[KeyT]:
        return list(self._connections_by_key)

    def get_connections(self, key: KeyT) -> Collection[Connection]:
        return self._connections_by_key.get(key, ())


class ConnectionRegistry:
    def __init__(self) -> None:
        self.connections: set[Connection] = set()
        self.by_device_key = ConnectionIndex[bytes]()
        self.by_beach_id = ConnectionIndex[str]()
        self._recent_changes = RecentChanges()

    def add_connection(self) -> Connection:
        connection = Connection()
        self.connections.add(connection)
        return connection

    def remove_connection(self, connection: Connection) -> None:
        self.set_device_key(connection, None)
        self.set_watched_beach_ids(connection, ())
        self.connections.remove(connection)

    def set_device_key(self, connection: Connection, device_key: bytes | None) -> None:
        if connection.device_key is not None:
            self.by_device_key.remove(connection.device_key, connection)
        if device_key is not None:
            self.by_device_key.add(device_key, connection)
        connection.device_key = device_key

    def set_watched_beach_ids(self, connection: Connection, beach_ids: Iterable[str]) -> None:
        watched_beach_ids = frozenset(beach_ids)
        for beach_id in connection.watched_beach_ids - watched_beach_ids:
            self.by_beach_id.remove(beach_id, connection)
        for beach_id in watched_beach_ids - connection.watched_beach_ids:
            self.by_beach_id.add(beach_id, connection)
            if beach_id in self._recent_changes:
                connection.queue_frame(BeachChangedMessage(beach_id=beach_id).model_dump_json())
        connection.watched_beach_ids = watched_beach_ids

    def notify_watchers(self, beach_id: str) -> None:
        """Queue `beachChanged` for the current watchers, and remember it for the next ones."""
        self._recent_changes.add(beach_id)
        frame = BeachChangedMessage(beach_id=beach_id).model_dump_json()
        for connection in self.by_beach_id.get_connections(beach_id):
            connection.queue_frame(frame)
