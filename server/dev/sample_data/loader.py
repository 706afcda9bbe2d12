"""Loads the sample beaches, patrols and reports. See README.md."""

import csv
from collections.abc import Iterator, Mapping
from datetime import datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.sample_data.patrol_patterns import PATROL_PATTERNS
from dev.sample_data.patrol_rules import PatrolPattern, generate_sessions
from dev.sample_data.reports import SAMPLE_REPORTS, build_report_row
from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.profile_service import upsert_beach_profiles
from flagside.catalogue import upsert_rows
from flagside.database import Database
from flagside.hazards.models import HazardReport
from flagside.imports.csv_formats import BEACH_FORMAT
from flagside.imports.csv_records import read_csv_records
from flagside.patrols.models import PatrolProvider
from flagside.patrols.roster_schemas import PatrolRoster, RosterSession
from flagside.patrols.roster_service import replace_patrol_rosters

BEACHES_PATH = Path(__file__).with_name("beaches.csv")
ROSTERS_PATH = Path(__file__).with_name("rosters.csv")
SAMPLE_SOURCE = "Sample data"
ROSTER_HORIZON = timedelta(days=180)


async def load_sample_data(database: Database, now: datetime) -> None:
    """Load the sample data, or refresh it relative to `now`, in one transaction."""
    profiles = read_sample_profiles()
    timezones = {profile.id: ZoneInfo(str(profile.timezone)) for profile in profiles}
    rosters = [
        roster
        for beach_id, pattern in read_patrol_patterns().items()
        for roster in build_rosters(beach_id, pattern, timezones[beach_id], now)
    ]
    async with database.begin() as connection:
        result = await upsert_beach_profiles(connection, profiles, now=now)
        await replace_patrol_rosters(connection, rosters, now=now)
        await reset_reports(connection, result.beach_ids, timezones, now)


def read_sample_profiles() -> list[BeachProfile]:
    return read_csv_records(BEACHES_PATH, BEACH_FORMAT).records


def read_patrol_patterns() -> dict[str, PatrolPattern]:
    """Return the pattern of each beach that has a roster, by beach id."""
    with ROSTERS_PATH.open(encoding="utf-8", newline="") as file:
        return {row["beach_id"]: PATROL_PATTERNS[row["pattern"]] for row in csv.DictReader(file)}


def build_rosters(
    beach_id: str, pattern: PatrolPattern, timezone: ZoneInfo, now: datetime
) -> Iterator[PatrolRoster]:
    """Yield a roster for each provider. An empty one clears that provider's stored sessions."""
    start_date = now.astimezone(timezone).date()
    end_date = start_date + ROSTER_HORIZON
    for provider, rules in (
        (PatrolProvider.PAID_LIFEGUARDS, pattern.lifeguards),
        (PatrolProvider.VOLUNTEER_LIFESAVERS, pattern.lifesavers),
    ):
        sessions = generate_sessions(rules, start_date, end_date, timezone)
        yield PatrolRoster(
            beach_id=beach_id,
            provider=provider,
            start_date=start_date,
            end_date=end_date,
            source=SAMPLE_SOURCE,
            sessions=[RosterSession(start=start, end=end) for start, end in sessions],
        )


async def reset_reports(
    connection: AsyncConnection,
    stored_beach_ids: Mapping[str, str],
    timezones: Mapping[str, ZoneInfo],
    now: datetime,
) -> None:
    """Upsert the reports directly: publishing them would send alerts and mail at each start."""
    rows = [
        build_report_row(report, now, timezones[report.beach_id])
        | {"beach_id": stored_beach_ids[report.beach_id]}
        for report in SAMPLE_REPORTS
    ]
    await upsert_rows(connection, HazardReport, rows)
