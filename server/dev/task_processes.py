"""Runs `flagside` commands on the database and Redis keys of a test or a benchmark."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from redis import Redis

from dev.databases import get_redis_url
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


def delete_redis_keys(prefix: str) -> None:
    """Delete the task queue and the other keys under `prefix`."""
    with Redis.from_url(get_redis_url()) as redis:
        for key in redis.scan_iter(f"{prefix}*", count=1000):
            redis.delete(key)
