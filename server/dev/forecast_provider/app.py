"""The fake provider's routes, and the switch that the control panel uses to make it misbehave."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, FastAPI, Query, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, SecretStr
from sqlalchemy import delete
from starlette.middleware.cors import CORSMiddleware

from dev.forecast_provider import documents
from dev.forecast_provider.documents import Column, ProviderQuery, Rows
from flagside.clock import Clock
from flagside.conditions.models import ForecastCacheEntry
from flagside.database import open_batch_database

# Shorter than the default FORECAST_TIMEOUT_S, so that a slow call still succeeds.
SLOW_DELAY_S = 5

Mode = Literal["ok", "slow", "failing", "empty"]

router = APIRouter()


class ModeSetting(BaseModel):
    mode: Mode


@dataclass
class FakeProvider:
    clock: Clock
    database_url: SecretStr
    mode: Mode = "ok"

    async def build_response(
        self,
        query: ProviderQuery,
        columns: dict[str, Column],
        compute_rows: Callable[[ProviderQuery, range], Rows],
    ) -> JSONResponse:
        if unknown_names := set(query.hourly) - columns.keys():
            return build_error(HTTPStatus.BAD_REQUEST, f"Invalid variable {min(unknown_names)}")
        if self.mode == "failing":
            return build_error(HTTPStatus.SERVICE_UNAVAILABLE, "The service is overloaded")
        if self.mode == "slow":
            await asyncio.sleep(SLOW_DELAY_S)
        hours = query.list_hours(self.clock.now())
        rows = [{} for _ in hours] if self.mode == "empty" else compute_rows(query, hours)
        return JSONResponse(documents.build_document(query, columns, hours, rows))


async def get_provider(request: Request) -> FakeProvider:
    provider: FakeProvider = request.app.state.provider
    return provider


ProviderDep = Annotated[FakeProvider, Depends(get_provider)]


@router.get("/v1/forecast")
async def get_forecast(
    query: Annotated[ProviderQuery, Query()], provider: ProviderDep
) -> JSONResponse:
    return await provider.build_response(
        query, documents.WEATHER_COLUMNS, documents.compute_weather_rows
    )


@router.get("/v1/marine")
async def get_marine(
    query: Annotated[ProviderQuery, Query()], provider: ProviderDep
) -> JSONResponse:
    return await provider.build_response(
        query, documents.MARINE_COLUMNS, documents.compute_marine_rows
    )


@router.get("/dev/mode")
async def get_mode(provider: ProviderDep) -> ModeSetting:
    return ModeSetting(mode=provider.mode)


@router.put("/dev/mode")
async def set_mode(setting: ModeSetting, provider: ProviderDep) -> ModeSetting:
    """Change the mode and empty the API's forecast cache, which would otherwise hide it."""
    provider.mode = setting.mode
    async with (
        open_batch_database(provider.database_url) as database,
        database.connect() as connection,
    ):
        await connection.execute(delete(ForecastCacheEntry))
    return setting


def build_error(status: HTTPStatus, reason: str) -> JSONResponse:
    return JSONResponse({"error": True, "reason": reason}, status_code=status)


def create_provider_app(clock: Clock, database_url: SecretStr) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.provider = FakeProvider(clock, database_url)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.exception_handler(RequestValidationError)
    async def reject_parameter(_request: Request, error: RequestValidationError) -> JSONResponse:
        detail = error.errors()[0]
        return build_error(HTTPStatus.BAD_REQUEST, f"{detail['loc'][-1]}: {detail['msg']}")

    return app
