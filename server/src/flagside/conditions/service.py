from dataclasses import dataclass
from datetime import datetime

from flagside.conditions import repository
from flagside.conditions.blocks import BlockBuilder
from flagside.conditions.cache import ForecastCache
from flagside.conditions.cells import get_grid_cell
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.schemas import BeachConditions, Credit
from flagside.conditions.window import build_forecast_window
from flagside.database import Database


@dataclass(frozen=True)
class ConditionsService:
    database: Database
    cache: ForecastCache
    provider_credit: Credit | None

    async def get_conditions(self, beach_id: str, now: datetime) -> BeachConditions:
        # The connection returns to the pool before any wait for the provider.
        async with self.database.connect() as connection:
            site = await repository.get_beach_site(connection, beach_id)
        entries = await self.cache.get_entries(get_grid_cell(site.lat, site.lng), now)

        window = build_forecast_window(now, site.timezone)
        builder = BlockBuilder(site, window, now, self.provider_credit)
        return BeachConditions(
            forecast=builder.build_forecast(entries.get(Endpoint.WEATHER)),
            swell=builder.build_swell(entries.get(Endpoint.MARINE)),
            tide=builder.build_tide(entries.get(Endpoint.MARINE)),
            sun=builder.build_sun(),
        )
