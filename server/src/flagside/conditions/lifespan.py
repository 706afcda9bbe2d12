from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from flagside.conditions.cache import ForecastCache
from flagside.conditions.client import open_provider_client
from flagside.conditions.refresher import Refresher
from flagside.conditions.schemas import Credit
from flagside.conditions.service import ConditionsService
from flagside.conditions.settings import ConditionsSettings


@asynccontextmanager
async def manage_conditions(app: FastAPI) -> AsyncIterator[None]:
    settings, database = app.state.settings, app.state.database
    async with open_provider_client(settings) as client:
        cache = ForecastCache(Refresher(database, client, app.state.clock, settings))
        app.state.conditions_service = ConditionsService(database, cache, _build_credit(settings))
        try:
            yield
        finally:
            await cache.close()


def _build_credit(settings: ConditionsSettings) -> Credit | None:
    if settings.forecast_credit is None:
        return None
    url = settings.forecast_credit_url
    return Credit(text=settings.forecast_credit, url=str(url) if url else None)
