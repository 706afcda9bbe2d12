"""The HTTP client of the forecast provider."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import timedelta

import httpx
from pydantic import ValidationError

from flagside.conditions.cells import GridCell
from flagside.conditions.endpoints import (
    QUERY_PARAMETERS,
    Endpoint,
    ProviderData,
    parse_provider_data,
)
from flagside.conditions.settings import ConditionsSettings

# A normal response is about 15 KB.
MAX_BODY_BYTES = 1_000_000
MAX_CONNECTION_COUNT = 8
NO_DATA_REASON = b"No data is available for this location"
# A 429 for too many concurrent requests has no Retry-After header.
DEFAULT_RETRY_AFTER = timedelta(seconds=5)
MAX_RETRY_AFTER = timedelta(days=1)


class ProviderError(Exception):
    """A failed call. The message is safe to log: it never holds the URL, which may hold a key."""


class ProviderRateLimitError(ProviderError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(f"status_code=429, retry_after={retry_after}")
        self.retry_after = retry_after


class ProviderClient:
    def __init__(
        self, http_client: httpx.AsyncClient, urls: Mapping[Endpoint, str], timeout_s: float
    ) -> None:
        self._http_client = http_client
        self._urls = urls
        self._timeout_s = timeout_s

    @property
    def endpoints(self) -> list[Endpoint]:
        """The endpoints that have a configured URL."""
        return list(self._urls)

    async def fetch_data(self, endpoint: Endpoint, cell: GridCell) -> ProviderData:
        """Return the data of `cell`, which is empty if the provider has none.

        Raises ProviderError for every kind of failure.
        """
        # Passing params= to httpx would erase a query in the configured URL.
        url = httpx.URL(self._urls[endpoint]).copy_merge_params(
            {"latitude": cell.lat, "longitude": cell.lng, **QUERY_PARAMETERS[endpoint]}
        )
        try:
            # The timeouts of httpx apply to each read, so a trickling body would never end.
            async with (
                asyncio.timeout(self._timeout_s),
                self._http_client.stream("GET", url, timeout=None) as response,
            ):
                body = await _read_body(response)
        except (httpx.HTTPError, TimeoutError) as error:
            raise ProviderError(type(error).__name__) from None
        return _parse_response(endpoint, response, body)


@asynccontextmanager
async def open_provider_client(settings: ConditionsSettings) -> AsyncIterator[ProviderClient]:
    secret_urls = {
        Endpoint.WEATHER: settings.forecast_api_url,
        Endpoint.MARINE: settings.marine_api_url,
    }
    urls = {endpoint: str(url.get_secret_value()) for endpoint, url in secret_urls.items() if url}
    api_key = settings.forecast_api_key
    async with httpx.AsyncClient(
        headers={"X-Api-Key": api_key.get_secret_value()} if api_key else {},
        limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT),
    ) as http_client:
        yield ProviderClient(http_client, urls, settings.forecast_timeout_s)


async def _read_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise ProviderError(f"Response body exceeds {MAX_BODY_BYTES} bytes")
    return bytes(body)


def _parse_response(endpoint: Endpoint, response: httpx.Response, body: bytes) -> ProviderData:
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise ProviderRateLimitError(_parse_retry_after(response.headers.get("Retry-After", "")))
    if response.status_code == httpx.codes.BAD_REQUEST and NO_DATA_REASON in body:
        return ProviderData()
    if response.status_code != httpx.codes.OK:
        raise ProviderError(f"status_code={response.status_code}")
    try:
        return parse_provider_data(endpoint, body)
    except ValidationError as error:
        raise ProviderError(f"Malformed response: {error.errors()[0]['msg']}") from None
    except ValueError as error:
        raise ProviderError(f"Malformed response: {error}") from None


def _parse_retry_after(header: str) -> timedelta:
    try:
        seconds = int(header)
    except ValueError:
        return DEFAULT_RETRY_AFTER
    return timedelta(seconds=max(1, min(seconds, MAX_RETRY_AFTER.total_seconds())))
