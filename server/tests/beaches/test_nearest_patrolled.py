from datetime import timedelta

import pytest

from tests.builders import BONDI, NOW, build_position


@pytest.fixture(params=["/beaches/nearby", "/beaches/bondi-beach"])
async def get_suggested_id(request, client, rows):
    await rows.add_beach()

    async def get_suggested_id():
        beach = (await client.get(request.param, params=BONDI)).json()["nearestPatrolledBeach"]
        return beach and beach["id"]

    return get_suggested_id


async def add_patrolled_beach(rows, beach_id, distance_km, start_hours=0):
    await rows.add_beach(beach_id, **build_position(distance_km))
    await rows.add_session(beach_id, NOW + timedelta(hours=start_hours))


async def test_prefers_a_patrol_in_progress_to_a_nearer_later_one(rows, get_suggested_id):
    await add_patrolled_beach(rows, "later", 1, start_hours=1)
    await add_patrolled_beach(rows, "far", 60)
    await add_patrolled_beach(rows, "near", 50)
    assert await get_suggested_id() == "near"


async def test_falls_back_to_the_nearest_patrol_within_24_hours(rows, get_suggested_id):
    await add_patrolled_beach(rows, "ended", 1, start_hours=-8)
    await add_patrolled_beach(rows, "too-late", 2, start_hours=24)
    await add_patrolled_beach(rows, "tomorrow", 3, start_hours=23)
    await add_patrolled_beach(rows, "sooner-but-farther", 4, start_hours=1)
    assert await get_suggested_id() == "tomorrow"


async def test_looks_past_the_20_listed_beaches(rows, get_suggested_id):
    for index in range(20):
        await rows.add_beach(f"unpatrolled-{index}")
    await add_patrolled_beach(rows, "far", 99)
    assert await get_suggested_id() == "far"


async def test_is_null_beyond_100_km(rows, get_suggested_id):
    await add_patrolled_beach(rows, "far", 101)
    assert await get_suggested_id() is None


@pytest.mark.parametrize(
    ("report", "expected_id"),
    [
        ({"type": "closure"}, "far"),
        ({"severity": "major"}, "far"),
        ({"severity": "info"}, "near"),
        ({"type": "closure", "expires_at": NOW}, "near"),
    ],
)
async def test_skips_an_active_closure_or_major_report(rows, get_suggested_id, report, expected_id):
    await add_patrolled_beach(rows, "near", 1)
    await add_patrolled_beach(rows, "far", 2)
    await rows.add_report("near", **report)
    assert await get_suggested_id() == expected_id


async def test_detail_never_suggests_the_same_beach(client, rows):
    await add_patrolled_beach(rows, "only", 0)
    assert (await client.get("/beaches/only")).json()["nearestPatrolledBeach"] is None


async def test_response_has_the_timezone_of_a_suggestion_across_a_border(client, rows):
    await rows.add_beach("duranbah")
    await rows.add_beach("coolangatta", timezone="Australia/Brisbane")
    await rows.add_session("coolangatta")
    timezones = (await client.get("/beaches/duranbah")).json()["timezones"]
    assert set(timezones) == {"Australia/Brisbane", "Australia/Sydney"}
