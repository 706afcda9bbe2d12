from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from dev.sample_data.patrol_patterns import ALL_YEAR, DAILY, PATROL_PATTERNS, WEEKDAYS, WEEKENDS
from dev.sample_data.patrol_rules import PatrolRule, Season, generate_sessions

SYDNEY = ZoneInfo("Australia/Sydney")


def list_local_hours(rules, day):
    return [
        (f"{start:%H:%M}", f"{end:%H:%M}")
        for start, end in generate_sessions(rules, day, day, SYDNEY)
    ]


@pytest.mark.parametrize(
    ("day", "is_expected"),
    [
        (date(2026, 9, 24), False),
        (date(2026, 9, 25), True),
        (date(2027, 1, 1), True),
        (date(2027, 4, 25), True),
        (date(2027, 4, 26), False),
    ],
)
def test_season_across_new_year_includes_both_ends(day, is_expected):
    assert (day in Season((9, 25), (4, 25))) is is_expected


def test_public_holiday_on_a_tuesday_counts_as_a_weekend():
    australia_day = date(2027, 1, 26)
    assert australia_day in WEEKENDS
    assert australia_day not in WEEKDAYS


def test_session_keeps_its_local_start_when_daylight_saving_ends():
    rules = [PatrolRule(ALL_YEAR, DAILY, "09:00", "17:00")]

    sessions = generate_sessions(rules, date(2027, 4, 3), date(2027, 4, 4), SYDNEY)

    assert [start.astimezone(UTC) for start, _ in sessions] == [
        datetime(2027, 4, 2, 22, tzinfo=UTC),
        datetime(2027, 4, 3, 23, tzinfo=UTC),
    ]


@pytest.mark.parametrize(
    ("day", "expected_hours"),
    [(date(2027, 1, 16), ("06:00", "19:00")), (date(2027, 6, 16), ("06:00", "17:30"))],
)
def test_only_the_first_matching_rule_applies(day, expected_hours):
    assert list_local_hours(PATROL_PATTERNS["bondi"].lifeguards, day) == [expected_hours]


def test_no_session_is_generated_out_of_season():
    assert list_local_hours(PATROL_PATTERNS["bondi"].lifesavers, date(2027, 6, 19)) == []
