"""SQL expressions on patrol sessions. They correlate with `Beach` in the enclosing statement."""

from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, and_, cast, exists, func, select

from flagside.beaches.models import Beach
from flagside.patrols.models import MAX_SESSION_HOURS, PatrolSession
from flagside.sql import (
    NOW,
    Expression,
    build_constant,
    build_hours_interval,
    build_json_array,
    build_json_object,
)

IS_BEACH_SESSION = PatrolSession.beach_id == Beach.id
LOCAL_TODAY = cast(func.timezone(Beach.timezone, NOW), Date)

SESSION_JSON = build_json_object(
    beachId=PatrolSession.beach_id,
    provider=PatrolSession.provider,
    start=PatrolSession.starts_at,
    end=PatrolSession.ends_at,
    timezone=Beach.timezone,
)
NEXT_SESSION_JSON = (
    select(SESSION_JSON)
    .where(IS_BEACH_SESSION, PatrolSession.starts_at > NOW)
    .order_by(PatrolSession.starts_at, PatrolSession.provider)
    .limit(build_constant(1))
    .correlate(Beach)
    .scalar_subquery()
)


def build_local_instant(local_time: Expression) -> ColumnElement[Any]:
    """Convert a timestamp, or a date's midnight, in the beach's timezone to an instant."""
    return func.timezone(Beach.timezone, cast(local_time, DateTime), type_=DateTime(timezone=True))


def build_unended_filter(instant: Expression) -> ColumnElement[bool]:
    # The second condition follows from the first, and gives the index scan its lower bound.
    return and_(
        PatrolSession.ends_at > instant,
        PatrolSession.starts_at > instant - build_hours_interval(MAX_SESSION_HOURS),
    )


def build_instant_filter(instant: Expression) -> ColumnElement[bool]:
    """Match the sessions that contain `instant`."""
    return and_(build_unended_filter(instant), PatrolSession.starts_at <= instant)


def build_overlap_filter(start: Expression, end: Expression) -> ColumnElement[bool]:
    """Match the sessions that overlap the range from `start` to `end`, exclusive."""
    return and_(build_unended_filter(start), PatrolSession.starts_at < end)


def build_local_days_filter(first_date: Expression, day_count: int = 1) -> ColumnElement[bool]:
    """Match the sessions on `day_count` beach-local dates from `first_date`."""
    end_date = first_date + build_constant(day_count)
    return build_overlap_filter(build_local_instant(first_date), build_local_instant(end_date))


def build_session_exists(session_filter: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the beaches that have a session matching `session_filter`."""
    # The first condition lets the planner use ix_beaches_rostered_location.
    return and_(
        Beach.roster_end_date.is_not(None),
        exists().where(IS_BEACH_SESSION, session_filter).correlate_except(PatrolSession),
    )


def build_sessions_json(session_filter: ColumnElement[bool]) -> ColumnElement[Any]:
    return (
        select(build_json_array(SESSION_JSON, PatrolSession.starts_at, PatrolSession.provider))
        .where(IS_BEACH_SESSION, session_filter)
        .correlate_except(PatrolSession)
        .scalar_subquery()
    )
