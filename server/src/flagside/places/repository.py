"""Reads places."""

from http import HTTPStatus

from sqlalchemy import Select, Text, bindparam, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.models import Beach
from flagside.errors import DomainError
from flagside.places import schemas
from flagside.places.models import Place
from flagside.schemas import Schema
from flagside.sql import build_distance, build_json_array, build_json_object, build_radius_filter

PLACE_RADIUS_KM = 25

PLACE_JSON = build_json_object(
    id=Place.id, name=Place.name, kind=Place.kind, state=Place.state, lat=Place.lat, lng=Place.lng
)


class PlaceNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "place_not_found"

    def __init__(self, place_id: str) -> None:
        super().__init__(f"No place has placeId={place_id!r}")


class PlaceWithBeachIds(Schema):
    place: schemas.Place
    beach_ids: list[str]


def select_place_document() -> Select[str]:
    distance = build_distance(Beach.location, Place.location)
    beach_ids = (
        select(build_json_array(Beach.id, distance, Beach.id))
        .where(build_radius_filter(Beach.location, Place.location, PLACE_RADIUS_KM))
        .correlate(Place)
    )
    document = build_json_object(place=PLACE_JSON, beachIds=beach_ids.scalar_subquery())
    return select(cast(document, Text)).where(Place.id == bindparam("place_id"))


PLACE_STATEMENT = select_place_document()


async def get_place_with_beach_ids(connection: AsyncConnection, place_id: str) -> PlaceWithBeachIds:
    """Get a place and the ids of the beaches within 25 km of it, nearest first."""
    document = await connection.scalar(PLACE_STATEMENT, {"place_id": place_id})
    if document is None:
        raise PlaceNotFoundError(place_id)
    return PlaceWithBeachIds.model_validate_json(document)
