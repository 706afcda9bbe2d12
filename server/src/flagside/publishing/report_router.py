import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Path, UploadFile

from flagside.beaches.record_types import RecordId
from flagside.dependencies import CurrentTimeDep, DatabaseDep, SettingsDep
from flagside.hazards import write_service
from flagside.hazards.errors import PhotoStorageDisabledError
from flagside.hazards.photo_encoding import encode_photo
from flagside.hazards.photo_service import set_report_photo
from flagside.hazards.photo_store import PhotoStore
from flagside.hazards.write_schemas import PublishedReport, ReportLift, ReportPublication
from flagside.publishing.authentication import PublisherRoute

MAX_PHOTO_REQUEST_BYTES = 10 * 1024 * 1024

router = APIRouter(prefix="/publishing/reports/{reportId}", route_class=PublisherRoute)


async def get_photo_store(settings: SettingsDep) -> PhotoStore:
    if settings.photo_directory is None:
        raise PhotoStorageDisabledError
    return PhotoStore(settings.photo_directory)


PhotoStoreDep = Annotated[PhotoStore, Depends(get_photo_store)]
ReportIdPath = Annotated[RecordId, Path(alias="reportId")]


@router.put("")
async def publish_report(
    database: DatabaseDep, now: CurrentTimeDep, report_id: ReportIdPath, body: ReportPublication
) -> PublishedReport:
    """Publish or update a report. A lower `revision` than the stored one changes nothing."""
    async with database.begin() as connection:
        return await write_service.publish_report(connection, report_id, body, now)


@router.post("/lift")
async def lift_report(
    database: DatabaseDep, now: CurrentTimeDep, report_id: ReportIdPath, body: ReportLift
) -> PublishedReport:
    """End a report and withdraw its alert. A lifted report cannot be published again."""
    async with database.begin() as connection:
        return await write_service.lift_report(connection, report_id, body.revision, now)


@router.put("/photo", max_body_size=MAX_PHOTO_REQUEST_BYTES)
async def attach_report_photo(
    database: DatabaseDep,
    store: PhotoStoreDep,
    now: CurrentTimeDep,
    report_id: ReportIdPath,
    photo: UploadFile,
) -> PublishedReport:
    """Set the report's photo from a JPEG, PNG or WebP of up to 10 MB. Metadata is removed."""
    content = await asyncio.to_thread(encode_photo, photo.file)
    return await set_report_photo(database, store, report_id, content, now)


@router.delete("/photo")
async def remove_report_photo(
    database: DatabaseDep, store: PhotoStoreDep, now: CurrentTimeDep, report_id: ReportIdPath
) -> PublishedReport:
    """Remove the report's photo, if it has one."""
    return await set_report_photo(database, store, report_id, None, now)
