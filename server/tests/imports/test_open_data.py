import io
import json
from itertools import permutations
from zipfile import ZipFile

import pytest


def build_osm_export(*beaches, **fields):
    elements = [
        {
            "type": "way",
            "id": element_id,
            "center": {"lat": lat, "lon": lng},
            "tags": {"natural": "beach", "name": name},
        }
        for element_id, (name, lat, lng) in enumerate(beaches, 1)
    ]
    return json.dumps({"elements": elements} | fields)


def build_zip(text, member_name="AU.txt"):
    content = io.BytesIO()
    with ZipFile(content, "w") as archive:
        archive.writestr(member_name, text)
    return content.getvalue()


def build_geonames_zip(*features):
    lines = [
        f"{feature_id}\t{name}\t\t\t{lat}\t{lng}\t\t{code}\tAU\t\t02\t\t\t\t0\t\t\t\t2026-10-21\n"
        for feature_id, (code, name, lat, lng) in enumerate(features, 1)
    ]
    return build_zip("".join(lines))


FILES = {
    "osm": build_osm_export(("Bondi Beach", -33.892, 151.278), ("Bronte Beach", -33.904, 151.268)),
    "geonames": build_geonames_zip(
        ("BCH", "Bondi", -33.9, 151.283),
        ("BCH", "Bronte", -33.9, 151.267),
        ("PPLX", "Waverley", -33.9, 151.254),
    ),
    "beaches": "id,name,area,lat,lng,hazard_rating\nbondi,Bondi Beach,Bondi,-33.891,151.277,7",
}


@pytest.mark.parametrize("order", list(permutations(FILES)), ids="-".join)
async def test_import_order_does_not_change_the_beaches(cli, order):
    for importer in order:
        await cli.import_file(importer, FILES[importer])
    assert await cli.fetch_rows(
        "SELECT name, area, lat, hazard_rating FROM beaches ORDER BY 1"
    ) == [
        ("Bondi Beach", "Bondi", -33.891, 7),
        ("Bronte Beach", "Waverley", -33.904, None),
    ]


async def test_second_pass_over_every_file_changes_nothing(cli):
    snapshots = []
    for _ in range(2):
        for importer, content in FILES.items():
            await cli.import_file(importer, content)
        snapshots.append(
            [
                await cli.fetch_rows(f"SELECT * FROM {table} ORDER BY 1")
                for table in ("beaches", "beach_aliases", "places")
            ]
        )
    assert snapshots[0] == snapshots[1]


async def test_renamed_element_updates_its_own_beach(cli):
    await cli.import_file("osm", build_osm_export(("Harbord Beach", -33.781, 151.29)))
    await cli.import_file("osm", build_osm_export(("Freshwater Beach", -33.781, 151.29)))
    assert await cli.fetch_rows("SELECT name FROM beaches") == [("Freshwater Beach",)]


async def test_inland_and_subantarctic_beaches_are_skipped_and_counted(cli):
    export = build_osm_export(
        ("Neds Beach", -31.518, 159.066),
        ("St Kilda Beach", -37.868, 144.973),
        ("Wagga Beach", -35.105, 147.378),
        ("Macquarie Island Beach", -54.503, 158.922),
        ("Heard Island Beach", -53.105, 73.717),
    )
    output = await cli.import_file("osm", export)
    assert "2 beaches created" in output
    assert "1 beaches skipped, inland" in output
    assert "2 beaches skipped, subantarctic" in output


async def test_geonames_changes_no_stored_place(cli, rows):
    await rows.add_place("waverley", population=4000)
    await cli.import_file("geonames", FILES["geonames"])
    assert await cli.fetch_rows("SELECT id, population FROM places") == [("waverley", 4000)]


async def test_geonames_leaves_out_abandoned_towns_and_regions_named_after_a_town(cli):
    content = build_geonames_zip(
        ("ADM2", "Kiama", -34.69, 150.75),
        ("PPL", "Kiama", -34.67, 150.85),
        ("PPLQ", "Joadja", -34.4, 150.2),
    )
    await cli.import_file("geonames", content)
    assert await cli.fetch_rows("SELECT name, kind FROM places") == [("Kiama", "town")]


@pytest.mark.parametrize(
    ("importer", "content", "expected_message"),
    [
        ("osm", "<osm/>", "not an Overpass JSON export"),
        ("osm", FILES["osm"][:-20], "not an Overpass JSON export"),
        ("osm", build_osm_export(), "no named natural=beach"),
        ("osm", build_osm_export(remark="runtime error: Query timed out"), "is incomplete"),
        ("osm", FILES["osm"].replace("center", "bounds"), "way 1 has no position"),
        ("geonames", b"AU.txt", "Expected the GeoNames archive"),
        ("geonames", build_zip("", "NZ.txt"), "Expected the GeoNames archive"),
        ("geonames", build_zip("2000\tSydney"), "line 1: the row has 2 of 19 cells"),
        ("geonames", build_geonames_zip(("BCH", "A", "x", 151)), "line 1, column lat"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 40 else "file",
)
async def test_invalid_file_is_refused_with_its_cause(cli, importer, content, expected_message):
    assert expected_message in await cli.import_file(importer, content, exit_code=1)


async def test_import_does_not_restore_the_name_of_a_merged_duplicate(cli):
    export = build_osm_export(("Bongin Bongin", -33.678, 151.315))
    await cli.import_file("osm", export)
    await cli.import_file("geonames", build_geonames_zip(("BCH", "Mona Vale", -33.68, 151.314)))
    await cli.run_command("merge-beaches", "geonames-1", "osm-way-1")
    await cli.import_file("osm", export)
    assert await cli.fetch_rows("SELECT name FROM beaches") == [("Mona Vale",)]
