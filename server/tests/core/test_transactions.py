import pytest
from sqlalchemy import select, update

from flagside.beaches.models import Beach


async def test_exception_rolls_a_transaction_back(database, rows):
    async def rename_and_fail():
        async with database.begin() as connection:
            await connection.execute(update(Beach).values(name="Renamed"))
            raise LookupError

    await rows.add_beach()
    with pytest.raises(LookupError):
        await rename_and_fail()
    async with database.connect() as connection:
        assert await connection.scalar(select(Beach.name)) == "Bondi Beach"
