from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import StringConstraints

from flagside.dependencies import CurrentTimeDep, DatabaseDep
from flagside.search import service
from flagside.search.patrol_filter import PatrolFilterDep
from flagside.search.schemas import SearchResults

SearchQuery = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=100), Query()
]

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_beaches_and_places(
    database: DatabaseDep, now: CurrentTimeDep, query: SearchQuery, patrol_filter: PatrolFilterDep
) -> SearchResults:
    """Find up to 20 beaches, by name or area, and up to 3 places, best match first."""
    async with database.connect() as connection:
        return await service.search_catalogue(connection, query, patrol_filter, now)
