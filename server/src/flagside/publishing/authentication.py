"""The bearer key check for `/publishing`."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from secrets import compare_digest
from types import MappingProxyType
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from flagside.dependencies import get_settings
from flagside.errors import DomainError

bearer_scheme = HTTPBearer(scheme_name="PublisherKey", auto_error=False)


class PublishingDisabledError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "publishing_disabled"

    def __init__(self) -> None:
        super().__init__("The server accepts no writes, because PUBLISHER_API_KEY is not set")


class InvalidKeyError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_key"
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})

    def __init__(self) -> None:
        super().__init__("The Authorization header must hold the publisher's bearer key")


async def require_publisher_key(request: Request) -> None:
    configured_key = (await get_settings(request)).publisher_api_key
    expected_key = "" if configured_key is None else configured_key.get_secret_value().strip()
    if not expected_key:
        raise PublishingDisabledError
    authorization = await bearer_scheme(request)
    given_key = "" if authorization is None else authorization.credentials
    # compare_digest raises on a str that is not ASCII.
    if not compare_digest(given_key.encode(), expected_key.encode()):
        raise InvalidKeyError


class PublisherRoute(APIRoute):
    """Checks the key before the body is read. FastAPI runs a dependency only after parsing it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            await require_publisher_key(request)
            return await handle_request(request)

        return handle_authenticated_request
