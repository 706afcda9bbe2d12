import logging

import pytest
from fastapi import Request

from flagside.logs import RedactingFormatter
from flagside.middleware.body_limit import DEFAULT_MAX_BODY_BYTES
from flagside.middleware.rate_limit import RateLimiter
from tests.builders import BONDI


@pytest.fixture
def settings_overrides():
    return {"rate_limit_per_minute": 40}


@pytest.fixture
def app(app):
    @app.post("/test/body")
    async def measure_body(request: Request):
        return len(await request.body())

    @app.get("/test/failure")
    async def raise_error():
        raise ValueError("private detail")

    return app


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


async def count_admitted(limiter, request_count, address="192.0.2.1"):
    return sum([await limiter.admit_request(address) for _ in range(request_count)])


@pytest.fixture
async def limiters(settings, clock, monkeypatch):
    monkeypatch.setattr("flagside.middleware.rate_limit.REDIS_TIMEOUT_S", 10)
    limiters = [RateLimiter(settings, clock), RateLimiter(settings, clock)]
    yield limiters
    for limiter in limiters:
        await limiter.close()


async def test_health_is_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_unknown_path_has_the_error_shape(client):
    assert get_error(await client.get("/missing")) == (404, "not_found")


async def test_unexpected_error_has_the_error_shape_and_no_detail(client):
    response = await client.get("/test/failure")
    assert get_error(response) == (500, "internal_error")
    assert "private" not in response.text


async def test_response_is_gzipped(client, rows):
    await rows.add_beach()
    response = await client.get("/beaches/bondi-beach")
    assert response.headers["content-encoding"] == "gzip"


async def test_body_at_the_limit_is_read(client):
    response = await client.post("/test/body", content=bytes(DEFAULT_MAX_BODY_BYTES))
    assert response.json() == DEFAULT_MAX_BODY_BYTES


async def test_declared_body_over_the_limit_is_refused(client):
    response = await client.post("/test/body", content=bytes(DEFAULT_MAX_BODY_BYTES + 1))
    assert get_error(response) == (413, "content_too_large")


async def test_streamed_body_over_the_limit_is_refused(client):
    async def stream_chunks():
        for _ in range(2):
            yield bytes(DEFAULT_MAX_BODY_BYTES)

    response = await client.post("/test/body", content=stream_chunks())
    assert get_error(response) == (413, "content_too_large")


async def test_request_over_the_rate_limit_gets_429(client):
    for _ in range(200):
        response = await client.get("/missing")
    assert get_error(response) == (429, "rate_limit_exceeded")
    assert response.headers["retry-after"] == "60"


async def test_rate_limit_is_exceeded_by_less_than_one_batch(limiters):
    assert 40 <= await count_admitted(limiters[0], 100) < 60


async def test_rate_limit_is_shared_between_workers(limiters):
    await count_admitted(limiters[0], 40)
    assert await count_admitted(limiters[1], 40) < 20


async def test_rate_limit_is_per_address(limiters):
    await count_admitted(limiters[0], 100)
    assert await count_admitted(limiters[0], 40, address="192.0.2.2") == 40


async def test_rate_limit_resets_in_the_next_minute(limiters, clock):
    await count_admitted(limiters[0], 100)
    clock.advance_time(minutes=1)
    assert await count_admitted(limiters[0], 40) == 40


async def test_request_log_has_the_route_template_and_no_parameter(client, caplog):
    with caplog.at_level(logging.INFO, "flagside"):
        await client.get("/beaches/bondi-beach", params=BONDI)
    [message] = [record.message for record in caplog.records if record.name.startswith("flagside")]
    assert message.startswith("GET /beaches/{beachId} 404 ")


@pytest.mark.parametrize(
    ("settings_overrides", "is_logged"),
    [({"log_min_duration_ms": 0}, True), ({"log_min_duration_ms": 60_000}, False)],
)
async def test_successful_request_is_logged_only_when_slow(client, caplog, is_logged):
    with caplog.at_level(logging.INFO, "flagside"):
        await client.get("/health")
    assert ("GET /health 200" in caplog.text) == is_logged


def test_logged_traceback_omits_exception_messages():
    with pytest.raises(ValueError, match="float") as error_info:
        float(f"{BONDI}")
    text = RedactingFormatter().formatException((ValueError, error_info.value, error_info.tb))
    assert "ValueError" in text
    assert str(BONDI["lat"]) not in text


def test_logged_traceback_names_the_members_and_causes_of_a_group():
    member = LookupError("private")
    member.__cause__ = TimeoutError("private")
    group = ExceptionGroup("private", [member])
    text = RedactingFormatter().formatException((ExceptionGroup, group, None))
    assert text.split("'")[1::2] == ["TimeoutError", "LookupError", "ExceptionGroup"]
