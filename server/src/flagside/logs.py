"""Logging that holds no position, push ID or key."""

import logging
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack, but not its message.

    Messages from the database driver, Pydantic and httpx repeat the values that they were given.
    """

    def formatException(self, ei: ExceptionInfo | tuple[None, None, None]) -> str:  # noqa: N802
        error_class, _error, stack = ei
        return "".join(traceback.format_tb(stack)) + repr(error_class)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    # Below WARNING, Uvicorn logs query strings and httpx logs provider URLs with their keys.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("flagside").setLevel(logging.INFO)
