HEADER = "id,name,kind,lat,lng\n"


async def test_state_timezone_and_coastal_flag_come_from_the_position(cli):
    content = HEADER + "lorne,Lorne,Town,-38.54,143.98\nmildura,Mildura,City,-34.2,142.14"
    await cli.import_file("places", content)
    assert await cli.fetch_rows("SELECT state, timezone, is_coastal FROM places ORDER BY id") == [
        ("VIC", "Australia/Melbourne", True),
        ("VIC", "Australia/Melbourne", False),
    ]


async def test_namesake_is_updated_and_keeps_its_id_and_population(cli, rows):
    await rows.add_place("bondi", population=10_000)
    await cli.import_file("places", HEADER + "suburb-1,Bondi,town,-33.89,151.26")
    assert await cli.fetch_rows("SELECT id, lng, population FROM places") == [
        ("bondi", 151.26, 10_000)
    ]


async def test_suburb_named_after_a_beach_is_another_place(cli, rows):
    await rows.add_place("bondi")
    output = await cli.import_file("places", HEADER + "suburb-1,Bondi Beach,town,-33.89,151.27")
    assert "1 places created" in output


async def test_repeat_changes_nothing(cli, rows):
    await rows.add_place("bondi")
    content = HEADER + "a,Bondi,town,-33.89,151.26\nb,Bondi,town,-33.8,151.2"
    await cli.import_file("places", content)
    assert "2 places unchanged" in await cli.import_file("places", content)


async def test_repeated_id_is_refused(cli):
    content = HEADER + "a,Lorne,town,-38.54,143.98\n" * 2
    assert "line 3, column id" in await cli.import_file("places", content, exit_code=1)


async def test_region_does_not_replace_a_town_of_its_name(cli, rows):
    await rows.add_place("kiama", lat=-34.67, lng=150.85)
    await cli.import_file("places", HEADER + "lga-1,Kiama,region,-34.69,150.75")
    query = "SELECT id, kind FROM places ORDER BY id"
    assert await cli.fetch_rows(query) == [("kiama", "town"), ("lga-1", "region")]
