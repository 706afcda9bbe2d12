"""The base schema and the bounded types that requests share."""

import datetime as dt
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_ID_LENGTH = 200
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def require_supported_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
# PostgreSQL cannot store NUL in text.
StorableText = Annotated[str, Field(pattern=NO_NUL_PATTERN)]
Identifier = Annotated[str, Field(min_length=1, max_length=MAX_ID_LENGTH, pattern=NO_NUL_PATTERN)]
BoundedDate = Annotated[dt.date, AfterValidator(require_supported_year)]
BoundedInstant = Annotated[AwareDatetime, AfterValidator(require_supported_year)]
