"""Reads beaches as they are at the time of the request."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated

from fastapi import Depends, Request

from flagside.beaches import repository
from flagside.beaches.schemas import BeachDetailResponse, BeachesById, BeachListItem, NearbyBeaches
from flagside.database import Database
from flagside.dependencies import get_current_time, get_database
from flagside.timezones import Timezones, build_timezones


@dataclass
class BeachService:
    database: Database
    now: datetime

    async def list_nearby(self, lat: float, lng: float, patrolled_only: bool) -> NearbyBeaches:
        async with self.database.connect() as connection:
            result = await repository.list_nearby(connection, lat, lng, patrolled_only, self.now)
        result.timezones = self._build_timezones(*result.beaches, result.nearest_patrolled_beach)
        return result

    async def list_by_id(self, ids: list[str]) -> BeachesById:
        async with self.database.connect() as connection:
            result = await repository.list_by_id(connection, ids, self.now)
        result.timezones = self._build_timezones(*result.beaches)
        return result

    async def get_detail(self, beach_id: str, extra_date: date | None) -> BeachDetailResponse:
        async with self.database.connect() as connection:
            result = await repository.get_detail(connection, beach_id, extra_date, self.now)
        result.timezones = self._build_timezones(result.beach, result.nearest_patrolled_beach)
        return result

    def _build_timezones(self, *beaches: BeachListItem | None) -> Timezones:
        return build_timezones((beach.timezone for beach in beaches if beach is not None), self.now)


async def create_beach_service(request: Request) -> BeachService:
    # Direct calls, because resolving each nested dependency costs a measurable share of nearby.
    return BeachService(await get_database(request), await get_current_time(request))


BeachServiceDep = Annotated[BeachService, Depends(create_beach_service)]
