"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema
from starlette.middleware.gzip import GZipMiddleware

from flagside.alerts.lifespan import manage_alerts
from flagside.alerts.router import router as alerts_router
from flagside.alerts.schemas import SOCKET_MESSAGE_SCHEMAS
from flagside.beaches.router import router as beaches_router
from flagside.clock import Clock
from flagside.conditions.lifespan import manage_conditions
from flagside.conditions.router import router as conditions_router
from flagside.database import create_request_database
from flagside.errors import ERROR_RESPONSES, register_error_handlers
from flagside.guide.router import router as guide_router
from flagside.hazards.photo_router import router as photo_router
from flagside.health.router import router as health_router
from flagside.middleware.body_limit import BodyLimitMiddleware
from flagside.middleware.rate_limit import RateLimiter, RateLimitMiddleware
from flagside.middleware.request_log import RequestLogMiddleware
from flagside.pins.router import router as pins_router
from flagside.places.router import router as places_router
from flagside.publishing.router import router as publishing_router
from flagside.search.router import router as search_router
from flagside.settings import Settings

# The highest level of zlib's fast algorithm. Level 4 takes up to twice as long for a similar size.
GZIP_LEVEL = 3
ROUTERS = (
    pins_router,  # Before beaches_router, whose /beaches/{beachId} also matches /beaches/in-bounds.
    beaches_router,
    conditions_router,
    search_router,
    places_router,
    alerts_router,
    guide_router,
    photo_router,
    publishing_router,
    health_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with AsyncExitStack() as stack:
        stack.push_async_callback(app.state.database.close)
        stack.push_async_callback(app.state.rate_limiter.close)
        await stack.enter_async_context(manage_conditions(app))
        await stack.enter_async_context(manage_alerts(app))
        yield


def create_routed_app() -> FastAPI:
    """Create the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Flagside API",
        version=version("flagside"),
        lifespan=manage_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
        # Telemetry would record the position in the query string.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, clock: Clock) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    app.state.clock = clock
    app.state.database = create_request_database(settings.database_url, settings.database_pool_size)
    app.state.rate_limiter = RateLimiter(settings, clock)
    # The last middleware added is the outermost.
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RateLimitMiddleware, limiter=app.state.rate_limiter)
    app.add_middleware(RequestLogMiddleware, min_duration_ms=settings.log_min_duration_ms)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and the socket messages that FastAPI cannot discover."""
    document = create_routed_app().openapi()
    _, socket_schemas = models_json_schema(
        [(schema, "serialization") for schema in SOCKET_MESSAGE_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = socket_schemas.get("$defs", {}) | components["schemas"]
    return document
