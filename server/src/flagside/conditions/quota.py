"""The daily call budget and the provider's rate limits, which every process shares."""

import math
from datetime import UTC, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.conditions.endpoints import Endpoint
from flagside.conditions.models import ForecastCallCount, ForecastEndpointPause

# The share of the daily budget that is available at the start of the UTC day.
INITIAL_BUDGET_SHARE = 0.5


class CallRefusedError(Exception):
    """The endpoint is paused, or the day's calls have reached their limit."""


def compute_call_limit(daily_call_budget: int, now: datetime) -> int:
    """Return how many calls the UTC day may have made by `now`.

    The limit rises evenly to `daily_call_budget`, so a burst cannot stop calls for the whole day.
    """
    elapsed_share = (now - datetime.combine(now.date(), time.min, UTC)) / timedelta(days=1)
    share = INITIAL_BUDGET_SHARE + (1 - INITIAL_BUDGET_SHARE) * elapsed_share
    return math.ceil(daily_call_budget * share)


async def reserve_call(
    connection: AsyncConnection, endpoint: Endpoint, daily_call_budget: int, now: datetime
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
    call_limit = compute_call_limit(daily_call_budget, now)
    if result.scalar_one() > call_limit:
        raise CallRefusedError(f"call_limit={call_limit} is reached")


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
