"""SQL expressions on beaches, and the JSON projections of the beach schemas."""

from typing import Any

from sqlalchemy import ColumnElement, Date, bindparam, case, func, or_, select

from flagside.beaches.models import Beach, BeachAlias
from flagside.hazards.expressions import ACTIVE_REPORTS_JSON, IS_BEACH_CLOSED, LATEST_CLOSURE_END
from flagside.patrols.expressions import (
    LOCAL_TODAY,
    NEXT_SESSION_JSON,
    build_local_days_filter,
    build_overlap_filter,
    build_sessions_json,
)
from flagside.patrols.roster_coverage import ROSTER_END_DATE
from flagside.sql import NOW, Expression, build_hours_interval, build_json_object

LIST_SESSION_HOURS = 48
# One more than the screen shows, so that a copy cached for 24 hours still has seven.
DETAIL_DAY_COUNT = 8

IS_LISTED_SESSION = build_overlap_filter(NOW, NOW + build_hours_interval(LIST_SESSION_HOURS))


def build_current_id(beach_id: Expression) -> ColumnElement[str]:
    """Resolve `beach_id`, which may be an alias, to the value to compare with `Beach.id`."""
    alias_target = (
        select(BeachAlias.beach_id)
        .where(BeachAlias.alias_id == beach_id)
        .correlate_except(BeachAlias)
    )
    return func.coalesce(alias_target.scalar_subquery(), beach_id)


def build_summary_json(**extra_fields: Expression) -> ColumnElement[Any]:
    """Project the enclosing statement's `Beach` row to a `BeachSummary`."""
    return build_json_object(
        id=Beach.id,
        name=Beach.name,
        area=Beach.area,
        state=Beach.state,
        lat=Beach.lat,
        lng=Beach.lng,
        timezone=Beach.timezone,
        hazardRating=Beach.hazard_rating,
        rosterEndDate=ROSTER_END_DATE,
        patrolSource=Beach.patrol_source,
        **extra_fields,
    )


def build_list_item_json(
    session_filter: ColumnElement[bool] = IS_LISTED_SESSION, **extra_fields: Expression
) -> ColumnElement[Any]:
    """Project the enclosing statement's `Beach` row to a `BeachListItem`."""
    return build_summary_json(
        patrolSessions=build_sessions_json(session_filter),
        nextPatrolSession=NEXT_SESSION_JSON,
        activeReports=ACTIVE_REPORTS_JSON,
        **extra_fields,
    )


LIST_ITEM_JSON = build_list_item_json()
DETAIL_JSON = build_list_item_json(
    or_(
        build_local_days_filter(LOCAL_TODAY, DETAIL_DAY_COUNT),
        build_local_days_filter(bindparam("date", type_=Date)),
    ),
    hazardRatingSource=Beach.hazard_rating_source,
    summary=Beach.summary,
    summarySwimming=Beach.summary_swimming,
    summarySurfing=Beach.summary_surfing,
    summaryFishing=Beach.summary_fishing,
    summarySource=Beach.summary_source,
    summaryReviewedOn=Beach.summary_reviewed_on,
    standingHazards=Beach.standing_hazards,
    facilities=Beach.facilities,
    imageUrl=Beach.image_url,
    facingDeg=Beach.facing_deg,
    isSheltered=Beach.is_sheltered,
    reopenedAt=case((~IS_BEACH_CLOSED, LATEST_CLOSURE_END)),
    updatedAt=Beach.updated_at,
)
