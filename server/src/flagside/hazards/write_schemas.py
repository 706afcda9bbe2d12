"""The bodies of report writes, and their response."""

from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field, ValidationInfo, field_validator

from flagside.hazards.models import HazardSeverity, HazardType
from flagside.hazards.schemas import HazardReport
from flagside.schemas import BoundedInstant, Identifier, Schema, StorableText

MAX_NOTE_LENGTH = 1000
# The largest integer that a JavaScript client holds exactly.
MAX_REVISION = 2**53 - 1


class RevisedWrite(Schema):
    # A misspelt expiresAt would otherwise publish a report that never expires.
    model_config = ConfigDict(extra="forbid")

    revision: int = Field(
        ge=1, le=MAX_REVISION, strict=True, description="Increases with each change to the report."
    )


class ReportLift(RevisedWrite):
    pass


class ReportPublication(RevisedWrite):
    beach_id: Identifier
    type: HazardType
    severity: HazardSeverity
    note: Annotated[StorableText, Field(max_length=MAX_NOTE_LENGTH)]
    reported_at: BoundedInstant
    expires_at: BoundedInstant | None = None

    @field_validator("expires_at")
    @classmethod
    def validate_expiry(cls, expires_at: datetime | None, info: ValidationInfo) -> datetime | None:
        reported_at = info.data.get("reported_at")
        if expires_at is not None and reported_at is not None and expires_at <= reported_at:
            raise ValueError("must be after reportedAt")
        return expires_at


class PublishedReport(HazardReport):
    """The stored report after a write, whether or not the write changed it."""

    revision: int
    lifted_at: datetime | None
