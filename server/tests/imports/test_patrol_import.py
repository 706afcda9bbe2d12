from datetime import date

import pytest

HEADER = "beach_id,provider,date,start,end\n"
WEEKEND = (
    HEADER
    + "bondi-beach,lifeguards,15/1/2027,9:00,17:00\n"
    + "bondi-beach,lifeguards,16/1/2027,9:00,17:00\n"
    + "bondi-beach,lifeguards,17/1/2027,9:00,17:00\n"
)


@pytest.fixture(autouse=True)
async def add_bondi(rows):
    await rows.add_beach()


async def list_utc_starts(cli):
    query = "SELECT to_char(starts_at, 'MM-DD HH24:MI') FROM patrol_sessions ORDER BY starts_at"
    return [start for (start,) in await cli.fetch_rows(query)]


async def list_local_days(cli):
    query = "SELECT starts_at AT TIME ZONE 'Australia/Sydney' FROM patrol_sessions ORDER BY 1"
    return [start.day for (start,) in await cli.fetch_rows(query)]


async def test_local_times_follow_the_beach_across_a_clock_change(cli):
    content = "".join(f"bondi-beach,lifeguards,{day}/4/2027,9am,5pm\n" for day in (3, 4))
    await cli.import_file("patrols", HEADER + content)
    assert await list_utc_starts(cli) == ["04-02 22:00", "04-03 23:00"]


async def test_time_with_an_offset_is_an_instant(cli):
    row = "bondi-beach,lifeguards,2027-01-15T22:00Z,2027-01-16T06:00Z"
    await cli.import_file("patrols", f"beach_id,provider,start,end\n{row}")
    assert await list_utc_starts(cli) == ["01-15 22:00"]
    assert await cli.fetch_rows("SELECT roster_end_date FROM beaches") == [(date(2027, 1, 16),)]


async def test_roster_sets_its_end_date_and_source(cli):
    await cli.import_file("patrols", WEEKEND, "--source", "Council", "--to", "31/1/2027")
    query = "SELECT roster_end_date, patrol_source FROM beaches"
    assert await cli.fetch_rows(query) == [(date(2027, 1, 31), "Council")]


async def test_earlier_correction_keeps_later_sessions_and_the_end_date(cli):
    await cli.import_file("patrols", WEEKEND)
    await cli.import_file("patrols", HEADER + "bondi-beach,lifeguards,15/1/2027,8:00,12:00")
    assert await list_utc_starts(cli) == ["01-14 21:00", "01-15 22:00", "01-16 22:00"]
    assert await cli.fetch_rows("SELECT roster_end_date FROM beaches") == [(date(2027, 1, 17),)]


async def test_session_left_out_of_the_range_is_cancelled(cli):
    await cli.import_file("patrols", WEEKEND)
    lines = [line for line in WEEKEND.splitlines() if "16/1" not in line]
    assert "1 sessions removed" in await cli.import_file("patrols", "\n".join(lines))
    assert await list_local_days(cli) == [15, 17]


async def test_row_without_times_cancels_its_date(cli):
    await cli.import_file("patrols", WEEKEND)
    await cli.import_file("patrols", HEADER + "bondi-beach,lifeguards,17/1/2027,,")
    assert await list_local_days(cli) == [15, 16]


async def test_other_providers_sessions_are_kept(cli):
    await cli.import_file("patrols", WEEKEND)
    await cli.import_file("patrols", WEEKEND.replace("lifeguards", "Volunteer lifesavers"))
    assert await list_local_days(cli) == [15, 15, 16, 16, 17, 17]


async def test_repeat_changes_nothing(cli):
    query = "SELECT updated_at, s.* FROM beaches, patrol_sessions s ORDER BY starts_at"
    await cli.import_file("patrols", WEEKEND)
    expected = await cli.fetch_rows(query)
    assert "3 sessions unchanged" in await cli.import_file("patrols", WEEKEND)
    assert await cli.fetch_rows(query) == expected


async def test_alias_names_its_beach(cli, rows):
    await rows.add_alias("old-bondi")
    await cli.import_file("patrols", WEEKEND.replace("bondi-beach", "old-bondi"))
    assert await list_local_days(cli) == [15, 16, 17]


@pytest.mark.parametrize(
    ("bad_row", "expected_message"),
    [
        ("bondy,lifeguards,18/1/2027,9:00,17:00", "column beach_id: no beach has the id 'bondy'"),
        ("bondi-beach,lifeguards,18/1/2027,9:00,5:00", "column end: 2027-01-18 05:00:00 is not"),
        ("bondi-beach,lifeguards,18/1/2027,9:00,", "column end: must have a value"),
        ("bondi-beach,lifeguards,,9:00,17:00", "column start: needs a date"),
        ("bondi-beach,lifeguards,1/18/2027,9:00,17:00", "column date: expected a date"),
        ("bondi-beach,lifeguards,17/1/2027,9:00,12:00", "column start: another session"),
        ("bondi-beach,lifeguards,18/1/2027,19/1/2027 9:00,17:00", "column start: the start is on"),
        ("bondi-beach,lifeguards,18/1/2027,9:00,20/1/2027 9:00", "column end: a session lasts"),
        ("bondi-beach,lifeguards,,1/1/0001 9:00,17:00", "column start: year must be"),
    ],
)
async def test_one_bad_row_stops_every_write(cli, bad_row, expected_message):
    output = await cli.import_file("patrols", WEEKEND + bad_row, exit_code=1)
    assert f"line 5, {expected_message}" in output
    assert await list_utc_starts(cli) == []


@pytest.mark.parametrize("clock_change_date", ["4/4/2027", "3/10/2027"])
async def test_skipped_or_repeated_local_time_is_refused(cli, clock_change_date):
    content = f"{HEADER}bondi-beach,lifeguards,{clock_change_date},2:30,9:00"
    output = await cli.import_file("patrols", content, exit_code=1)
    assert "line 2, column start: a clock change" in output


async def test_session_outside_the_given_range_is_refused(cli):
    output = await cli.import_file("patrols", WEEKEND, "--from", "2027-01-16", exit_code=1)
    assert "line 2, column start: the local date 2027-01-15 is outside" in output


@pytest.mark.parametrize("distant_date", ["18/1/2028", "20/2/2027"])
async def test_distant_row_does_not_cancel_the_sessions_between(cli, distant_date):
    content = f"{WEEKEND}bondi-beach,lifeguards,{distant_date},9:00,17:00"
    output = await cli.import_file("patrols", content, exit_code=1)
    assert "line 5, column date: this beach and provider have no row between 2027-01-17" in output


async def test_given_range_admits_a_long_gap(cli):
    content = WEEKEND + "bondi-beach,lifeguards,20/2/2027,9:00,17:00"
    await cli.import_file("patrols", content, "--from", "1/1/2027", "--to", "28/2/2027")
    assert await list_local_days(cli) == [15, 16, 17, 20]


async def test_roster_of_another_beach_keeps_the_sessions(cli, rows):
    await rows.add_beach("manly-beach")
    await cli.import_file("patrols", WEEKEND)
    content = HEADER + "manly-beach,lifeguards,16/1/2027,,"
    await cli.import_file("patrols", content, "--from", "1/1/2027", "--to", "31/1/2027")
    assert await list_local_days(cli) == [15, 16, 17]
