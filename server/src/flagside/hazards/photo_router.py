from typing import Annotated

from fastapi import APIRouter, Path, Response

from flagside.dependencies import CurrentTimeDep, DatabaseDep, SettingsDep
from flagside.hazards.errors import PhotoNotFoundError
from flagside.hazards.photo_service import is_photo_active
from flagside.hazards.photo_store import FILE_NAME_PATTERN, PhotoStore

PHOTO_MEDIA_TYPE = "image/jpeg"
PHOTO_HEADERS = {
    "Cache-Control": "public, max-age=86400, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["photos"])


@router.get(
    "/hazard-photos/{fileName}",
    response_class=Response,
    responses={200: {"content": {PHOTO_MEDIA_TYPE: {}}, "description": "The photo."}},
)
async def get_report_photo(
    settings: SettingsDep,
    database: DatabaseDep,
    now: CurrentTimeDep,
    file_name: Annotated[str, Path(alias="fileName", pattern=FILE_NAME_PATTERN)],
) -> Response:
    """Get the image at an active report's `photoUrl`."""
    if settings.photo_directory is None or not await is_photo_active(database, file_name, now):
        raise PhotoNotFoundError(file_name)
    content = await PhotoStore(settings.photo_directory).read_photo(file_name)
    return Response(content, media_type=PHOTO_MEDIA_TYPE, headers=PHOTO_HEADERS)
