import asyncio
from datetime import date

import pytest

from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.profile_service import upsert_beach_profiles
from tests.builders import BONDI, NOW

BONDI_CSV = "id,name,lat,lng,hazard_rating\nbondi-beach,Bondi Beach,-33.891,151.277,7\n"
EVERY_COLUMN = {
    "id": ("bondi-beach", "bondi-beach"),
    "name": ("Bondi Beach", "Bondi Beach"),
    "area": ("Bondi", "Bondi"),
    "state": ("nsw", "NSW"),
    "lat": ("-33.891", -33.891),
    "lng": ("151.277", 151.277),
    "timezone": ("australia/sydney", "Australia/Sydney"),
    "facing_deg": ("360", 0),
    "is_sheltered": ("No", False),
    "hazard_rating": ("7", 7),
    "hazard_rating_source": ("Council", "Council"),
    "standing_hazards": ("Rips; shore break;rips", ["rips", "shoreBreak"]),
    "facilities": ("none", []),
    "summary": ("Wide.", "Wide."),
    "summary_swimming": ("North end.", "North end."),
    "summary_surfing": ("South end.", "South end."),
    "summary_fishing": ("Ledges.", "Ledges."),
    "summary_source": ("Council", "Council"),
    "summary_reviewed_on": ("3/11/2026", date(2026, 11, 3)),
    "image_url": ("https://example.org/a.jpg", "https://example.org/a.jpg"),
    "tide_station_override": ("none", "none"),
}


async def test_every_column_is_stored_and_a_repeat_changes_nothing(cli):
    cells, expected = zip(*EVERY_COLUMN.values(), strict=True)
    content = f"{','.join(EVERY_COLUMN)}\n{','.join(cells)}"
    query = f"SELECT {','.join(EVERY_COLUMN)}, updated_at FROM beaches"
    await cli.import_file("beaches", content)
    [first_row] = await cli.fetch_rows(query)
    assert first_row[:-1] == expected
    assert "1 beaches unchanged" in await cli.import_file("beaches", content)
    assert await cli.fetch_rows(query) == [first_row]


async def test_imported_beach_is_searchable_by_its_area(cli, client, rows):
    await rows.add_place("waverley")
    await cli.import_file("beaches", BONDI_CSV)
    response = await client.get("/search", params={"query": "bondi waverley"})
    assert [beach["id"] for beach in response.json()["beaches"]] == ["bondi-beach"]


async def test_imported_beach_gets_a_tide_station(cli):
    await cli.import_file("beaches", BONDI_CSV)
    assert await cli.fetch_rows("SELECT tide_station_id IS NOT NULL FROM beaches") == [(True,)]


async def test_missing_column_keeps_its_value(cli, rows):
    await rows.add_beach(summary="Wide.", hazard_rating=3)
    await cli.import_file("beaches", "id,hazard_rating\nbondi-beach,8")
    assert await cli.fetch_rows("SELECT summary, hazard_rating FROM beaches") == [("Wide.", 8)]


async def test_empty_cell_clears_an_optional_value_but_not_the_area(cli, rows):
    await rows.add_beach(hazard_rating=3, area="Bondi")
    await cli.import_file("beaches", "id,hazard_rating,area\nbondi-beach,,")
    assert await cli.fetch_rows("SELECT hazard_rating, area FROM beaches") == [(None, "Bondi")]


async def test_dry_run_counts_but_writes_nothing(cli):
    assert "1 beaches created" in await cli.import_file("beaches", BONDI_CSV, "--dry-run")
    assert await cli.fetch_rows("SELECT id FROM beaches") == []


@pytest.mark.parametrize(
    ("bad_row", "expected_message"),
    [
        ("manly,Manly,-33.8,151.29,high", "line 3, column hazard_rating"),
        ("bondi-beach,Bondi,-33.8,151.29,5", "line 3, column id: 'bondi-beach' appears more"),
        ("tasman,Tasman Sea,-36,158,5", "line 3, column lat: the position is outside"),
    ],
)
async def test_one_bad_row_stops_every_write(cli, bad_row, expected_message):
    assert expected_message in await cli.import_file("beaches", BONDI_CSV + bad_row, exit_code=1)
    assert await cli.fetch_rows("SELECT id FROM beaches") == []


async def test_new_beach_needs_a_name(cli):
    output = await cli.import_file("beaches", "id,lat,lng\nbondy,-33.9,151.2", exit_code=1)
    assert "line 2, column name: required, because beach 'bondy' is new" in output


