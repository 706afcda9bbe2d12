import pytest

from flagside.places.bundled import load_bundled_places


async def test_beaches_rank_by_exact_then_prefix_then_phrase_then_area(rows, find_beach_ids):
    await rows.add_beach("area", name="Cabbage Tree Bay", area="Manly")
    await rows.add_beach("phrase", name="Little Manly Beach")
    await rows.add_beach("prefix", name="Manly Cove")
    await rows.add_beach("exact", name="Manly Beach")

    assert await find_beach_ids("manly") == ["exact", "prefix", "phrase", "area"]


async def test_rostered_beach_ranks_above_its_namesake(rows, find_beach_ids):
    await rows.add_beach("a-remote", name="Shelly Beach")
    await rows.add_beach("b-rostered", name="Shelly Beach")
    await rows.add_session("b-rostered")

    assert await find_beach_ids("shelly") == ["b-rostered", "a-remote"]


async def test_namesakes_near_a_place_rank_by_distance_from_it(rows, find_beach_ids):
    await rows.add_beach("a-far", name="Shelly Beach", lat=-34.06)
    await rows.add_beach("b-near", name="Shelly Beach", lat=-33.8)
    await rows.add_place("manly", lat=-33.79, is_coastal=True)

    assert await find_beach_ids("shelly beach manly") == ["b-near", "a-far"]


async def test_typos_are_not_listed_beside_a_literal_match(rows, find_beach_ids):
    await rows.add_beach("shelly-beach")
    await rows.add_beach("shelley-beach")

    assert await find_beach_ids("shelly") == ["shelly-beach"]


async def test_inland_match_does_not_hide_a_misspelt_beach(rows, search):
    await rows.add_place("cronula-downs")
    await rows.add_beach("cronulla-beach")

    assert [beach["id"] for beach in (await search("cronula"))["beaches"]] == ["cronulla-beach"]


async def test_results_stop_at_20_beaches_and_3_places(rows, search):
    for index in range(21):
        await rows.add_beach(f"sandy-{index}")
        await rows.add_place(f"sandy-{index}", is_coastal=True)

    results = await search("sa")

    assert (len(results["beaches"]), len(results["places"]), results["totalCount"]) == (20, 3, 21)


async def test_coastal_place_ranks_above_a_larger_inland_namesake(rows, find_place_ids):
    await rows.add_place("inland", name="Lorne", state="NSW", population=9000)
    await rows.add_place("coastal", name="Lorne", state="VIC", population=1000, is_coastal=True)

    assert await find_place_ids("lorne") == ["coastal", "inland"]


async def test_equal_places_rank_by_population(rows, find_place_ids):
    await rows.add_place("port-albert", population=None, is_coastal=True)
    await rows.add_place("port-fairy", population=3000, is_coastal=True)
    await rows.add_place("port-macquarie", population=50000, is_coastal=True)

    assert await find_place_ids("port") == ["port-macquarie", "port-fairy", "port-albert"]


async def test_places_do_not_push_an_exact_beach_down_the_screen(rows, find_place_ids):
    await rows.add_beach("bondi-beach")
    await rows.add_place("bondi", population=10000, is_coastal=True)
    for place_id in ("bondi-beach", "bondi-junction", "north-bondi"):
        await rows.add_place(place_id, is_coastal=True)

    assert await find_place_ids("bondi") == ["bondi"]


async def test_best_coastal_place_is_listed_beside_a_better_beach(rows, find_place_ids):
    await rows.add_beach("burleigh-beach")
    await rows.add_place("burleigh-heads", is_coastal=True)

    assert await find_place_ids("burleigh") == ["burleigh-heads"]


@pytest.mark.parametrize(
    ("name", "state"), [("Lorne", "VIC"), ("Byron Bay", "NSW"), ("Coles Bay", "TAS")]
)
async def test_bundled_places_include_small_coastal_towns(database, search, name, state):
    async with database.begin() as connection:
        await load_bundled_places(connection)

    first_place = (await search(name))["places"][0]

    assert (first_place["name"], first_place["state"], first_place["kind"]) == (name, state, "town")


async def test_beach_in_the_best_places_state_ranks_above_its_namesake(rows, find_beach_ids):
    for state, population in {"SA": 100, "VIC": 20000}.items():
        await rows.add_place(state, name="St Kilda", state=state, population=population)
        await rows.add_beach(state, name="St Kilda Beach", state=state)

    assert await find_beach_ids("st kilda") == ["VIC", "SA"]


async def test_typo_of_a_name_ranks_above_a_typo_of_an_area(rows, find_beach_ids):
    await rows.add_beach("blackwoods-beach", area="Cronulla")
    await rows.add_beach("cronulla-beach", area="Cronulla")

    assert await find_beach_ids("cronula") == ["cronulla-beach", "blackwoods-beach"]


async def test_two_letters_match_only_the_start_of_a_name(rows, find_beach_ids):
    await rows.add_beach("balmoral-beach")
    await rows.add_beach("rose-bay")

    assert await find_beach_ids("ba") == ["balmoral-beach"]


async def test_inland_namesake_of_a_beach_is_not_listed(rows, find_place_ids):
    await rows.add_beach("washpool-beach")
    await rows.add_place("washpool")

    assert await find_place_ids("washpool") == []
