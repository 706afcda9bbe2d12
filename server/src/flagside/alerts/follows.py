"""Which devices follow which beaches."""

from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import LargeBinary, Text, any_, bindparam, delete, func, insert, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.models import Follow
from flagside.beaches.expressions import build_current_id
from flagside.beaches.models import BeachAlias
from flagside.beaches.repository import resolve_beach_id
from flagside.errors import DomainError

MAX_FOLLOW_COUNT = 200

CURRENT_ID = build_current_id(bindparam("beach_id", type_=Text))
EQUIVALENT_IDS_STATEMENT = union_all(
    select(CURRENT_ID), select(BeachAlias.alias_id).where(BeachAlias.beach_id == CURRENT_ID)
)
FOLLOWERS_STATEMENT = (
    select(Follow.device_key)
    .distinct()
    .where(
        Follow.beach_id == any_(bindparam("beach_ids", type_=ARRAY(Text))),
        Follow.device_key == any_(bindparam("device_keys", type_=ARRAY(LargeBinary))),
    )
)


class FollowLimitError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "follow_limit_exceeded"

    def __init__(self) -> None:
        super().__init__(f"A device can follow at most {MAX_FOLLOW_COUNT} beaches")


async def list_equivalent_ids(connection: AsyncConnection, beach_id: str) -> Sequence[str]:
    """List the current id and every alias of the beach that `beach_id` names."""
    return (await connection.scalars(EQUIVALENT_IDS_STATEMENT, {"beach_id": beach_id})).all()


async def filter_followers(
    connection: AsyncConnection, beach_id: str, device_keys: list[bytes]
) -> Sequence[bytes]:
    """Return those of `device_keys` that follow the beach under any of its ids."""
    beach_ids = await list_equivalent_ids(connection, beach_id)
    parameters = {"beach_ids": beach_ids, "device_keys": device_keys}
    return (await connection.scalars(FOLLOWERS_STATEMENT, parameters)).all()


async def remove_follow(connection: AsyncConnection, device_key: bytes, beach_id: str) -> None:
    # The lock serialises a device's writes, so that concurrent follows cannot pass the limit.
    lock_id = int.from_bytes(device_key[:8], signed=True)
    await connection.execute(select(func.pg_advisory_xact_lock(lock_id)))
    beach_ids = await list_equivalent_ids(connection, beach_id)
    await connection.execute(
        delete(Follow).where(Follow.device_key == device_key, Follow.beach_id.in_(beach_ids))
    )


async def add_follow(connection: AsyncConnection, device_key: bytes, beach_id: str) -> None:
    """Store the follow under the beach's current id, replacing one under any of its ids."""
    current_id = await resolve_beach_id(connection, beach_id)
    await remove_follow(connection, device_key, current_id)
    other_follows = await connection.execute(
        select(func.count()).where(Follow.device_key == device_key)
    )
    if other_follows.scalar_one() >= MAX_FOLLOW_COUNT:
        raise FollowLimitError
    await connection.execute(insert(Follow).values(device_key=device_key, beach_id=current_id))
