from datetime import datetime

from flagside.patrols.models import PatrolProvider
from flagside.schemas import Schema


class PatrolSession(Schema):
    """A patrol that includes its start and excludes its end."""

    beach_id: str
    provider: PatrolProvider
    start: datetime
    end: datetime
    timezone: str
