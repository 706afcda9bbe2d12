from datetime import date, timedelta

import pytest

from flagside.beaches.rating import get_hazard_label
from tests.builders import NOW, parse_local_time


async def get_beach(client, beach_id="bondi-beach", **parameters):
    response = await client.get(f"/beaches/{beach_id}", params=parameters)
    assert response.status_code == 200
    return response.json()["beach"]


async def add_daily_sessions(rows, first_date, day_count):
    await rows.add_beach()
    for day_index in range(day_count):
        day = first_date + timedelta(days=day_index)
        await rows.add_session(starts_at=parse_local_time(f"{day}T09:00"))


def list_starts(beach):
    return [session["start"] for session in beach["patrolSessions"]]


def test_each_rating_has_its_label():
    expected = ["low"] * 3 + ["moderate"] * 3 + ["high"] * 2 + ["extreme"] * 2
    assert [get_hazard_label(rating) for rating in range(1, 11)] == expected


async def test_returns_the_published_profile(client, rows):
    await rows.add_beach(
        hazard_rating=8,
        summary="A wide bay.",
        summary_reviewed_on=date(2026, 11, 2),
        standing_hazards=["rips"],
        facilities=[],
        facing_deg=150,
    )
    expected = {
        "hazardRating": 8,
        "hazardLabel": "high",
        "summary": "A wide bay.",
        "summaryReviewedOn": "2026-11-02",
        "standingHazards": ["rips"],
        "facilities": [],
        "facingDeg": 150,
    }
    assert expected.items() <= (await get_beach(client)).items()


async def test_unpublished_values_are_null(client, rows):
    await rows.add_beach()
    names = ("hazardRating", "hazardLabel", "summary", "facilities", "rosterEndDate")
    assert dict.fromkeys(names).items() <= (await get_beach(client)).items()


async def test_takes_one_statement(client, rows, executed_statements):
    await rows.add_beach()
    await get_beach(client)
    assert len(executed_statements) == 1


async def test_sessions_cover_eight_local_dates_across_a_clock_change(client, rows, clock):
    await add_daily_sessions(rows, date(2027, 4, 2), 11)
    clock.set_time(parse_local_time("2027-04-03T23:30"))
    assert list_starts(await get_beach(client)) == [
        "2027-04-02T22:00:00Z",
        *(f"2027-04-{day:02}T23:00:00Z" for day in range(3, 10)),
    ]


async def test_today_changes_at_local_midnight(client, rows, clock):
    await add_daily_sessions(rows, date(2027, 1, 16), 2)
    clock.set_time(parse_local_time("2027-01-17T00:30"))
    assert list_starts(await get_beach(client)) == ["2027-01-16T22:00:00Z"]


async def test_date_adds_only_that_local_date(client, rows):
    await add_daily_sessions(rows, date(2027, 3, 1), 3)
    assert list_starts(await get_beach(client, date="2027-03-02")) == ["2027-03-01T22:00:00Z"]


async def test_date_within_the_week_repeats_no_session(client, rows):
    await add_daily_sessions(rows, date(2027, 1, 17), 1)
    assert len(list_starts(await get_beach(client, date="2027-01-17"))) == 1


@pytest.mark.parametrize("value", ["0", "0001-01-01", "9999-12-31", "16/01/2027"])
async def test_invalid_date_is_named(client, value):
    response = await client.get("/beaches/bondi-beach", params={"date": value})
    assert response.json()["error"]["fields"][0]["name"] == "date"


@pytest.mark.parametrize(
    ("reports", "expected"),
    [
        ([{"lifted_at": NOW - timedelta(hours=1)}], "2027-01-15T22:00:00Z"),
        ([{"expires_at": NOW - timedelta(hours=2), "lifted_at": NOW}], "2027-01-15T21:00:00Z"),
        ([{"expires_at": NOW - timedelta(hours=25)}], None),
        ([{"lifted_at": NOW}, {}], None),
    ],
    ids=["lifted", "expired before it was lifted", "over a day ago", "closed again"],
)
async def test_reopened_at_is_the_end_of_a_recent_closure(client, rows, reports, expected):
    await rows.add_beach()
    for report in reports:
        await rows.add_report(type="closure", **report)
    assert (await get_beach(client))["reopenedAt"] == expected


async def test_merged_id_gives_the_current_beach(client, rows):
    await rows.add_beach()
    await rows.add_alias("bondi")
    assert (await get_beach(client, "bondi"))["id"] == "bondi-beach"


async def test_unknown_id_gives_404(client):
    response = await client.get("/beaches/atlantis")
    assert (response.status_code, response.json()["error"]["code"]) == (404, "beach_not_found")


async def test_id_with_nul_is_refused(client):
    assert (await client.get("/beaches/a%00b")).status_code == 422
