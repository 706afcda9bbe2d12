"""Converts cell text to values. Each parser raises ValueError with the cause."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Mapping
from contextlib import suppress
from datetime import date, datetime, time
from functools import lru_cache

from flagside.imports.csv_table import fold_keyword

NUMBER_PATTERN = re.compile(r"[+-]?\d+([.,]\d+)?(e[+-]?\d{1,2})?", re.IGNORECASE)
COUNT_PATTERN = re.compile(r"(\d{1,12}|\d{1,3}(?:,\d{3}){1,3})(?:\.0{1,2})?")
TIME_PATTERN = re.compile(
    r"(?P<date>.*?)[ T,]*(?<![^ T,])"
    r"(?P<time>\d{1,2}(:\d\d){0,2} ?[AP]M|\d{1,2}(:\d\d){1,2}(\.0+)? ?(Z|[+-][\d:]+)?)"
)
MAX_DATETIME_LENGTH = 60

# Day first, as Australians write dates. `parse_date` turns separators into spaces.
DATE_FORMATS = ("%Y %m %d", "%d %m %Y", "%d %m %y", "%d %b %Y", "%d %b %y", "%d %B %Y")
TIME_FORMATS = (
    "%H:%M",
    "%H:%M:%S",
    "%I%p",
    "%I:%M%p",
    "%I:%M:%S%p",
    "%H:%M%z",
    "%H:%M:%S%z",
    "%H:%M:%S.%f%z",
)


def parse_number(text: str) -> float:
    """Parse a number below 1,000, in which a comma can only be the decimal mark."""
    plain_text = unicodedata.normalize("NFKC", text).replace("\N{MINUS SIGN}", "-")
    if not NUMBER_PATTERN.fullmatch(plain_text):
        raise ValueError("expected a number such as 7 or -33.89")
    return float(plain_text.replace(",", "."))


def parse_count(text: str) -> int:
    match = COUNT_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("expected a whole number such as 12500 or 12,500")
    return int(match[1].replace(",", ""))


# Rosters repeat few distinct dates and times, and strptime dominates their parsing.
@lru_cache(maxsize=1024)
def parse_date(text: str) -> date:
    if text.isdigit():
        raise ValueError("expected a date, not a serial number; format the column as a date")
    parsed = _parse_first_format(re.sub(r"[-/. ]+", " ", text), DATE_FORMATS)
    if parsed is None:
        raise ValueError("expected a date such as 2027-01-31 or, day first, 31/01/2027")
    return parsed.date()


@lru_cache(maxsize=1024)
def parse_time_or_datetime(text: str) -> time | datetime:
    """Parse a time of day, with an optional date before it and offset after it."""
    plain_text = " ".join(text.upper().split())
    is_short = len(plain_text) <= MAX_DATETIME_LENGTH
    match = TIME_PATTERN.fullmatch(plain_text) if is_short else None
    parsed = match and _parse_first_format(match["time"].replace(" ", ""), TIME_FORMATS)
    if match is None or parsed is None:
        raise ValueError("expected a time such as 09:00, 5:30 pm or 2027-01-31 09:00")
    if not match["date"]:
        return parsed.timetz()
    return datetime.combine(parse_date(match["date"]), parsed.timetz())


def build_keyword_parser(
    keywords: Iterable[str], synonyms: Mapping[str, str] | None = None
) -> Callable[[str], str]:
    """Return a parser that maps any spelling of a keyword or synonym to the keyword."""
    keyword_list = list(keywords)
    spellings = {keyword: keyword for keyword in keyword_list} | dict(synonyms or {})
    keywords_by_key = {fold_keyword(text): value for text, value in spellings.items()}

    def parse_keyword(text: str) -> str:
        keyword = keywords_by_key.get(fold_keyword(text))
        if keyword is None:
            raise ValueError(f"expected one of {', '.join(keyword_list)}")
        return keyword

    return parse_keyword


def build_list_parser(parse_item: Callable[[str], str]) -> Callable[[str], list[str]]:
    """Return a parser of items separated by ";" or ",". "none" is the empty list."""

    def parse_list(text: str) -> list[str]:
        if fold_keyword(text) == "none":
            return []
        return [parse_item(item) for item in re.split("[;,]", text) if item.strip()]

    return parse_list


def _parse_first_format(text: str, formats: Iterable[str]) -> datetime | None:
    for format_string in formats:
        with suppress(ValueError):
            return datetime.strptime(text, format_string)  # noqa: DTZ007
    return None
