"""The area that Flagside covers, and the state and timezone at a position."""

from enum import StrEnum
from typing import Annotated

import tzfpy
from pydantic import AfterValidator, Field


class State(StrEnum):
    ACT = "ACT"
    NSW = "NSW"
    NT = "NT"
    QLD = "QLD"
    SA = "SA"
    TAS = "TAS"
    VIC = "VIC"
    WA = "WA"
    COCOS_ISLANDS = "CC"
    CHRISTMAS_ISLAND = "CX"
    JERVIS_BAY_TERRITORY = "JBT"
    NORFOLK_ISLAND = "NF"


# Zone boundaries follow state borders, except around these territories.
SURROUNDING_STATES = {State.ACT: State.NSW, State.JERVIS_BAY_TERRITORY: State.NSW}
STATE_BY_TIMEZONE = {
    "Australia/Adelaide": State.SA,
    "Australia/Brisbane": State.QLD,
    "Australia/Broken_Hill": State.NSW,
    "Australia/Darwin": State.NT,
    "Australia/Eucla": State.WA,
    "Australia/Hobart": State.TAS,
    "Australia/Lindeman": State.QLD,
    "Australia/Lord_Howe": State.NSW,
    "Australia/Melbourne": State.VIC,
    "Australia/Perth": State.WA,
    "Australia/Sydney": State.NSW,
    "Indian/Christmas": State.CHRISTMAS_ISLAND,
    "Indian/Cocos": State.COCOS_ISLANDS,
    "Pacific/Norfolk": State.NORFOLK_ISLAND,
}
OUTSIDE_COVERAGE_MESSAGE = "the position is outside Australia and its coastal waters"


def require_supported_timezone(timezone: str) -> str:
    if timezone not in STATE_BY_TIMEZONE:
        raise ValueError(f"must be one of {', '.join(STATE_BY_TIMEZONE)}")
    return timezone


# The bounds also catch a lost minus sign and swapped columns.
AustralianLatitude = Annotated[float, Field(ge=-45, le=-9)]
AustralianLongitude = Annotated[float, Field(ge=96, le=169)]
AustralianTimezone = Annotated[str, AfterValidator(require_supported_timezone)]


def find_timezone(lat: float, lng: float) -> str | None:
    """Return None in other countries, on the open sea and on subantarctic islands."""
    timezone = tzfpy.get_tz(lng, lat)
    return timezone if timezone in STATE_BY_TIMEZONE else None
