from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, strategies

from flagside.search.patrol_filter import require_searchable_date
from tests.builders import NOW, parse_local_time


async def add_patrolled_beach(rows, beach_id, local_start, timezone="Australia/Sydney"):
    """Add a beach with one session of 8 hours."""
    await rows.add_beach(beach_id, timezone=timezone, area="Testville")
    await rows.add_session(beach_id, parse_local_time(local_start, timezone))


@pytest.mark.parametrize(
    ("time", "expected_count"), [("08:59", 0), ("09:00", 2), ("16:30", 2), ("17:00", 0)]
)
async def test_time_is_local_to_each_beach(rows, find_beach_ids, time, expected_count):
    await add_patrolled_beach(rows, "coolangatta", "2027-01-23T09:00", "Australia/Brisbane")
    await add_patrolled_beach(rows, "duranbah", "2027-01-23T09:00", "Australia/Sydney")

    assert len(await find_beach_ids("testville", date="2027-01-23", time=time)) == expected_count


@pytest.mark.parametrize(
    ("local_date", "expected"), [("2027-01-22", []), ("2027-01-23", ["early"]), ("2027-01-24", [])]
)
async def test_date_is_local_to_the_beach(rows, find_beach_ids, local_date, expected):
    await add_patrolled_beach(rows, "early", "2027-01-23T01:00")

    assert await find_beach_ids("early", date=local_date) == expected


@pytest.mark.parametrize(("time", "expected"), [("08:30", []), ("16:30", ["bondi"])])
async def test_time_follows_the_end_of_daylight_saving(rows, find_beach_ids, time, expected):
    await add_patrolled_beach(rows, "bondi", "2027-04-04T09:00")

    assert await find_beach_ids("bondi", date="2027-04-04", time=time) == expected


async def test_filter_applies_before_the_limit(rows, find_beach_ids):
    for index in range(21):
        await add_patrolled_beach(rows, f"testville-{index}", "2027-01-24T09:00")
    await add_patrolled_beach(rows, "last", "2027-01-23T09:00")

    assert await find_beach_ids("testville", date="2027-01-23") == ["last"]


async def test_unpatrolled_match_is_not_replaced_by_a_similar_name(rows, find_beach_ids):
    await rows.add_beach("shelly-beach")
    await add_patrolled_beach(rows, "shelley-beach", "2027-01-23T09:00")

    assert await find_beach_ids("shelly", date="2027-01-23") == []


async def test_item_has_the_current_sessions_and_all_of_the_date(rows, search):
    await add_patrolled_beach(rows, "bondi", "2027-01-16T09:00")
    local_starts = ["2027-01-22T09:00", "2027-01-23T06:00", "2027-01-23T15:00"]
    for local_start in local_starts:
        await rows.add_session("bondi", parse_local_time(local_start))

    (beach,) = (await search("bondi", date="2027-01-23", time="07:00"))["beaches"]

    assert [datetime.fromisoformat(session["start"]) for session in beach["patrolSessions"]] == [
        parse_local_time(local_start) for local_start in ["2027-01-16T09:00", *local_starts[1:]]
    ]


async def test_beach_that_is_closed_now_is_listed_with_its_closure(rows, search):
    await add_patrolled_beach(rows, "bondi", "2027-01-23T09:00")
    await rows.add_report("bondi", type="closure")

    (beach,) = (await search("bondi", date="2027-01-23"))["beaches"]

    assert [report["type"] for report in beach["activeReports"]] == ["closure"]


@pytest.mark.parametrize(
    ("roster_end_date", "expected_count"),
    [(None, 1), (date(2027, 1, 22), 1), (date(2027, 1, 23), 0)],
)
async def test_beach_without_a_roster_for_the_date_is_counted(
    rows, search, roster_end_date, expected_count
):
    await rows.add_beach("bondi", roster_end_date=roster_end_date)
    await rows.add_beach("unmatched")

    results = await search("bondi", date="2027-01-23")

    assert (results["beaches"], results["unpublishedCount"]) == ([], expected_count)


async def test_places_are_not_filtered(rows, find_place_ids):
    await rows.add_place("lorne", is_coastal=True)

    assert await find_place_ids("lorne", date="2027-01-23") == ["lorne"]


@given(
    minute_count=strategies.integers(0, 366 * 24 * 60),
    timezone=strategies.sampled_from(["Etc/GMT+12", "Australia/Sydney", "Pacific/Kiritimati"]),
    day_count=strategies.sampled_from([0, 180]),
)
def test_every_device_can_pick_its_own_first_and_last_date(minute_count, timezone, day_count):
    now = NOW + timedelta(minutes=minute_count)
    picked_date = now.astimezone(ZoneInfo(timezone)).date() + timedelta(days=day_count)

    assert require_searchable_date(picked_date, now) is None


@pytest.mark.parametrize("local_date", ["2027-01-14", "2027-07-16", "0001-01-01", "9999-12-31"])
async def test_date_out_of_range_is_refused_with_the_range(client, local_date):
    response = await client.get("/search", params={"query": "bondi", "date": local_date})

    assert response.status_code == 422
    assert "180 days ahead (2027-01-15 to 2027-07-15)" in response.json()["error"]["message"]


@pytest.mark.parametrize(
    ("parameters", "field_name"),
    [
        ({"time": "10:00"}, "date"),
        ({"date": "2027-02-30"}, "date"),
        ({"date": "2027-01-23", "time": "24:00"}, "time"),
        ({"date": "2027-01-23", "time": "10:00+11:00"}, "time"),
        ({"date": "2027-01-23", "time": "10:00\n"}, "time"),
    ],
)
async def test_invalid_filter_names_its_parameter(client, parameters, field_name):
    response = await client.get("/search", params={"query": "bondi", **parameters})

    assert response.status_code == 422
    assert response.json()["error"]["fields"][0]["name"] == field_name
