"""The `date` and `time` query parameters of a future patrol search."""

import datetime as dt
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query

from flagside.dependencies import CurrentTimeDep
from flagside.errors import InvalidFieldError

MAX_DAYS_AHEAD = 180
# The device's timezone is unknown, so its today is any date between these two clocks.
EARLIEST_TIMEZONE = dt.timezone(dt.timedelta(hours=-12))
LATEST_TIMEZONE = dt.timezone(dt.timedelta(hours=14))
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


@dataclass(frozen=True)
class PatrolFilter:
    """A date and an optional time, both local to each beach."""

    date: dt.date
    time: dt.time | None


def require_searchable_date(date: dt.date, now: dt.datetime) -> None:
    first_date = now.astimezone(EARLIEST_TIMEZONE).date()
    last_date = now.astimezone(LATEST_TIMEZONE).date() + dt.timedelta(days=MAX_DAYS_AHEAD)
    if not first_date <= date <= last_date:
        raise InvalidFieldError(
            "date",
            f"date must be from today to {MAX_DAYS_AHEAD} days ahead"
            f" ({first_date} to {last_date}), not {date}",
        )


async def parse_patrol_filter(
    now: CurrentTimeDep,
    date: Annotated[
        dt.date | None,
        Query(description="Keeps the beaches patrolled on this local date, up to 180 days ahead."),
    ] = None,
    time: Annotated[
        str | None,
        Query(pattern=TIME_PATTERN, description="HH:MM, local to each beach. Requires `date`."),
    ] = None,
) -> PatrolFilter | None:
    if date is None:
        if time is not None:
            raise InvalidFieldError("date", "date is required when time is given")
        return None
    require_searchable_date(date, now)
    return PatrolFilter(date, None if time is None else dt.time.fromisoformat(time))


PatrolFilterDep = Annotated[PatrolFilter | None, Depends(parse_patrol_filter)]
