import pytest


@pytest.fixture
def search(client):
    async def get_results(query, **parameters):
        response = await client.get("/search", params={"query": query, **parameters})
        assert response.status_code == 200, response.text
        return response.json()

    return get_results


@pytest.fixture
def find_beach_ids(search):
    async def get_ids(query, **parameters):
        return [beach["id"] for beach in (await search(query, **parameters))["beaches"]]

    return get_ids


@pytest.fixture
def find_place_ids(search):
    async def get_ids(query, **parameters):
        return [place["id"] for place in (await search(query, **parameters))["places"]]

    return get_ids
