"""The push ID, which is a device's only credential."""

import hashlib
from typing import Annotated

from pydantic import Field

PushId = Annotated[
    str,
    Field(
        min_length=32,
        max_length=128,
        pattern=r"^[A-Za-z0-9_-]+$",
        description="The device's secret, with at least 128 random bits.",
    ),
]


def derive_device_key(push_id: str) -> bytes:
    """Return the digest that stands for `push_id` in memory and in the database."""
    return hashlib.sha256(push_id.encode()).digest()
