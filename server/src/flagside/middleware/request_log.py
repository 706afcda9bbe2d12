import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("flagside.requests")


class RequestLogMiddleware:
    """Logs the route's template, never the URL: a query or a beach id reveals a position."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time_s = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration_ms = (time.perf_counter() - start_time_s) * 1000
            template = getattr(scope.get("route"), "path", "(no route)")
            logger.info("%s %s %d %.1f ms", scope["method"], template, status_code, duration_ms)
