from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from flagside.dependencies import CurrentTimeDep, DatabaseDep
from flagside.errors import InvalidFieldError
from flagside.pins import repository
from flagside.pins.schemas import BeachPins
from flagside.pins.viewport import build_viewport
from flagside.schemas import Latitude
from flagside.timezones import build_timezones

# A map that has been panned around the world reports longitudes beyond 180.
UnwrappedLongitude = Annotated[float, Field(ge=-3600, le=3600, allow_inf_nan=False)]

router = APIRouter(tags=["pins"])


@router.get("/beaches/in-bounds")
async def list_beach_pins(
    database: DatabaseDep,
    now: CurrentTimeDep,
    south: Latitude,
    west: UnwrappedLongitude,
    north: Latitude,
    east: UnwrappedLongitude,
) -> BeachPins:
    """List up to 200 map pins, by id. For a view across 180°, `east` can be -170 or 190.

    Above 200 beaches, the pins are a stable set spread over the view, closed and patrolled first.
    """
    if south > north:
        raise InvalidFieldError("south", f"south ({south}) must not exceed north ({north})")
    viewport = build_viewport(south, west, north, east)
    async with database.connect() as connection:
        response = await repository.list_pins(connection, viewport, now)
    response.timezones = build_timezones((pin.timezone for pin in response.beaches), now)
    return response
