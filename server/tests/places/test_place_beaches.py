import pytest

from tests.builders import BONDI, build_position, parse_local_time


@pytest.fixture(autouse=True)
async def place(rows):
    await rows.add_place("bondi")


async def get_results(client, **parameters):
    return (await client.get("/places/bondi/beaches", params=parameters)).json()


async def test_beaches_within_25_km_are_listed_nearest_first(rows, client):
    for beach_id, distance_km in {"a-edge": 24.9, "b-near": 1, "c-outside": 25.1}.items():
        await rows.add_beach(beach_id, **build_position(distance_km))

    results = await get_results(client)

    assert [beach["id"] for beach in results["beaches"]] == ["b-near", "a-edge"]
    assert list(results["timezones"]) == ["Australia/Sydney"]


async def test_place_without_beaches_is_returned_with_an_empty_list(client):
    results = await get_results(client)

    expected = {"id": "bondi", "name": "Bondi", "kind": "town", "state": "NSW", **BONDI}
    assert (results["place"], results["beaches"]) == (expected, [])


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"date": "2027-01-23"}, ["patrolled"]),
        ({"date": "2027-01-23", "time": "14:00"}, ["patrolled"]),
        ({"date": "2027-01-23", "time": "18:00"}, []),
        ({"date": "2027-01-22"}, []),
    ],
)
async def test_future_patrol_filters_the_beaches(rows, client, parameters, expected):
    await rows.add_beach("unrostered")
    await rows.add_beach("patrolled")
    await rows.add_session("patrolled", parse_local_time("2027-01-23T09:00"))

    results = await get_results(client, **parameters)

    assert [beach["id"] for beach in results["beaches"]] == expected
    assert (results["totalCount"], results["unpublishedCount"]) == (len(expected), 1)


async def test_date_out_of_range_is_refused(client):
    results = await get_results(client, date="2028-01-01")

    assert results["error"]["fields"][0]["name"] == "date"


async def test_unknown_place_is_not_found(client):
    response = await client.get("/places/atlantis/beaches")

    assert (response.status_code, response.json()["error"]["code"]) == (404, "place_not_found")
