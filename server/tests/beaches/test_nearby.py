from datetime import timedelta

import pytest

from tests.builders import BONDI, NOW, build_position, parse_local_time


async def get_nearby(client, **parameters):
    response = await client.get("/beaches/nearby", params=BONDI | parameters)
    assert response.status_code == 200
    return response.json()


async def list_ids(client, **parameters):
    return [beach["id"] for beach in (await get_nearby(client, **parameters))["beaches"]]


async def get_first_beach(client):
    return (await get_nearby(client))["beaches"][0]


async def test_lists_the_nearest_20_in_ascending_distance(client, rows):
    for distance_km in reversed(range(25)):
        await rows.add_beach(f"beach-{distance_km}", **build_position(distance_km))
    assert await list_ids(client) == [f"beach-{distance_km}" for distance_km in range(20)]


async def test_orders_by_great_circle_distance_and_not_by_degrees(client, rows):
    await rows.add_beach("north", lat=BONDI["lat"] + 0.10)
    await rows.add_beach("east", lng=BONDI["lng"] + 0.11)
    assert await list_ids(client) == ["east", "north"]


async def test_radius_is_100_km(client, rows):
    await rows.add_beach("inside", **build_position(99.95))
    await rows.add_beach("outside", **build_position(100.05))
    assert await list_ids(client) == ["inside"]


async def test_inland_position_gives_an_empty_response(client, rows):
    await rows.add_beach()
    assert await get_nearby(client, lat=-23.7, lng=133.9) == {
        "beaches": [],
        "nearestPatrolledBeach": None,
        "timezones": {},
    }


async def test_takes_one_statement(client, rows, executed_statements):
    await rows.add_beach()
    await get_nearby(client)
    assert len(executed_statements) == 1


async def test_lists_unended_sessions_that_start_within_48_hours(client, rows):
    await rows.add_beach()
    for start_hours in (48, 47, -7, -8):
        await rows.add_session(starts_at=NOW + timedelta(hours=start_hours))
    sessions = (await get_first_beach(client))["patrolSessions"]
    assert [session["start"] for session in sessions] == [
        "2027-01-15T16:00:00Z",
        "2027-01-17T22:00:00Z",
    ]


async def test_lists_overlapping_sessions_of_both_providers(client, rows):
    await rows.add_beach()
    await rows.add_session(provider="volunteerLifesavers")
    await rows.add_session(provider="paidLifeguards")
    sessions = (await get_first_beach(client))["patrolSessions"]
    assert [session["provider"] for session in sessions] == [
        "paidLifeguards",
        "volunteerLifesavers",
    ]


async def test_next_session_can_be_beyond_48_hours(client, rows):
    await rows.add_beach()
    for day_count in (0, 14, 7):
        await rows.add_session(starts_at=NOW + timedelta(days=day_count))
    assert (await get_first_beach(client))["nextPatrolSession"] == {
        "beachId": "bondi-beach",
        "provider": "paidLifeguards",
        "start": "2027-01-22T23:00:00Z",
        "end": "2027-01-23T07:00:00Z",
        "timezone": "Australia/Sydney",
    }


async def test_report_disappears_at_its_expiry(client, rows, clock):
    await rows.add_beach()
    await rows.add_report(expires_at=NOW + timedelta(minutes=1))
    assert len((await get_first_beach(client))["activeReports"]) == 1
    clock.advance_time(minutes=1)
    assert (await get_first_beach(client))["activeReports"] == []


async def test_lifted_report_is_hidden(client, rows):
    await rows.add_beach()
    await rows.add_report(lifted_at=NOW)
    assert (await get_first_beach(client))["activeReports"] == []


async def test_report_note_and_unknown_type_are_returned_as_stored(client, rows):
    note = 'A "red" tide\\ <b>\n🌊'
    await rows.add_beach()
    await rows.add_report(type="algae", note=note)
    [report] = (await get_first_beach(client))["activeReports"]
    assert (report["type"], report["note"]) == ("algae", note)


async def test_patrolled_only_applies_before_the_limit(client, rows):
    for distance_km in range(22):
        await rows.add_beach(f"beach-{distance_km}", **build_position(distance_km))
    await rows.add_session("beach-21")
    assert await list_ids(client, patrolledOnly=True) == ["beach-21"]


@pytest.mark.parametrize(
    ("report", "expected_ids"),
    [({"type": "closure"}, []), ({"type": "shark", "severity": "major"}, ["bondi-beach"])],
)
async def test_patrolled_only_omits_a_beach_only_for_a_closure(client, rows, report, expected_ids):
    await rows.add_beach()
    await rows.add_session()
    await rows.add_report(**report)
    assert await list_ids(client, patrolledOnly=True) == expected_ids


@pytest.mark.parametrize(
    ("timezone", "current_time", "session_start", "is_listed"),
    [
        ("Australia/Sydney", "2027-01-16T16:59", "2027-01-16T09:00", True),
        ("Australia/Sydney", "2027-01-16T17:00", "2027-01-16T09:00", False),
        # The session is on the same UTC date, but on the next local date.
        ("Australia/Sydney", "2027-01-16T18:00", "2027-01-17T09:00", False),
        ("Australia/Sydney", "2027-01-17T00:30", "2027-01-17T09:00", True),
        ("Australia/Perth", "2027-01-16T23:30", "2027-01-17T09:00", False),
        # 4 April lasts 25 hours, and 3 October lasts 23.
        ("Australia/Sydney", "2027-04-04T00:10", "2027-04-04T23:30", True),
        ("Australia/Sydney", "2027-10-03T00:10", "2027-10-04T00:00", False),
    ],
)
async def test_patrolled_only_covers_the_rest_of_the_local_day(
    client, rows, clock, timezone, current_time, session_start, is_listed
):
    await rows.add_beach(timezone=timezone)
    await rows.add_session(starts_at=parse_local_time(session_start, timezone))
    clock.set_time(parse_local_time(current_time, timezone))
    assert bool(await list_ids(client, patrolledOnly=True)) == is_listed


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", "91"), ("lat", "nan"), ("lng", "inf"), ("lng", "east"), ("patrolledOnly", "maybe")],
)
async def test_invalid_parameter_is_named(client, name, value):
    response = await client.get("/beaches/nearby", params=BONDI | {name: value})
    assert response.status_code == 422
    assert [field["name"] for field in response.json()["error"]["fields"]] == [name]
