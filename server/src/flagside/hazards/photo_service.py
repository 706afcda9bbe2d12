"""Keeps a report's row and its photo file in step."""

from datetime import datetime

from sqlalchemy import bindparam, exists, select

from flagside.database import Database
from flagside.hazards.expressions import IS_REPORT_ACTIVE
from flagside.hazards.models import HazardReport
from flagside.hazards.photo_store import PhotoStore, build_file_name
from flagside.hazards.write_repository import lock_report
from flagside.hazards.write_schemas import PublishedReport
from flagside.hazards.write_service import apply_change

IS_PHOTO_ACTIVE_STATEMENT = select(
    exists().where(HazardReport.photo_file_name == bindparam("file_name"), IS_REPORT_ACTIVE)
)


async def is_photo_active(database: Database, file_name: str, now: datetime) -> bool:
    """Return False for an ended report's photo, and for a file that a failed write left behind."""
    async with database.connect() as connection:
        parameters = {"file_name": file_name, "now": now}
        return bool(await connection.scalar(IS_PHOTO_ACTIVE_STATEMENT, parameters))


async def set_report_photo(
    database: Database, store: PhotoStore, report_id: str, content: bytes | None, now: datetime
) -> PublishedReport:
    """Replace the report's photo with the JPEG `content`, or remove it if that is None.

    The new file is written before the commit and the old one is deleted after it, so a committed
    row never names a missing file.
    """
    async with database.begin() as connection:
        previous = await lock_report(connection, report_id, now)
        file_name = None
        if content is not None:
            file_name = build_file_name(report_id, content)
            await store.write_photo(file_name, content)
        if file_name == previous.photo_file_name:
            return previous.report
        report = await apply_change(connection, previous, {"photo_file_name": file_name}, now)
    if previous.photo_file_name is not None:
        await delete_unused_photo(database, store, report_id, previous.photo_file_name, now)
    return report


async def delete_unused_photo(
    database: Database, store: PhotoStore, report_id: str, file_name: str, now: datetime
) -> None:
    """Delete `file_name`, unless a concurrent request has attached it again."""
    async with database.begin() as connection:
        if (await lock_report(connection, report_id, now)).photo_file_name != file_name:
            await store.delete_photo(file_name)
