"""FastAPI dependencies for the objects that `create_app` stores in `app.state`.

They are coroutines, because FastAPI runs a plain function in a thread.
"""

from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from flagside.clock import Clock
from flagside.database import Database
from flagside.settings import Settings


async def get_settings(request: HTTPConnection) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_current_time(request: HTTPConnection) -> datetime:
    return cast(Clock, request.app.state.clock).now()


async def get_database(request: HTTPConnection) -> Database:
    return cast(Database, request.app.state.database)


SettingsDep = Annotated[Settings, Depends(get_settings)]
CurrentTimeDep = Annotated[datetime, Depends(get_current_time)]
DatabaseDep = Annotated[Database, Depends(get_database)]
