import pytest

from dev.guide import load_guide
from tests.guide.builders import BODY, build_svg


async def test_list_gives_versions_in_order(guide, client):
    guide.write_article("cpr", order=2, version=7)
    await guide.run_import()
    response = await client.get("/guide/articles")
    assert response.json() == {
        "articles": [{"id": "rips", "version": 1}, {"id": "cpr", "version": 7}]
    }


async def test_article_has_its_body_and_image_names(guide, client):
    await guide.run_import()
    assert (await client.get("/guide/articles/rips")).json() == {
        "id": "rips",
        "topic": "rips",
        "title": "Rips",
        "summary": "Rips: float",
        "body": BODY,
        "images": ["rip.svg"],
        "order": 1,
        "version": 1,
    }


async def test_image_is_served_as_svg_that_is_not_cached(guide, client):
    guide.write_image("rip.svg", "<text>45 °C</text>")
    await guide.run_import()
    response = await client.get("/guide/images/rip.svg")
    assert response.content.decode() == build_svg("<text>45 °C</text>")
    assert response.headers["content-type"] == "image/svg+xml"
    assert response.headers["cache-control"] == "no-cache"


@pytest.mark.parametrize(
    ("path", "status_code", "code"),
    [
        ("/guide/articles/unknown", 404, "article_not_found"),
        ("/guide/images/unknown.svg", 404, "image_not_found"),
        ("/guide/articles/a%00", 422, "invalid_request"),
        ("/guide/images/rip.png", 422, "invalid_request"),
    ],
)
async def test_unknown_or_invalid_name_is_refused(client, path, status_code, code):
    response = await client.get(path)
    assert (response.status_code, response.json()["error"]["code"]) == (status_code, code)


async def test_repository_guide_is_valid_and_served_with_every_image(database, client):
    await load_guide(database)
    versions = (await client.get("/guide/articles")).json()["articles"]
    assert len(versions) >= 10
    for version in versions:
        article = (await client.get(f"/guide/articles/{version['id']}")).json()
        assert "## Sources" in article["body"]
        assert article["images"]
        for name in article["images"]:
            assert (await client.get(f"/guide/images/{name}")).status_code == 200
