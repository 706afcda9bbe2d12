from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from pydantic.alias_generators import to_camel

from flagside.errors import MAX_FIELD_ERROR_COUNT, DomainError, FieldError


@dataclass(frozen=True, slots=True)
class RecordError:
    """A fault in the record at `record_index`, or in its session at `session_index`."""

    record_index: int
    field_name: str
    message: str
    session_index: int | None = None

    def to_field_error(self) -> FieldError:
        prefix = "" if self.session_index is None else f"sessions.{self.session_index}."
        return FieldError(name=prefix + to_camel(self.field_name), message=self.message)


class InvalidRecordsError(DomainError):
    """Records that passed their schema break a rule that needs the database."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"

    def __init__(self, errors: Sequence[RecordError]) -> None:
        fields = [error.to_field_error() for error in errors[:MAX_FIELD_ERROR_COUNT]]
        super().__init__("; ".join(f"{field.name}: {field.message}" for field in fields), fields)
        self.errors = errors
