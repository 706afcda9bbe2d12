async def list_by_id(client, *ids):
    return await client.get("/beaches", params={"ids": ids})


def list_ids(response):
    return [beach["id"] for beach in response.json()["beaches"]]


async def test_returns_only_the_known_requested_beaches(client, rows):
    for beach_id in ("manly", "bronte", "coogee"):
        await rows.add_beach(beach_id)
    assert list_ids(await list_by_id(client, "manly", "atlantis", "bronte")) == ["bronte", "manly"]


async def test_merged_id_maps_to_the_current_id(client, rows):
    await rows.add_beach()
    await rows.add_alias("bondi")
    await rows.add_alias("osm:way/1")
    response = await list_by_id(client, "bondi")
    assert list_ids(response) == ["bondi-beach"]
    assert response.json()["mergedIds"] == {"bondi": "bondi-beach"}


async def test_beach_requested_under_two_ids_appears_once(client, rows):
    await rows.add_beach()
    await rows.add_alias("bondi")
    assert list_ids(await list_by_id(client, "bondi", "bondi-beach")) == ["bondi-beach"]


async def test_more_than_200_ids_are_refused(client):
    assert (await list_by_id(client, *range(200))).status_code == 200
    assert (await list_by_id(client, *range(201))).status_code == 422
