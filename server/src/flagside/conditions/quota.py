"""The daily call budget and the provider's rate limits, which every process shares."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.conditions.endpoints import Endpoint
from flagside.conditions.models import ForecastCallCount, ForecastEndpointPause


class CallRefusedError(Exception):
    """The endpoint is paused, or the day's calls have reached their limit."""


async def reserve_call(
    connection: AsyncConnection, endpoint: Endpoint, daily_call_limit: int, now: datetime
) -> None:
    """Count one call, or raise CallRefusedError, which must roll back the transaction."""
    resumes_at = await connection.scalar(
        select(ForecastEndpointPause.resumes_at).where(ForecastEndpointPause.endpoint == endpoint)
    )
    if resumes_at is not None and now < resumes_at:
        raise CallRefusedError(f"endpoint={endpoint} is paused until {resumes_at}")

    result = await connection.execute(
        insert(ForecastCallCount)
        .values(day=now.date(), call_count=1)
        .on_conflict_do_update(
            index_elements=[ForecastCallCount.day],
            set_={"call_count": ForecastCallCount.call_count + 1},
        )
        .returning(ForecastCallCount.call_count)
    )
    if result.scalar_one() > daily_call_limit:
        raise CallRefusedError(f"daily_call_limit={daily_call_limit} is reached")


async def pause_endpoint(
    connection: AsyncConnection, endpoint: Endpoint, resumes_at: datetime
) -> None:
    """Pause `endpoint` until `resumes_at`, unless it is already paused for longer."""
    await connection.execute(
        insert(ForecastEndpointPause)
        .values(endpoint=endpoint, resumes_at=resumes_at)
        .on_conflict_do_update(
            index_elements=[ForecastEndpointPause.endpoint],
            set_={"resumes_at": resumes_at},
            where=ForecastEndpointPause.resumes_at < resumes_at,
        )
    )
