"""Inserts rows with plausible defaults. Each method commits."""

from datetime import UTC, datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from sqlalchemy import func, insert, update

from flagside.beaches.models import Beach, BeachAlias
from flagside.hazards.models import HazardReport
from flagside.patrols.models import PatrolSession
from flagside.places.models import Place
from flagside.search.normalisation import normalise_name

# Saturday 16 January 2027, 10:00 in Sydney.
NOW = datetime(2027, 1, 15, 23, tzinfo=UTC)
BONDI = {"lat": -33.891, "lng": 151.277}
KM_PER_LATITUDE_DEG = 111.195


def build_position(distance_km):
    """Return the position `distance_km` north of Bondi."""
    return BONDI | {"lat": BONDI["lat"] + distance_km / KM_PER_LATITUDE_DEG}


def parse_local_time(text, timezone="Australia/Sydney"):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)


class FakeClock:
    def __init__(self, current_time=NOW):
        self.current_time = current_time

    def now(self):
        return self.current_time

    def set_time(self, current_time):
        self.current_time = current_time

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


class RowBuilder:
    def __init__(self, database):
        self.database = database
        self.report_numbers = count(1)

    async def execute(self, statement):
        async with self.database.connect() as connection:
            await connection.execute(statement)

    async def add_beach(self, beach_id="bondi-beach", **columns):
        name = columns.pop("name", beach_id.replace("-", " ").title())
        defaults = {"area": "Sydney", "state": "NSW", "timezone": "Australia/Sydney", **BONDI}
        identity = {"id": beach_id, "name": name, "search_name": normalise_name(name)}
        values = identity | defaults | columns
        values["search_area"] = normalise_name(values["area"])
        await self.execute(insert(Beach).values(values))
        return beach_id

    async def add_alias(self, alias_id, beach_id="bondi-beach"):
        await self.execute(insert(BeachAlias).values(alias_id=alias_id, beach_id=beach_id))

    async def add_session(
        self,
        beach_id="bondi-beach",
        starts_at=NOW - timedelta(hours=1),
        ends_at=None,
        provider="paidLifeguards",
    ):
        """Add a session, 8 hours long by default, and extend the roster to cover it."""
        ends_at = ends_at or starts_at + timedelta(hours=8)
        await self.execute(
            insert(PatrolSession).values(
                beach_id=beach_id, starts_at=starts_at, ends_at=ends_at, provider=provider
            )
        )
        local_date = func.date(func.timezone(Beach.timezone, ends_at))
        await self.execute(
            update(Beach)
            .where(Beach.id == beach_id)
            .values(roster_end_date=func.greatest(Beach.roster_end_date, local_date))
        )

    async def add_report(self, beach_id="bondi-beach", **columns):
        values = {
            "id": f"report-{next(self.report_numbers)}",
            "beach_id": beach_id,
            "type": "rip",
            "severity": "info",
            "note": "Strong rip at the south end.",
            "reported_at": NOW - timedelta(hours=1),
        } | columns
        await self.execute(insert(HazardReport).values(values))
        return values["id"]

    async def add_place(self, place_id="sydney", **columns):
        name = columns.pop("name", place_id.replace("-", " ").title())
        defaults = {"kind": "town", "state": "NSW", "timezone": "Australia/Sydney", **BONDI}
        identity = {"id": place_id, "name": name, "search_name": normalise_name(name)}
        await self.execute(insert(Place).values(identity | defaults | columns))
        return place_id
