"""Logging that holds no position, push ID or key."""

import logging
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None]


def format_redacted_error(error: BaseException) -> str:
    """Format the stack and type of `error`, after those of its cause or its group's members."""
    nested_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    sections = [format_redacted_error(nested) for nested in nested_errors if nested is not None]
    stack = "".join(traceback.format_tb(error.__traceback__))
    return "\n".join([*sections, f"{stack}{type(error)!r}"])


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack, but not its message.

    Messages from the database driver, Pydantic and httpx repeat the values that they were given.
    """

    def formatException(self, ei: ExceptionInfo | tuple[None, None, None]) -> str:  # noqa: N802
        return "" if ei[1] is None else format_redacted_error(ei[1])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    # Below WARNING, Uvicorn logs query strings and httpx logs provider URLs with their keys.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("flagside").setLevel(logging.INFO)
