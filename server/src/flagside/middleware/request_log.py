import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("flagside.requests")


class RequestLogMiddleware:
    """Logs each request that fails or takes at least `min_duration_ms`.

    The line has the route's template, never the URL: a query or a beach id reveals a position.
    """

    def __init__(self, app: ASGIApp, min_duration_ms: int) -> None:
        self.app = app
        self.min_duration_ms = min_duration_ms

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
            if status_code >= HTTPStatus.BAD_REQUEST or duration_ms >= self.min_duration_ms:
                template = getattr(scope.get("route"), "path", "(no route)")
                logger.info("%s %s %d %.1f ms", scope["method"], template, status_code, duration_ms)
