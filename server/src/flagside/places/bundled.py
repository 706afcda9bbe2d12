"""Loads the towns, cities and regions that ship with the server. See data/README.md."""

import csv
from importlib.resources import files

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.catalogue import flush_search_indexes
from flagside.places.models import Place, PlaceKind
from flagside.schemas import Latitude, Longitude
from flagside.search.normalisation import normalise_name

PLACES_FILE = files("flagside.places") / "data" / "places.csv"


class BundledPlace(BaseModel):
    id: str
    name: str
    kind: PlaceKind
    state: str
    lat: Latitude
    lng: Longitude
    population: int | None
    timezone: str
    is_coastal: bool


def read_bundled_places() -> list[BundledPlace]:
    rows = csv.DictReader(PLACES_FILE.read_text(encoding="utf-8").splitlines())
    return [
        BundledPlace.model_validate({column: cell or None for column, cell in row.items()})
        for row in rows
    ]


async def load_bundled_places(connection: AsyncConnection) -> int:
    """Insert the missing bundled places, and return the number of places in the bundle.

    A stored row is never updated, because `flagside import places` may have corrected it.
    """
    rows = [
        place.model_dump(mode="json") | {"search_name": normalise_name(place.name)}
        for place in read_bundled_places()
    ]
    await connection.execute(insert(Place).on_conflict_do_nothing(), rows)
    await flush_search_indexes(connection, Place)
    return len(rows)
