from datetime import date, datetime

from pydantic import Field, computed_field

from flagside.beaches.rating import HazardLabel, get_hazard_label
from flagside.hazards.schemas import HazardReport
from flagside.patrols.schemas import PatrolSession
from flagside.schemas import Schema
from flagside.timezones import Timezones


class BeachSummary(Schema):
    """The fields that a list item and a map pin have in common."""

    id: str
    name: str
    area: str
    state: str
    lat: float
    lng: float
    timezone: str
    hazard_rating: int | None = Field(ge=1, le=10)
    roster_end_date: date | None = Field(description="Patrol times after it are not published.")
    patrol_source: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def hazard_label(self) -> HazardLabel | None:
        return get_hazard_label(self.hazard_rating)


class BeachListItem(BeachSummary):
    patrol_sessions: list[PatrolSession] = Field(
        description="The sessions that have not ended and start within 48 hours."
    )
    next_patrol_session: PatrolSession | None = Field(description="The first to start after now.")
    active_reports: list[HazardReport]


class BeachDetail(BeachListItem):
    patrol_sessions: list[PatrolSession] = Field(
        description="The sessions of 8 local dates from today, and of the requested date."
    )
    hazard_rating_source: str | None
    summary: str | None
    summary_swimming: str | None
    summary_surfing: str | None
    summary_fishing: str | None
    summary_source: str | None
    summary_reviewed_on: date | None
    standing_hazards: list[str]
    facilities: list[str] | None = Field(description="Null means unknown.")
    image_url: str | None
    facing_deg: int | None
    is_sheltered: bool | None
    reopened_at: datetime | None = Field(
        description="The latest end of a closure in the last 24 hours. Null while closed."
    )
    updated_at: datetime


class NearbyBeaches(Schema):
    beaches: list[BeachListItem]
    nearest_patrolled_beach: BeachListItem | None
    timezones: Timezones = Field(default_factory=dict)


class BeachesById(Schema):
    beaches: list[BeachListItem]
    merged_ids: dict[str, str] = Field(description="The current id for each requested old id.")
    timezones: Timezones = Field(default_factory=dict)


class BeachDetailResponse(Schema):
    beach: BeachDetail
    nearest_patrolled_beach: BeachListItem | None
    timezones: Timezones = Field(default_factory=dict)
