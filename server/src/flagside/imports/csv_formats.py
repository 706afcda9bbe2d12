"""The columns of the beach, place and patrol files."""

import datetime as dt
from typing import Annotated

from pydantic import Field

from flagside.beaches.profile_schemas import BeachProfile, FacilityType, StandingHazard
from flagside.beaches.record_types import Label, RecordId
from flagside.beaches.territory import (
    STATE_BY_TIMEZONE,
    AustralianLatitude,
    AustralianLongitude,
    AustralianTimezone,
    State,
)
from flagside.imports.cell_parsers import (
    build_keyword_parser,
    build_list_parser,
    parse_count,
    parse_date,
    parse_number,
    parse_time_or_datetime,
)
from flagside.imports.csv_records import CellParser, CsvFormat
from flagside.patrols.models import PatrolProvider
from flagside.patrols.roster_schemas import SessionTime
from flagside.places.models import PlaceKind
from flagside.schemas import BoundedDate, Identifier, Schema

STATE_NAMES = {
    "Australian Capital Territory": State.ACT,
    "New South Wales": State.NSW,
    "Northern Territory": State.NT,
    "Queensland": State.QLD,
    "South Australia": State.SA,
    "Tasmania": State.TAS,
    "Victoria": State.VIC,
    "Western Australia": State.WA,
}
PROVIDER_NAMES = {
    "lifeguards": PatrolProvider.PAID_LIFEGUARDS,
    "lifesavers": PatrolProvider.VOLUNTEER_LIFESAVERS,
    "surf lifesavers": PatrolProvider.VOLUNTEER_LIFESAVERS,
}
BOOLEAN_NAMES = {"yes": "true", "y": "true", "1": "true", "no": "false", "n": "false", "0": "false"}

POSITION_PARSERS: dict[str, CellParser] = {
    "lat": parse_number,
    "lng": parse_number,
    "state": build_keyword_parser(State, STATE_NAMES),
    "timezone": build_keyword_parser(STATE_BY_TIMEZONE),
}


class PlaceRecord(Schema):
    id: RecordId
    name: Label
    kind: PlaceKind
    lat: AustralianLatitude
    lng: AustralianLongitude
    state: State | None = None
    timezone: AustralianTimezone | None = None
    population: Annotated[int, Field(ge=0, le=100_000_000)] | None = None


class PatrolRow(Schema):
    """A session or, with `start` and `end` empty, a date without a patrol."""

    beach_id: Identifier
    provider: PatrolProvider
    date: BoundedDate | None = None
    start: SessionTime | dt.time | None
    end: SessionTime | dt.time | None
    source: Label | None = None


BEACH_FORMAT = CsvFormat(
    model=BeachProfile,
    parsers=POSITION_PARSERS
    | {
        "facing_deg": parse_number,
        "is_sheltered": build_keyword_parser(["true", "false"], BOOLEAN_NAMES),
        "hazard_rating": parse_number,
        "standing_hazards": build_list_parser(build_keyword_parser(StandingHazard)),
        "facilities": build_list_parser(build_keyword_parser(FacilityType)),
        "summary_reviewed_on": parse_date,
    },
    required_columns=["id"],
)
PLACE_FORMAT = CsvFormat(
    model=PlaceRecord,
    parsers=POSITION_PARSERS | {"kind": build_keyword_parser(PlaceKind), "population": parse_count},
    required_columns=["id", "name", "kind", "lat", "lng"],
)
PATROL_FORMAT = CsvFormat(
    model=PatrolRow,
    parsers={
        "provider": build_keyword_parser(PatrolProvider, PROVIDER_NAMES),
        "date": parse_date,
        "start": parse_time_or_datetime,
        "end": parse_time_or_datetime,
    },
    required_columns=["beach_id", "provider", "start", "end"],
)
