from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from flagside.errors import build_error_response

# A route's `max_body_size` replaces it.
DEFAULT_MAX_BODY_BYTES = 1024 * 1024


def is_plain_refusal(message: Message) -> bool:
    return (
        message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"]).get("content-type") != "application/json"
    )


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.limited_app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or is_plain_refusal(message)
            if not is_refused:
                await send(message)

        await self.limited_app(scope, receive, send_unless_refused)
        if is_refused:
            response = build_error_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                "content_too_large",
                "The request body exceeds this route's size limit.",
            )
            await response(scope, receive, send)
