import pytest

from flagside.beaches.merging import merge_beaches
from flagside.beaches.write_errors import InvalidRecordsError
from flagside.patrols.roster_schemas import PatrolRoster
from flagside.patrols.roster_service import replace_patrol_rosters
from tests.builders import NOW, parse_local_time

JANUARY = ("2027-01-01", "2027-01-31")
FEBRUARY = ("2027-02-01", "2027-02-28")
MARCH = ("2027-03-01", "2027-03-31")
BOUNDS = {"south": -34, "west": 151, "north": -33, "east": 152}


@pytest.fixture(autouse=True)
async def add_bondi(rows):
    await rows.add_beach()


async def publish_ranges(database, ranges, beach_id="bondi-beach"):
    for start_date, end_date in ranges:
        roster = PatrolRoster(
            beach_id=beach_id,
            provider="paidLifeguards",
            start_date=start_date,
            end_date=end_date,
            sessions=[],
        )
        async with database.begin() as connection:
            await replace_patrol_rosters(connection, [roster], now=NOW)


async def get_end_date(client):
    return (await client.get("/beaches/bondi-beach")).json()["beach"]["rosterEndDate"]


@pytest.mark.parametrize(
    ("ranges", "expected"),
    [
        ([JANUARY, FEBRUARY], "2027-02-28"),
        ([JANUARY, MARCH], "2027-01-31"),
        ([MARCH, JANUARY], "2027-01-31"),
        ([JANUARY, MARCH, FEBRUARY], "2027-03-31"),
        ([MARCH], "2027-01-15"),
    ],
)
async def test_end_date_stops_before_the_first_uncovered_date(client, database, ranges, expected):
    await publish_ranges(database, ranges)
    assert await get_end_date(client) == expected


async def test_end_date_advances_when_the_gap_has_passed(client, clock, database):
    await publish_ranges(database, [JANUARY, MARCH])
    clock.set_time(parse_local_time("2027-03-01 00:00"))
    assert await get_end_date(client) == "2027-03-31"


async def test_pin_end_date_stops_before_a_gap(client, database):
    await publish_ranges(database, [JANUARY, MARCH])
    [pin] = (await client.get("/beaches/in-bounds", params=BOUNDS)).json()["beaches"]
    assert pin["rosterEndDate"] == "2027-01-31"


@pytest.mark.parametrize(("search_date", "expected"), [("2027-02-10", 1), ("2027-03-10", 0)])
async def test_search_counts_a_gap_as_unpublished(client, database, search_date, expected):
    await publish_ranges(database, [JANUARY, MARCH])
    response = await client.get("/search", params={"query": "bondi", "date": search_date})
    assert response.json()["unpublishedCount"] == expected


async def test_merge_covers_only_the_dates_of_either_beach(client, database, rows):
    await rows.add_beach("duplicate")
    await publish_ranges(database, [JANUARY])
    await publish_ranges(database, [MARCH], "duplicate")
    async with database.begin() as connection:
        await merge_beaches(connection, "bondi-beach", "duplicate", now=NOW)
    assert await get_end_date(client) == "2027-01-31"


async def test_roster_decades_ahead_is_refused(database):
    with pytest.raises(InvalidRecordsError, match="days from now"):
        await publish_ranges(database, [("2072-01-01", "2072-01-31")])
