"""Creates, migrates and seeds the development database, and resets the clock."""

import asyncio
from datetime import datetime

from pydantic import SecretStr

from dev.clock import DevClock
from dev.databases import get_database_url, set_database_existence
from dev.guide import load_guide
from dev.sample_data.loader import load_sample_data
from flagside.database import open_batch_database
from flagside.migrations.upgrade import install_database


async def seed_database(database_url: SecretStr, now: datetime) -> None:
    async with open_batch_database(database_url) as database:
        await load_sample_data(database, now)
        await load_guide(database)
        async with database.connect() as connection:
            await connection.exec_driver_sql("ANALYZE")


def prepare_database() -> None:
    clock = DevClock()
    clock.set_offset_ms(0)
    database_url = get_database_url()
    asyncio.run(set_database_existence(database_url, should_exist=True))
    install_database(SecretStr(database_url))
    asyncio.run(seed_database(SecretStr(database_url), clock.now()))


if __name__ == "__main__":
    prepare_database()
