"""SQL expressions that repositories share.

Read statements are built once, at import, with bind parameters, and return one JSON document.
Building a statement or ORM objects on each request costs more than running the query.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Integer,
    SQLColumnExpression,
    bindparam,
    false,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

Expression = SQLColumnExpression[Any]

NOW = bindparam("now", type_=DateTime(timezone=True))
ORIGIN = func.geography(
    func.ST_MakePoint(bindparam("lng", type_=Double), bindparam("lat", type_=Double))
)


def build_constant(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL. Unlike a bind parameter, it informs a cached query plan."""
    return literal_column(f"{value:d}", Integer)


def build_hours_interval(hour_count: int) -> ColumnElement[Any]:
    return literal_column(f"interval '{hour_count:d} hours'")


def build_json_object(**fields: Expression) -> ColumnElement[Any]:
    arguments = (
        argument
        for name, value in fields.items()
        for argument in (literal_column(f"'{name}'"), value)
    )
    return func.json_build_object(*arguments)


def build_json_array(element: Expression, *order_by: Expression) -> ColumnElement[Any]:
    """Aggregate `element` over the selected rows. No rows give `[]`."""
    aggregate = func.json_agg(aggregate_order_by(element, *order_by))
    return func.coalesce(aggregate, literal_column("'[]'::json"))


def build_distance(location: Expression, origin: Expression) -> ColumnElement[float]:
    """Great-circle distance in metres. Ordering by it uses the spatial index."""
    return location.op("<->", return_type=Double[float]())(origin)


def build_radius_filter(
    location: Expression, origin: Expression, radius_km: int
) -> ColumnElement[bool]:
    # use_spheroid is false, to agree with build_distance.
    return func.ST_DWithin(location, origin, build_constant(radius_km * 1000), false())
