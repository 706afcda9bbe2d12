from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def manage_conditions(app: FastAPI) -> AsyncIterator[None]:
    yield
