from typing import Annotated

from fastapi import APIRouter, Query

from flagside.beaches.parameters import BeachIdPath
from flagside.beaches.schemas import BeachDetailResponse, BeachesById, NearbyBeaches
from flagside.beaches.service import BeachServiceDep
from flagside.schemas import BoundedDate, Identifier, Latitude, Longitude

MAX_ID_COUNT = 200

router = APIRouter(tags=["beaches"])


@router.get("/beaches/nearby")
async def list_nearby_beaches(
    service: BeachServiceDep,
    lat: Latitude,
    lng: Longitude,
    patrolled_only: Annotated[bool, Query(alias="patrolledOnly")] = False,
) -> NearbyBeaches:
    """List up to 20 beaches within 100 km, nearest first.

    `patrolledOnly` keeps the open beaches that are patrolled now or later in their local day.
    """
    return await service.list_nearby(lat, lng, patrolled_only)


@router.get("/beaches")
async def list_beaches_by_id(
    service: BeachServiceDep,
    ids: Annotated[list[Identifier], Query(min_length=1, max_length=MAX_ID_COUNT)],
) -> BeachesById:
    """List the beaches with these ids, by name. An unknown id is left out."""
    return await service.list_by_id(ids)


@router.get("/beaches/{beachId}")
async def get_beach(
    service: BeachServiceDep, beach_id: BeachIdPath, date: BoundedDate | None = None
) -> BeachDetailResponse:
    """Get a beach's profile, patrols and reports. `date` adds that local date's sessions."""
    return await service.get_detail(beach_id, date)
