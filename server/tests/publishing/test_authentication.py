import pytest

from flagside.app import build_openapi_document
from tests.publishing.publisher import AUTHORIZATION, PUBLISHER_KEY, build_report

WRITE_ROUTES = [
    (method.upper(), path.format(beachId="bondi-beach", reportId="r1"))
    for path, operations in build_openapi_document()["paths"].items()
    if path.startswith("/publishing")
    for method in operations
]


@pytest.mark.parametrize(("method", "path"), WRITE_ROUTES)
async def test_request_without_key_is_refused_before_its_body_is_read(client, method, path):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"{}")
        yield b"{}"

    response = await client.request(method, path, content=generate_body())

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == "Bearer"
    assert read_chunks == []


@pytest.mark.parametrize(
    "authorization",
    [b"Bearer wrong", b"Bearer ", b"Bearer caf\xe9", f"Basic {PUBLISHER_KEY}".encode()],
)
async def test_wrong_credentials_are_refused(client, authorization):
    response = await client.put(
        "/publishing/reports/r1", json=build_report(), headers={"Authorization": authorization}
    )

    assert (response.status_code, response.json()["error"]["code"]) == (401, "invalid_key")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer "}, AUTHORIZATION])
@pytest.mark.parametrize(
    "settings_overrides", [{"publisher_api_key": key} for key in (None, "", "  ")]
)
async def test_unset_or_empty_key_refuses_every_write(client, headers):
    response = await client.put("/publishing/reports/r1", json=build_report(), headers=headers)

    assert (response.status_code, response.json()["error"]["code"]) == (403, "publishing_disabled")
