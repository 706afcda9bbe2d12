"""The API's one error shape, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from flagside.schemas import Schema

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20
# HTTPStatus names these differently in different Python versions.
HTTP_ERROR_CODES = {413: "content_too_large", 422: "invalid_request"}
OUTAGE_ERRORS = (
    OSError,
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    # asyncpg's error for a connection that the server ended between two statements.
    sqlalchemy_errors.InternalError,
    sqlalchemy_errors.TimeoutError,
)


class FieldError(Schema):
    name: str
    message: str


class ErrorDetail(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: list[FieldError] | SkipJsonSchema[None] = None


class ErrorResponse(Schema):
    error: ErrorDetail


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server failed or is unavailable."},
}


class DomainError(Exception):
    """A refusal that the client receives. Subclasses set `status_code` and `code`."""

    status_code: int = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str, fields: list[FieldError] | None = None) -> None:
        super().__init__(message)
        self.fields = fields


class InvalidFieldError(DomainError):
    """A parameter that passed its schema but breaks a rule that needs the clock or the database."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"

    def __init__(self, name: str, message: str) -> None:
        super().__init__(f"{name}: {message}", [FieldError(name=name, message=message)])


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    fields: list[FieldError] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(error=ErrorDetail(code=code, message=message, fields=fields))
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return build_error_response(
        error.status_code, error.code, str(error), error.fields, error.headers
    )


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code) or HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, headers=error.headers)


def get_field_name(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    # For malformed JSON, the path is a character offset.
    return ".".join(map(str, path)) if path and detail["type"] != "json_invalid" else str(source)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The input is not echoed: it can hold a position, or a NaN that JSON cannot encode.
    fields = [
        FieldError(name=get_field_name(detail), message=detail["msg"])
        for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    message = "; ".join(f"{field.name}: {field.message}" for field in fields)
    return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message, fields)


async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("The database or the photo directory is unavailable: %s", type(error).__name__)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE,
        "service_unavailable",
        "The service is unavailable. Retry shortly.",
        headers={"Retry-After": "5"},
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette raises the error again after this response, and Uvicorn logs it.
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed unexpectedly."
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