async def test_new_id_of_a_stored_beach_becomes_its_alias(cli, client, rows):
    await rows.add_beach("bondi", name="Bondi")
    await cli.import_file("beaches", BONDI_CSV)
    beach = (await client.get("/beaches/bondi-beach")).json()["beach"]
    assert (beach["id"], beach["hazardRating"]) == ("bondi", 7)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ("-28.1664,153.5375", ("Coolangatta", "QLD", "Australia/Brisbane")),
        ("-28.1685,153.5520", ("Tweed Heads", "NSW", "Australia/Sydney")),
        ("-28.6400,153.6200", ("Near Tweed Heads", "NSW", "Australia/Sydney")),
        ("-31.5180,159.0660", ("Remote coast", "NSW", "Australia/Lord_Howe")),
    ],
)
async def test_area_state_and_timezone_come_from_the_position(cli, rows, position, expected):
    await rows.add_place("coolangatta", state="QLD", lat=-28.168, lng=153.545)
    await rows.add_place("tweed-heads", lat=-28.176, lng=153.541)
    await cli.import_file("beaches", f"id,name,lat,lng\na,Beach,{position}")
    assert await cli.fetch_rows("SELECT area, state, timezone FROM beaches") == [expected]


async def test_concurrent_writers_create_one_beach(cli, database):
    async def publish_beach(beach_id):
        async with database.begin() as connection:
            profile = BeachProfile(id=beach_id, name="Bondi Beach", **BONDI)
            await upsert_beach_profiles(connection, [profile], now=NOW)

    await asyncio.gather(*(publish_beach(f"bondi-{index}") for index in range(4)))
    assert await cli.fetch_rows("SELECT count(*) FROM beaches") == [(1,)]


async def test_position_corrected_across_a_border_changes_the_timezone(cli):
    await cli.import_file("beaches", "id,name,lat,lng\na,Duranbah,-28.1664,153.5375")
    await cli.import_file("beaches", "id,lat,lng\na,-28.1685,153.5520")
    query = "SELECT state, timezone FROM beaches"
    assert await cli.fetch_rows(query) == [("NSW", "Australia/Sydney")]


async def test_move_within_a_timezone_keeps_the_published_area_and_state(cli, rows):
    await rows.add_beach(area="Booderee", state="JBT")
    await cli.import_file("beaches", "id,lat,lng\nbondi-beach,-35.13,150.72")
    assert await cli.fetch_rows("SELECT area, state FROM beaches") == [("Booderee", "JBT")]


async def test_service_position_replaces_the_area_of_open_data(cli, rows):
    await rows.add_place("waverley")
    await rows.add_beach("osm-way-1", name="Bondi", area="Bronte", lat=-33.91, origin="open_data")
    await cli.import_file("beaches", BONDI_CSV)
    assert await cli.fetch_rows("SELECT area FROM beaches") == [("Waverley",)]


async def test_stored_beach_cannot_move_out_to_sea(cli, rows):
    await rows.add_beach()
    output = await cli.import_file("beaches", "id,lat,lng\nbondi-beach,-33.9,161.2", exit_code=1)
    assert "line 2, column lat: the position is outside" in output


async def test_state_that_contradicts_the_position_needs_a_timezone(cli):
    content = "id,name,state,lat,lng\na,Froggy Beach,QLD,-28.1685,153.5520"
    output = await cli.import_file("beaches", content, exit_code=1)
    assert "line 2, column state: the position is in NSW, not QLD" in output


async def test_jervis_bay_territory_takes_the_timezone_of_new_south_wales(cli):
    await cli.import_file("beaches", "id,name,state,lat,lng\na,Murrays Beach,JBT,-35.125,150.757")
    assert await cli.fetch_rows("SELECT timezone FROM beaches") == [("Australia/Sydney",)]


async def test_cleared_values_are_counted(cli, rows):
    await rows.add_beach(hazard_rating=3, standing_hazards=["rips"])
    content = "id,hazard_rating,standing_hazards,summary\nbondi-beach,,,"
    assert "2 stored values cleared" in await cli.import_file("beaches", content, "--dry-run")


async def test_new_id_that_overwrites_a_service_beach_is_named(cli, rows, caplog):
    await rows.add_beach("bondi", name="Bondi")
    await cli.import_file("beaches", BONDI_CSV, "--dry-run")
    assert "bondi-beach overwrites bondi (Bondi)" in caplog.text


async def test_second_row_of_one_beach_is_counted_as_skipped(cli, rows):
    await rows.add_beach()
    await rows.add_alias("old-bondi")
    output = await cli.import_file("beaches", "id,hazard_rating\nbondi-beach,7\nold-bondi,3")
    assert "1 rows skipped" in output


async def test_import_leaves_no_pending_search_index_entries(cli):
    await cli.import_file("beaches", BONDI_CSV)
    assert await cli.fetch_rows("SELECT gin_clean_pending_list('ix_beaches_search_name')") == [(0,)]
