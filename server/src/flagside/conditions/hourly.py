"""Parsing of the provider's columnar wire format into hourly rows in fixed units."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta, timezone
from typing import Annotated

from pydantic import BaseModel, Field, FiniteFloat, JsonValue, TypeAdapter

# Unit string of the provider to the function that converts a value in that unit.
Converters = Mapping[str, Callable[[float], float]]
# Variable name to value. A missing value has no key.
Row = dict[str, float]

CELSIUS: Converters = {"°C": float, "°F": lambda value: (value - 32) / 1.8}
METRES_PER_SECOND: Converters = {
    "m/s": float,
    "km/h": lambda value: value / 3.6,
    "mp/h": lambda value: value * 0.44704,
    "kn": lambda value: value * 1852 / 3600,
}
MILLIMETRES: Converters = {"mm": float, "inch": lambda value: value * 25.4}
METRES: Converters = {"m": float, "ft": lambda value: value * 0.3048}
DEGREES: Converters = {"°": float}
SECONDS: Converters = {"s": float}
PERCENT: Converters = {"%": float}
WMO_CODE: Converters = {"wmo code": float}
DIMENSIONLESS: Converters = {"": float}

MAX_ROW_COUNT = 24 * 120
MAX_UTC_OFFSET_SECONDS = 14 * 3600

_TIME_COLUMN = TypeAdapter(Annotated[list[datetime], Field(max_length=MAX_ROW_COUNT)])
_VALUE_COLUMN = TypeAdapter(list[FiniteFloat | None])


@dataclass(frozen=True)
class Variable:
    """A provider variable. A converted value outside `minimum` to `maximum` is missing."""

    name: str
    converters: Converters
    minimum: float
    maximum: float


class _Document(BaseModel):
    utc_offset_seconds: int = Field(ge=-MAX_UTC_OFFSET_SECONDS, le=MAX_UTC_OFFSET_SECONDS)
    hourly_units: dict[str, str] = {}
    hourly: dict[str, JsonValue] = {}
    current_units: dict[str, str] = {}
    current: dict[str, JsonValue] = {}

    def get_columns(self) -> tuple[Mapping[str, object], Mapping[str, str]]:
        """Return the columns and units of `hourly`, or else of `current` as a single row."""
        if self.hourly:
            return self.hourly, self.hourly_units
        return {name: [value] for name, value in self.current.items()}, self.current_units


def parse_rows(body: bytes, variables: tuple[Variable, ...]) -> dict[datetime, Row]:
    """Return the values of `variables` by UTC time, in ascending order of time.

    Raises ValueError for a malformed body, a column of the wrong length or an unknown unit.
    """
    document = _Document.model_validate_json(body)
    columns, units = document.get_columns()
    times = _parse_times(columns.get("time", []), document.utc_offset_seconds)
    rows: list[Row] = [{} for _ in times]
    for variable in variables:
        if variable.name not in columns:
            continue
        values = _VALUE_COLUMN.validate_python(columns[variable.name])
        if len(values) != len(times):
            raise ValueError(f"{variable.name} has {len(values)} values for {len(times)} times")
        for row, value in zip(rows, values, strict=True):
            if value is None:
                continue
            converted = _convert_value(variable, value, units.get(variable.name))
            if variable.minimum <= converted <= variable.maximum:
                row[variable.name] = converted
    return dict(sorted(zip(times, rows, strict=True), key=lambda item: item[0]))


def round_value(value: float | None, digit_count: int) -> float | None:
    return None if value is None else round(value, digit_count)


def round_bearing(degrees: float | None) -> int | None:
    """Round to a whole degree from 0 to 359: the provider writes north as 0 or 360."""
    return None if degrees is None else round(degrees) % 360


def _parse_times(column: object, utc_offset_seconds: int) -> list[datetime]:
    # ISO labels carry no offset, and all share one even across a daylight saving transition.
    label_zone = timezone(timedelta(seconds=utc_offset_seconds))
    times = _TIME_COLUMN.validate_python(column)
    if not all(2000 <= time.year <= 2200 for time in times):
        raise ValueError("time has a value outside the years 2000 to 2200")
    return [time.replace(tzinfo=time.tzinfo or label_zone).astimezone(UTC) for time in times]


def _convert_value(variable: Variable, value: float, unit: str | None) -> float:
    if unit is None or unit not in variable.converters:
        raise ValueError(f"{variable.name} has the unknown unit {unit!r}")
    return variable.converters[unit](value)
