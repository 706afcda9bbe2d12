from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from flagside.beaches.models import Beach
from flagside.dependencies import DatabaseDep
from flagside.schemas import Schema

router = APIRouter(tags=["health"])

READINESS_STATEMENT = select(Beach.id).limit(1)


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(database: DatabaseDep) -> Health:
    """Answer 200 when beaches can be read. Reads do not need Redis, so it is not checked."""
    async with database.connect() as connection:
        await connection.execute(READINESS_STATEMENT)
    return Health()
