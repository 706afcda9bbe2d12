"""Limits the requests and socket handshakes of each client address in each minute."""

import logging
from collections import Counter
from http import HTTPStatus

from limits import RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import ConnectionPool
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from flagside.clock import Clock
from flagside.errors import build_error_response
from flagside.settings import Settings

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
WINDOW_S = 60
REDIS_TIMEOUT_S = 0.1
TRY_AGAIN_LATER_CLOSE_CODE = 1013


class RateLimiter:
    """Counts in this process, and adds each `BATCH_SIZE` requests to the total in Redis.

    Most requests therefore never wait for Redis, and an address can exceed the limit by one batch
    for each API worker. While Redis is down, requests are allowed.
    """

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._clock = clock
        self._limit = RateLimitItemPerMinute(settings.rate_limit_per_minute)
        self._pool = ConnectionPool.from_url(
            settings.redis_url.get_secret_value(),
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            wrap_exceptions=True,
            key_prefix=f"{settings.redis_key_prefix}rate-limit",
            connection_pool=self._pool,  # type: ignore[arg-type]
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._window_index = 0
        self._request_counts: Counter[str] = Counter()
        self._refused_addresses: set[str] = set()

    async def admit_request(self, address: str) -> bool:
        self._update_window()
        if address in self._refused_addresses:
            return False
        self._request_counts[address] += 1
        if self._request_counts[address] % BATCH_SIZE == 0:
            await self._record_batch(address)
        return address not in self._refused_addresses

    async def close(self) -> None:
        await self._pool.aclose()

    def _update_window(self) -> None:
        window_index = int(self._clock.now().timestamp() // WINDOW_S)
        if window_index != self._window_index:
            self._window_index = window_index
            self._request_counts.clear()
            self._refused_addresses.clear()

    async def _record_batch(self, address: str) -> None:
        window_index = self._window_index
        try:
            is_within_limit = await self._shared_limiter.hit(
                self._limit, address, str(window_index), cost=BATCH_SIZE
            )
        except StorageError:
            logger.warning("Redis is unavailable, so the rate limit is not applied")
            return
        if not is_within_limit and window_index == self._window_index:
            self._refused_addresses.add(address)


class RateLimitMiddleware:
    def __init__(self, app: ASGIApp, limiter: RateLimiter) -> None:
        self.app = app
        self.limiter = limiter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        if client is None or await self.limiter.admit_request(client[0]):
            await self.app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose(TRY_AGAIN_LATER_CLOSE_CODE)(scope, receive, send)
        else:
            response = build_error_response(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limit_exceeded",
                "This address has sent too many requests in this minute.",
                headers={"Retry-After": str(WINDOW_S)},
            )
            await response(scope, receive, send)
