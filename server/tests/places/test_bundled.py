from zoneinfo import available_timezones

import pytest
from sqlalchemy import func, select, update

from flagside.places.bundled import load_bundled_places, read_bundled_places
from flagside.places.models import Place


@pytest.fixture(scope="module")
def places_by_id():
    return {place.id: place for place in read_bundled_places()}


def test_place_ids_are_unique(places_by_id):
    assert len(places_by_id) == len(read_bundled_places())


def test_every_timezone_is_an_iana_name(places_by_id):
    assert {place.timezone for place in places_by_id.values()} <= available_timezones()


@pytest.mark.parametrize(
    ("place_id", "expected_kind"),
    [
        ("sydney-nsw", "city"),
        ("gold-coast-qld", "region"),
        ("great-ocean-road-vic", "region"),
        ("lorne-vic", "town"),
        ("byron-bay-nsw", "town"),
        ("coles-bay-tas", "town"),
        ("seventeen-seventy-qld", "town"),
    ],
)
def test_well_known_coastal_place_is_bundled(places_by_id, place_id, expected_kind):
    place = places_by_id[place_id]
    assert (place.kind, place.is_coastal) == (expected_kind, True)


@pytest.mark.parametrize("place_id", ["alice-springs-nt", "canberra-act", "penrith-nsw"])
def test_inland_place_is_not_coastal(places_by_id, place_id):
    assert not places_by_id[place_id].is_coastal


async def test_second_load_keeps_a_corrected_place(database):
    is_lorne = Place.id == "lorne-vic"
    async with database.begin() as connection:
        await load_bundled_places(connection)
        await connection.execute(update(Place).where(is_lorne).values(lat=-38.5))

        await load_bundled_places(connection)

        assert await connection.scalar(select(Place.lat).where(is_lorne)) == -38.5


async def test_load_adds_every_place_beside_those_from_other_sources(database, rows):
    await rows.add_place("imported-place")

    async with database.begin() as connection:
        place_count = await load_bundled_places(connection)

        assert await connection.scalar(select(func.count(Place.id))) == place_count + 1
