"""A published roster: one provider's patrols at one beach over a range of dates."""

from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, ValidationInfo, field_validator

from flagside.beaches.record_types import Label
from flagside.patrols.models import PatrolProvider
from flagside.schemas import BoundedDate, Identifier, Schema, require_supported_year

MAX_ROSTER_DAY_COUNT = 1100
MAX_ROSTER_SESSION_COUNT = 5000

SessionTime = Annotated[datetime, AfterValidator(require_supported_year)]


class RosterSession(Schema):
    """A time without an offset is in the beach's timezone."""

    model_config = ConfigDict(extra="forbid")

    start: SessionTime
    end: SessionTime


class PatrolRosterFields(Schema):
    """Replaces the provider's sessions that start in the range of beach-local dates."""

    model_config = ConfigDict(extra="forbid")

    provider: PatrolProvider
    start_date: BoundedDate
    end_date: BoundedDate = Field(description="Inclusive.")
    source: Label | None = Field(default=None, description="Null keeps the stored source.")
    sessions: list[RosterSession] = Field(max_length=MAX_ROSTER_SESSION_COUNT)

    @field_validator("end_date")
    @classmethod
    def validate_range(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date")
        if start_date and not 0 <= (end_date - start_date).days < MAX_ROSTER_DAY_COUNT:
            raise ValueError(
                f"the range {start_date} to {end_date} must cover 1 to {MAX_ROSTER_DAY_COUNT} days"
            )
        return end_date


class PatrolRoster(PatrolRosterFields):
    beach_id: Identifier
