"""The real API with development settings, an adjustable clock and CORS for the preview."""

import typer
from fastapi import APIRouter, FastAPI
from pydantic import Field
from starlette.middleware.cors import CORSMiddleware

from dev.clock import DevClock
from dev.settings import load_dev_settings
from flagside.app import create_app
from flagside.schemas import Schema
from flagside.serving import serve_app

MAX_OFFSET_MS = 10 * 365 * 24 * 60 * 60 * 1000

clock_router = APIRouter()


class ClockOffset(Schema):
    offset_ms: float = Field(ge=-MAX_OFFSET_MS, le=MAX_OFFSET_MS)


@clock_router.get("/dev/clock")
def get_clock_offset() -> ClockOffset:
    return ClockOffset(offset_ms=DevClock().get_offset_ms())


@clock_router.put("/dev/clock")
def set_clock_offset(offset: ClockOffset) -> ClockOffset:
    DevClock().set_offset_ms(offset.offset_ms)
    return offset


def create_dev_app() -> FastAPI:
    app = create_app(load_dev_settings(), DevClock())
    app.include_router(clock_router)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app


def serve_dev_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    serve_app("dev.api:create_dev_app", host, port)


if __name__ == "__main__":
    typer.run(serve_dev_api)
