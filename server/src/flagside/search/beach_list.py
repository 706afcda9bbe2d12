"""Turns ordered beach ids into list items, through the future patrol filter."""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    Text,
    Time,
    any_,
    bindparam,
    cast,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.expressions import IS_LISTED_SESSION, LIST_ITEM_JSON, build_list_item_json
from flagside.beaches.models import Beach
from flagside.patrols.expressions import (
    build_instant_filter,
    build_local_days_filter,
    build_local_instant,
    build_session_exists,
)
from flagside.search.patrol_filter import PatrolFilter
from flagside.search.schemas import BeachResults
from flagside.sql import Expression, build_json_array, build_json_object
from flagside.timezones import build_timezones

DATE = bindparam("date", type_=Date)
IS_SESSION_ON_DATE = build_local_days_filter(DATE)
IS_SESSION_AT_TIME = build_instant_filter(build_local_instant(DATE + bindparam("time", type_=Time)))
IS_ROSTER_UNPUBLISHED = or_(
    Beach.roster_end_date.is_(None),
    Beach.roster_end_date < DATE,
    any_(Beach.roster_gap_dates) == DATE,
)
DATED_ITEM_JSON = build_list_item_json(or_(IS_LISTED_SESSION, IS_SESSION_ON_DATE))


def select_results_document(
    item_json: Expression, is_kept: ColumnElement[bool], is_unpublished: ColumnElement[bool]
) -> Select[str]:
    given = (
        func.unnest(bindparam("ids", type_=ARRAY(Text)))
        .table_valued("id", with_ordinality="rank")
        .render_derived()
    )
    candidates = (
        select(
            Beach.id, given.c.rank, is_kept.label("is_kept"), is_unpublished.label("is_unpublished")
        )
        .join_from(given, Beach, Beach.id == given.c.id)
        .cte("candidate")
    )
    page = (
        select(candidates.c.id, candidates.c.rank)
        .where(candidates.c.is_kept)
        .order_by(candidates.c.rank)
        .limit(bindparam("limit"))
        .subquery()
    )
    items = select(build_json_array(item_json, page.c.rank)).join_from(
        page, Beach, Beach.id == page.c.id
    )
    document = build_json_object(
        beaches=items.scalar_subquery(),
        totalCount=func.count().filter(candidates.c.is_kept),
        unpublishedCount=func.count().filter(candidates.c.is_unpublished),
    )
    return select(cast(document, Text)).select_from(candidates)


UNFILTERED_STATEMENT = select_results_document(LIST_ITEM_JSON, true(), false())
DATE_STATEMENT = select_results_document(
    DATED_ITEM_JSON, build_session_exists(IS_SESSION_ON_DATE), IS_ROSTER_UNPUBLISHED
)
TIME_STATEMENT = select_results_document(
    DATED_ITEM_JSON, build_session_exists(IS_SESSION_AT_TIME), IS_ROSTER_UNPUBLISHED
)


async def list_beaches(
    connection: AsyncConnection,
    ids: list[str],
    patrol_filter: PatrolFilter | None,
    limit: int,
    now: datetime,
) -> BeachResults:
    """List the first `limit` of `ids` that pass `patrol_filter`, in one statement."""
    parameters = {"ids": ids, "limit": limit, "now": now}
    statement = UNFILTERED_STATEMENT
    if patrol_filter is not None:
        parameters |= {"date": patrol_filter.date, "time": patrol_filter.time}
        statement = DATE_STATEMENT if patrol_filter.time is None else TIME_STATEMENT
    result = await connection.execute(statement, parameters)
    results = BeachResults.model_validate_json(result.scalar_one())
    results.timezones = build_timezones((beach.timezone for beach in results.beaches), now)
    return results
