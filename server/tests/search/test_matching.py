import pytest

PERTH = {"state": "WA", "lat": -32.0, "lng": 115.75, "timezone": "Australia/Perth"}


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Gordons Bay", "gordons bay"),
        ("Gordons Bay", "Gordon's Bay"),
        ("Gordons Bay", "Gordon’s Bay"),
        ("Gordon’s Bay", "GORDONS BAY"),
        ("Gordons Bay", "gordons bay beach"),
        ("St Kilda Beach", "saint kilda"),
        ("St Kilda Beach", "St. Kilda"),
        ("St Kilda Beach", "st kilda"),
        ("St Kilda Beach", "sain"),
        ("St Kilda Beach", "st"),
        ("Stanwell Park", "st"),
        ("Mount Martha Beach", "mt martha"),
        ("Mt Martha Beach", "mount martha"),
        ("Port Elliot Beach", "pt elliot"),
        ("Point Lonsdale Beach", "pt lonsdale"),
        ("Seven Mile Beach", "7 mile"),
        ("Wineglass Bay", "wine glass bay"),
        ("Dee Why Beach", "deewhy"),
        ("Gälaŋu Beach", "galanu"),
        ("Galanu Beach", "gälaŋu"),
        ("Bondi Beach", "beaches near bondi"),
        ("Bondi Beach", "bondi australia"),
        ("Bondi Beach", "bondi nsw australia"),
        ("Cylinder Beach", "cylinder beach straddie"),
        ("Vivonne Bay", "vivonne bay kangaroo island"),
        ("Coogee Beach", "coogee beach syd"),
        ("Cottesloe Beach", "cottosloe"),
        ("Cottesloe Beach", "cottosloe beach nsw"),
        ("Mooloolaba Beach", "mooloolabah"),
        ("Bronte Beach", "bronet"),
    ],
)
async def test_regression_case_14_query_finds_the_beach(rows, find_beach_ids, name, query):
    await rows.add_beach("expected", name=name)
    await rows.add_beach("other", name="Tamarama Beach")

    assert await find_beach_ids(query) == ["expected"]


async def test_beach_stays_in_the_results_while_its_name_is_typed(rows, find_beach_ids):
    name = "St Andrews Beach"
    await rows.add_beach("expected", name=name)

    for length in range(2, len(name) + 1):
        assert await find_beach_ids(name[:length]) == ["expected"], name[:length]


@pytest.mark.parametrize(
    "query", ["%%", "__", "\\\\", "':* | !", "\x00\x00", "🏖️🏖️", "ﷺ" * 100, "qwerty bay", "bondage"]
)
async def test_regression_case_14_query_matches_nothing(rows, search, query):
    await rows.add_beach("bondi-beach")
    await rows.add_beach("rose-bay")
    await rows.add_place("bondi")

    results = await search(query)

    assert (results["beaches"], results["places"], results["totalCount"]) == ([], [], 0)


async def test_namesakes_are_listed_with_area_and_state(rows, search):
    await rows.add_beach("first", name="Shelly Beach", area="Manly", state="NSW")
    await rows.add_beach("second", name="Shelly Beach", area="Caloundra", state="QLD")

    beaches = (await search("shelly beach"))["beaches"]

    assert [(beach["area"], beach["state"]) for beach in beaches] == [
        ("Manly", "NSW"),
        ("Caloundra", "QLD"),
    ]


@pytest.mark.parametrize("query", ["coogee wa", "Coogee Beach, Western Australia", "cogee wa"])
async def test_state_after_the_name_excludes_other_states(rows, search, query):
    await rows.add_beach("beach-nsw", name="Coogee Beach")
    await rows.add_beach("beach-wa", name="Coogee Beach", **PERTH)
    await rows.add_place("place-nsw", name="Coogee", is_coastal=True)
    await rows.add_place("place-wa", name="Coogee", is_coastal=True, **PERTH)

    results = await search(query)

    assert [row["id"] for row in results["places"] + results["beaches"]] == ["place-wa", "beach-wa"]


async def test_name_that_ends_in_a_state_is_found_in_another_state(rows, find_place_ids):
    await rows.add_place("port-victoria", state="SA", is_coastal=True)

    assert await find_place_ids("port victoria") == ["port-victoria"]


@pytest.mark.parametrize(
    "query", ["coogee perth", "coogee beach perth wa", "cogee perth", "perth coogee beach"]
)
async def test_place_beside_the_name_excludes_distant_namesakes(rows, find_beach_ids, query):
    await rows.add_beach("beach-nsw", name="Coogee Beach", area="Coogee")
    await rows.add_beach("beach-wa", name="Coogee Beach", area="Coogee", **PERTH)
    await rows.add_place("perth", is_coastal=True, **PERTH | {"lat": -31.9})

    assert await find_beach_ids(query) == ["beach-wa"]


@pytest.mark.parametrize(
    "query", ["byron bay", "byron main beach", "main beach byron", "biron bay"]
)
async def test_beach_is_found_by_its_area(rows, find_beach_ids, query):
    await rows.add_beach("expected", name="Main Beach", area="Byron Bay")
    await rows.add_beach("other", name="Main Beach", area="Yamba")

    assert await find_beach_ids(query) == ["expected"]


@pytest.mark.parametrize("query", ["a", " a ", "a" * 101])
async def test_query_of_invalid_length_is_refused(client, query):
    response = await client.get("/search", params={"query": query})

    assert response.status_code == 422
    assert response.json()["error"]["fields"][0]["name"] == "query"


@pytest.mark.parametrize("query", ["bondi", "bondy"])
async def test_search_runs_at_most_three_statements(rows, search, executed_statements, query):
    await rows.add_beach("bondi-beach")
    await rows.add_session("bondi-beach")

    results = await search(query, date="2027-01-16", time="10:00")

    assert results["totalCount"] == 1
    assert len(executed_statements) <= 3
