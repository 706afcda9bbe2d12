"""The one exit for events. A sender for APNs or FCM would implement `PushSender`."""

from typing import Protocol

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from flagside.alerts.schemas import Event
from flagside.settings import Settings

REDIS_TIMEOUT_S = 1


class PushSender(Protocol):
    async def send_event(self, event: Event) -> None:
        """Send `event` to its beach's audience, or raise. An event can be sent more than once."""


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


def create_redis_client(settings: Settings) -> Redis:
    """Create a client that fails quickly and leaves retries to its caller."""
    return Redis.from_url(
        settings.redis_url.get_secret_value(),
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        retry=Retry(NoBackoff(), retries=0),
    )


class RedisPushSender:
    """Publishes one message an event. Each API worker finds its own recipients."""

    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel

    async def send_event(self, event: Event) -> None:
        await self._redis.publish(self._channel, event.model_dump_json())
