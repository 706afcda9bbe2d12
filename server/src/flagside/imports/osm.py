"""Reads the beaches in an Overpass API export."""

from pathlib import Path

from pydantic import BaseModel, ValidationError

from flagside.beaches.profile_service import OSM_ID_PREFIX
from flagside.imports.csv_records import describe_validation_error
from flagside.imports.errors import InvalidFileError
from flagside.imports.open_data import OpenData
from flagside.imports.text_files import read_text_file
from flagside.schemas import Latitude, Longitude


class Center(BaseModel):
    lat: Latitude
    lon: Longitude


class Element(BaseModel):
    type: str
    id: int
    tags: dict[str, str] = {}
    lat: Latitude | None = None
    lon: Longitude | None = None
    center: Center | None = None


class OverpassExport(BaseModel):
    elements: list[Element]
    # Overpass reports a timeout here, with HTTP 200 and only some of the elements.
    remark: str | None = None


def read_osm_file(path: Path) -> OpenData:
    data = OpenData()
    for element in _parse_export(read_text_file(path)).elements:
        if element.tags.get("natural") != "beach" or not element.tags.get("name", "").strip():
            data.skipped_counts["elements skipped, not a named beach"] += 1
        else:
            _add_beach(data, element)
    if not data.beaches:
        raise InvalidFileError("The export has no named natural=beach element in Australia.")
    return data


def _parse_export(text: str) -> OverpassExport:
    try:
        export = OverpassExport.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, detail["loc"])) or "document"
        raise InvalidFileError(
            f"The file is not an Overpass JSON export. {location}: {detail['msg']}"
        ) from error
    if export.remark and "error" in export.remark:
        raise InvalidFileError(f"The export is incomplete. Overpass reported {export.remark!r}")
    return export


def _add_beach(data: OpenData, element: Element) -> None:
    position = element.center or element
    location = f"{element.type} {element.id}"
    if position.lat is None or position.lon is None:
        raise InvalidFileError(f'{location} has no position; end the query with "out center;"')
    beach_id = f"{OSM_ID_PREFIX}{element.type}-{element.id}"
    try:
        data.add_beach(beach_id, element.tags["name"], position.lat, position.lon)
    except ValidationError as error:
        name, cause = describe_validation_error(error).popitem()
        raise InvalidFileError(f"{location}, {name}: {cause}") from error
