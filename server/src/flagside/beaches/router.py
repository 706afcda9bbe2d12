from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query

from flagside.beaches import repository
from flagside.beaches.parameters import BeachIdPath
from flagside.beaches.schemas import BeachDetailResponse, BeachesById, BeachListItem, NearbyBeaches
from flagside.dependencies import CurrentTimeDep, DatabaseDep
from flagside.schemas import BoundedDate, Identifier, Latitude, Longitude
from flagside.timezones import Timezones, build_timezones

MAX_ID_COUNT = 200

router = APIRouter(tags=["beaches"])


def build_beach_timezones(now: datetime, *beaches: BeachListItem | None) -> Timezones:
    return build_timezones((beach.timezone for beach in beaches if beach is not None), now)


@router.get("/beaches/nearby")
async def list_nearby_beaches(
    database: DatabaseDep,
    now: CurrentTimeDep,
    lat: Latitude,
    lng: Longitude,
    patrolled_only: Annotated[bool, Query(alias="patrolledOnly")] = False,
) -> NearbyBeaches:
    """List up to 20 beaches within 100 km, nearest first.

    `patrolledOnly` keeps the open beaches that are patrolled now or later in their local day.
    """
    async with database.connect() as connection:
        response = await repository.list_nearby(connection, lat, lng, patrolled_only, now)
    response.timezones = build_beach_timezones(
        now, *response.beaches, response.nearest_patrolled_beach
    )
    return response


@router.get("/beaches")
async def list_beaches_by_id(
    database: DatabaseDep,
    now: CurrentTimeDep,
    ids: Annotated[list[Identifier], Query(min_length=1, max_length=MAX_ID_COUNT)],
) -> BeachesById:
    """List the beaches with these ids, by name. An unknown id is left out."""
    async with database.connect() as connection:
        response = await repository.list_by_id(connection, ids, now)
    response.timezones = build_beach_timezones(now, *response.beaches)
    return response


@router.get("/beaches/{beachId}")
async def get_beach(
    database: DatabaseDep,
    now: CurrentTimeDep,
    beach_id: BeachIdPath,
    date: BoundedDate | None = None,
) -> BeachDetailResponse:
    """Get a beach's profile, patrols and reports. `date` adds that local date's sessions."""
    async with database.connect() as connection:
        response = await repository.get_detail(connection, beach_id, date, now)
    response.timezones = build_beach_timezones(
        now, response.beach, response.nearest_patrolled_beach
    )
    return response
