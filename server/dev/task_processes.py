"""Runs `flagside` commands on the database and Redis keys of a test or a benchmark."""

import asyncio
import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from redis import Redis
from redis.asyncio import Redis as AsyncRedis

from dev.databases import get_redis_url
from dev.processes import POLL_INTERVAL_S, START_TIMEOUT_S
from flagside.alerts.push_sender import get_event_channel
from flagside.settings import Settings

FLAGSIDE_COMMAND = Path(sys.executable).with_name("flagside")


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "REDIS_URL": settings.redis_url.get_secret_value(),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }


@contextmanager
def run_flagside(
    arguments: Sequence[str], environment: Mapping[str, str], log_file: IO[bytes] | None = None
) -> Iterator[None]:
    """Run `flagside ARGUMENTS` until the block ends, without waiting for it to be ready."""
    command = [str(FLAGSIDE_COMMAND), *arguments]
    with subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process:
        try:
            yield
        finally:
            process.kill()


async def wait_for_subscribers(settings: Settings, expected_count: int = 1) -> None:
    """Wait until `expected_count` API workers are subscribed to the events."""
    channel = get_event_channel(settings)
    async with AsyncRedis.from_url(get_redis_url()) as redis, asyncio.timeout(START_TIMEOUT_S):
        while await redis.pubsub_numsub(channel) != [(channel.encode(), expected_count)]:  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_S)


def delete_redis_keys(prefix: str) -> None:
    """Delete the task queue and the other keys under `prefix`."""
    with Redis.from_url(get_redis_url()) as redis:
        for key in redis.scan_iter(f"{prefix}*", count=1000):
            redis.delete(key)
