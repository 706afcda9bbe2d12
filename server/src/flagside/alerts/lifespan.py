from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def manage_alerts(app: FastAPI) -> AsyncIterator[None]:
    yield
