"""What a publisher may say about a beach, through a file or the publishing API."""

from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import AfterValidator, ConfigDict, Field, HttpUrl, field_validator

from flagside.beaches.record_types import Label, LongText, RecordId
from flagside.beaches.territory import (
    AustralianLatitude,
    AustralianLongitude,
    AustralianTimezone,
    State,
)
from flagside.schemas import BoundedDate, Schema
from flagside.tides.stations import validate_station_override

T = TypeVar("T")


class FacilityType(StrEnum):
    TOILETS = "toilets"
    SHOWERS = "showers"
    PARKING = "parking"
    PICNIC = "picnic"
    DOGS_ALLOWED = "dogsAllowed"
    KIOSK = "kiosk"
    ACCESSIBLE_RAMP = "accessibleRamp"
    DRINKING_WATER = "drinkingWater"


class StandingHazard(StrEnum):
    RIPS = "rips"
    ROCKS = "rocks"
    SHORE_BREAK = "shoreBreak"
    LARGE_WAVES = "largeWaves"
    TIDAL_CURRENTS = "tidalCurrents"
    DEEP_WATER = "deepWater"
    STINGERS = "stingers"
    CROCODILES = "crocodiles"
    SHARKS = "sharks"
    BOATS = "boats"
    CLIFFS = "cliffs"
    REMOTE = "remote"


def normalise_https_url(text: str) -> str:
    url = HttpUrl(text) if text.lower().startswith("https://") else None
    if url is None:
        raise ValueError("must start with https://, because phones refuse plain HTTP")
    return str(url)


def remove_duplicates(items: list[T]) -> list[T]:
    return list(dict.fromkeys(items))


Bearing = Annotated[int, Field(ge=0, le=360), AfterValidator(lambda degrees: degrees % 360)]
HttpsUrl = Annotated[str, Field(max_length=2000), AfterValidator(normalise_https_url)]
UniqueList = Annotated[list[T], Field(max_length=50), AfterValidator(remove_duplicates)]


class BeachProfileFields(Schema):
    """An omitted field keeps its stored value, and null clears it.

    A new beach needs name, lat and lng. Its area, state and timezone are derived from the
    position when they are omitted or null.
    """

    model_config = ConfigDict(extra="forbid")

    name: Label | None = None
    area: Label | None = None
    state: State | None = None
    lat: AustralianLatitude | None = None
    lng: AustralianLongitude | None = None
    timezone: AustralianTimezone | None = None
    facing_deg: Bearing | None = None
    is_sheltered: bool | None = None
    hazard_rating: Annotated[int, Field(ge=1, le=10)] | None = None
    hazard_rating_source: Label | None = None
    standing_hazards: UniqueList[StandingHazard] | None = None
    facilities: UniqueList[FacilityType] | None = None
    summary: LongText | None = None
    summary_swimming: LongText | None = None
    summary_surfing: LongText | None = None
    summary_fishing: LongText | None = None
    summary_source: Label | None = None
    summary_reviewed_on: BoundedDate | None = None
    image_url: HttpsUrl | None = None
    tide_station_override: Annotated[Label, AfterValidator(validate_station_override)] | None = None

    @field_validator("name", "lat", "lng")
    @classmethod
    def require_value(cls, value: object) -> object:
        if value is None:
            raise ValueError("must have a value")
        return value


class BeachProfile(BeachProfileFields):
    id: RecordId
