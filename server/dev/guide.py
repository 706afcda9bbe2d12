from pathlib import Path

from sqlalchemy import delete

from flagside.database import Database
from flagside.guide.directory import read_guide
from flagside.guide.models import GuideArticle
from flagside.guide.service import import_guide

GUIDE_DIRECTORY = Path(__file__).parents[2] / "guide"


async def load_guide(database: Database) -> None:
    """Replace the stored guide with the repository's, whichever has the higher versions."""
    guide = await read_guide(GUIDE_DIRECTORY)
    async with database.begin() as connection:
        await connection.execute(delete(GuideArticle))
        await import_guide(connection, guide)
