from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flagside.timezones import build_timezones

CITIES = ("Sydney", "Adelaide", "Brisbane", "Eucla", "Perth", "Lord_Howe")
TIMEZONES = ["Pacific/Norfolk", "Indian/Cocos", *(f"Australia/{city}" for city in CITIES)]


def find_period(timezone, now, instant):
    periods = build_timezones([timezone], now)[timezone]
    return [period for period in periods if period.starts_at <= instant][-1]


@pytest.mark.parametrize(
    ("city", "offset_minutes", "abbreviation"),
    [
        ("Sydney", 660, "AEDT"),
        ("Hobart", 660, "AEDT"),
        ("Adelaide", 630, "ACDT"),
        ("Brisbane", 600, "AEST"),
        ("Darwin", 570, "ACST"),
        ("Eucla", 525, "+0845"),
        ("Perth", 480, "AWST"),
    ],
)
def test_summer_offset_and_abbreviation(city, offset_minutes, abbreviation):
    now = datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
    period = find_period(f"Australia/{city}", now, now)
    assert (period.offset_minutes, period.abbreviation) == (offset_minutes, abbreviation)


def test_period_starts_at_the_exact_transition():
    now = datetime(2027, 4, 1, tzinfo=UTC)
    periods = build_timezones(["Australia/Adelaide"], now)["Australia/Adelaide"]
    assert periods[1].starts_at == datetime(2027, 4, 3, 16, 30, tzinfo=UTC)


@given(
    st.sampled_from(TIMEZONES),
    st.integers(0, 3 * 365 * 24),
    st.timedeltas(timedelta(days=-2), timedelta(days=183)),
)
def test_periods_agree_with_the_timezone_database(timezone, hour_count, delay):
    now = datetime(2026, 1, 1, tzinfo=UTC) + timedelta(hours=hour_count)
    offset = timedelta(minutes=find_period(timezone, now, now + delay).offset_minutes)
    assert offset == (now + delay).astimezone(ZoneInfo(timezone)).utcoffset()
