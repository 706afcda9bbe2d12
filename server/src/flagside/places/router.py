from typing import Annotated

from fastapi import APIRouter, Path

from flagside.dependencies import CurrentTimeDep, DatabaseDep
from flagside.places.repository import get_place_with_beach_ids
from flagside.schemas import Identifier
from flagside.search.beach_list import list_beaches
from flagside.search.patrol_filter import PatrolFilterDep
from flagside.search.schemas import PlaceBeaches

BEACH_LIMIT = 200

router = APIRouter(tags=["places"])


@router.get("/places/{placeId}/beaches")
async def list_place_beaches(
    database: DatabaseDep,
    now: CurrentTimeDep,
    place_id: Annotated[Identifier, Path(alias="placeId")],
    patrol_filter: PatrolFilterDep,
) -> PlaceBeaches:
    """List up to 200 beaches within 25 km of a place's centre, nearest first."""
    async with database.connect() as connection:
        found = await get_place_with_beach_ids(connection, place_id)
        beaches = await list_beaches(connection, found.beach_ids, patrol_filter, BEACH_LIMIT, now)
    return PlaceBeaches(place=found.place, **dict(beaches))
