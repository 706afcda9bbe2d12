"""Reads the beaches and places in the GeoNames country dump, AU.zip."""

import zlib
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from pydantic import BaseModel, ValidationError

from flagside.beaches.territory import State, find_timezone
from flagside.imports.csv_formats import PlaceRecord
from flagside.imports.csv_records import describe_validation_error
from flagside.imports.errors import InvalidFileError, InvalidRowsError, RowError
from flagside.imports.open_data import OpenData
from flagside.imports.text_files import check_file_size
from flagside.places.models import PlaceKind
from flagside.schemas import Latitude, Longitude

MEMBER_NAME = "AU.txt"
COLUMN_COUNT = 19
FEATURE_CODE_INDEX = 7
COLUMN_INDEXES = {"id": 0, "name": 1, "lat": 4, "lng": 5, "admin1_code": 10, "population": 14}

BEACH_CODES = frozenset({"BCH", "BCHS"})
# Abandoned, historical and destroyed settlements (PPLQ, PPLH, PPLW) are left out.
PLACE_KINDS_BY_CODE = {
    **dict.fromkeys(("PPLC", "PPLA"), PlaceKind.CITY),
    **dict.fromkeys(("PPL", "PPLA2", "PPLA3", "PPLF", "PPLL", "PPLS", "PPLX"), PlaceKind.TOWN),
    **dict.fromkeys(("RGN", "PEN", "ADM2"), PlaceKind.REGION),
}
STATES_BY_ADMIN1_CODE = {
    "01": State.ACT,
    "02": State.NSW,
    "03": State.NT,
    "04": State.QLD,
    "05": State.SA,
    "06": State.TAS,
    "07": State.VIC,
    "08": State.WA,
}


class Feature(BaseModel):
    id: int
    name: str
    lat: Latitude
    lng: Longitude
    admin1_code: str = ""
    population: int = 0


def read_geonames_file(path: Path) -> OpenData:
    data = OpenData()
    errors = []
    for line_number, line in enumerate(_read_member(path).split("\n"), 1):
        cells = line.split("\t")
        if len(cells) == COLUMN_COUNT:
            try:
                _add_feature(data, cells)
            except ValidationError as error:
                causes = describe_validation_error(error)
                errors += [RowError(line_number, *item) for item in causes.items()]
        elif line.strip():
            cause = f"the row has {len(cells)} of {COLUMN_COUNT} cells"
            errors.append(RowError(line_number, None, cause))
    if errors:
        raise InvalidRowsError(errors)
    if not data.beaches and not data.places:
        raise InvalidFileError(f"{MEMBER_NAME} has no Australian beach or place.")
    return data


def _read_member(path: Path) -> str:
    try:
        with ZipFile(path) as archive:
            check_file_size(archive.getinfo(MEMBER_NAME).file_size)
            return archive.read(MEMBER_NAME).decode("utf-8-sig")
    except (BadZipFile, KeyError, UnicodeDecodeError, zlib.error) as error:
        raise InvalidFileError(
            f"Expected the GeoNames archive AU.zip, with {MEMBER_NAME} in UTF-8: {error}"
        ) from error


def _add_feature(data: OpenData, cells: list[str]) -> None:
    code = cells[FEATURE_CODE_INDEX]
    if code not in BEACH_CODES and code not in PLACE_KINDS_BY_CODE:
        return
    feature = Feature.model_validate(
        {name: cells[index] for name, index in COLUMN_INDEXES.items() if cells[index]}
    )
    record_id = f"geonames-{feature.id}"
    if code in BEACH_CODES:
        data.add_beach(record_id, feature.name, feature.lat, feature.lng)
    elif find_timezone(feature.lat, feature.lng) is None:
        data.skipped_counts["places skipped, subantarctic or outside Australia"] += 1
    else:
        data.places[record_id] = PlaceRecord(
            id=record_id,
            name=feature.name,
            kind=PLACE_KINDS_BY_CODE[code],
            lat=feature.lat,
            lng=feature.lng,
            state=STATES_BY_ADMIN1_CODE.get(feature.admin1_code),
            population=feature.population or None,
        )
