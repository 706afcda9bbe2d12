from datetime import timedelta

import pytest

from tests.builders import NOW

PUSH_ID_HEADER = {"X-Push-Id": "0123456789abcdef" * 2}


@pytest.fixture(autouse=True)
async def add_pair(rows):
    await rows.add_beach("kept")
    await rows.add_beach("duplicate", hazard_rating=8, hazard_rating_source="Council")


async def merge_pair(cli, *options):
    result = await cli.run_command("merge-beaches", "kept", "duplicate", *options)
    assert result.exit_code == 0, result.output


async def test_old_id_and_its_aliases_open_the_kept_beach(cli, client, rows):
    await rows.add_alias("osm-way-1", "duplicate")
    await merge_pair(cli)
    for beach_id in ("duplicate", "osm-way-1"):
        assert (await client.get(f"/beaches/{beach_id}")).json()["beach"]["id"] == "kept"


async def test_sessions_move_without_repeats(cli, client, rows):
    await rows.add_session("kept")
    await rows.add_session("duplicate")
    await rows.add_session("duplicate", starts_at=NOW + timedelta(days=1))
    await merge_pair(cli)
    beach = (await client.get("/beaches/kept")).json()["beach"]
    assert (len(beach["patrolSessions"]), beach["rosterEndDate"]) == (2, "2027-01-17")


async def test_follower_of_the_old_id_gets_the_alerts_of_both(cli, client, rows):
    await client.put("/follows/duplicate", headers=PUSH_ID_HEADER)
    await rows.add_report("duplicate", type="closure")
    await merge_pair(cli)
    await rows.add_report("kept", severity="major")
    alerts = (await client.get("/alerts", headers=PUSH_ID_HEADER)).json()["alerts"]
    assert sorted(alert["level"] for alert in alerts) == ["closure", "major"]


async def test_gaps_are_filled_with_their_source(cli):
    await merge_pair(cli)
    query = "SELECT name, hazard_rating, hazard_rating_source FROM beaches"
    assert await cli.fetch_rows(query) == [("Kept", 8, "Council")]


async def test_service_profile_replaces_open_data(cli, rows):
    await rows.add_beach("osm-way-1", origin="open_data")
    await cli.run_command("merge-beaches", "osm-way-1", "duplicate")
    query = "SELECT name, origin FROM beaches WHERE id = 'osm-way-1'"
    assert await cli.fetch_rows(query) == [("Duplicate", "service")]


async def test_import_does_not_bring_the_duplicate_back(cli):
    await merge_pair(cli)
    content = "id,name,lat,lng\nkept,Kept,-33.89,151.27\nduplicate,Duplicate,-33.9,151.27"
    await cli.import_file("beaches", content)
    assert await cli.fetch_rows("SELECT id, name FROM beaches") == [("kept", "Kept")]


async def test_dry_run_keeps_both(cli):
    await merge_pair(cli, "--dry-run")
    assert await cli.fetch_rows("SELECT count(*) FROM beaches") == [(2,)]


@pytest.mark.parametrize(
    ("duplicate_id", "expected_message"),
    [("unknown", "No beach has"), ("kept", "already one beach"), ("distant", "needs --force")],
)
async def test_invalid_pair_is_refused(cli, rows, duplicate_id, expected_message):
    await rows.add_beach("distant", lat=-35.0)
    result = await cli.run_command("merge-beaches", "kept", duplicate_id)
    assert result.exit_code == 1
    assert expected_message in result.output


async def test_force_merges_a_distant_pair(cli, rows):
    await rows.add_beach("distant", lat=-35.0)
    result = await cli.run_command("merge-beaches", "kept", "distant", "--force")
    assert "Committed" in result.output


async def test_overlapping_session_of_the_duplicate_is_dropped(cli, rows):
    await rows.add_session("kept", starts_at=NOW)
    await rows.add_session("duplicate", starts_at=NOW + timedelta(minutes=30))
    await merge_pair(cli)
    assert await cli.fetch_rows("SELECT starts_at FROM patrol_sessions") == [(NOW,)]
