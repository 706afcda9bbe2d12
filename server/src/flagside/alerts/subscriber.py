"""Receives events from Redis and queues them on this API worker's sockets."""

import asyncio
import logging

from redis.asyncio.client import PubSub

from flagside.alerts.connections import Connection, ConnectionRegistry
from flagside.alerts.follows import filter_followers, list_equivalent_ids
from flagside.alerts.push_sender import create_redis_client, get_event_channel
from flagside.alerts.schemas import (
    AlertMessage,
    AlertWithdrawnMessage,
    BeachChangedMessage,
    CatchUpMessage,
    ServerMessage,
)
from flagside.database import Database
from flagside.settings import Settings

logger = logging.getLogger(__name__)

CATCH_UP_FRAME = CatchUpMessage().model_dump_json()
PING_INTERVAL_S = 5.0
RESUBSCRIBE_DELAY_S = 1.0


class EventSubscriber:
    def __init__(self, settings: Settings, database: Database, registry: ConnectionRegistry):
        self._settings = settings
        self._database = database
        self._registry = registry

    async def run_forever(self) -> None:
        while True:
            try:
                async with create_redis_client(self._settings) as redis, redis.pubsub() as pubsub:
                    await pubsub.subscribe(get_event_channel(self._settings))
                    await self._consume_messages(pubsub)
            except Exception as error:
                # Any failure can lose an event. The next subscription makes clients catch up.
                logger.warning("The event subscription failed with %s", type(error).__name__)
            await asyncio.sleep(RESUBSCRIBE_DELAY_S)

    async def _consume_messages(self, pubsub: PubSub) -> None:
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                # A frozen server or a dropped route is as silent as an idle channel.
                await pubsub.ping()
                message = await pubsub.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                raise TimeoutError("Redis did not answer PING")
            if message["type"] == "subscribe":
                self._request_catch_up()
            elif message["type"] == "message":
                await self._dispatch_event(message["data"])

    def _request_catch_up(self) -> None:
        for connection in self._registry.connections:
            connection.queue_frame(CATCH_UP_FRAME)

    async def _dispatch_event(self, payload: bytes) -> None:
        event = ServerMessage.model_validate_json(payload).root
        frame = event.model_dump_json()
        if isinstance(event, AlertMessage):
            for connection in await self._list_follower_connections(event.alert.beach_id):
                connection.queue_alert(event.alert.key, frame)
        elif isinstance(event, AlertWithdrawnMessage):
            for connection in await self._list_follower_connections(event.beach_id):
                connection.queue_frame(frame)
        elif isinstance(event, BeachChangedMessage):
            await self._notify_watchers(event.beach_id)

    async def _list_follower_connections(self, beach_id: str) -> list[Connection]:
        index = self._registry.by_device_key
        async with self._database.connect() as database_connection:
            device_keys = await filter_followers(database_connection, beach_id, index.list_keys())
        return [connection for key in device_keys for connection in index.get_connections(key)]

    async def _notify_watchers(self, beach_id: str) -> None:
        async with self._database.connect() as database_connection:
            equivalent_ids = await list_equivalent_ids(database_connection, beach_id)
        for watched_id in equivalent_ids:
            self._registry.notify_watchers(watched_id)
