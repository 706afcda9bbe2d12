from datetime import date, datetime, time

import pytest

from flagside.imports.cell_parsers import parse_count, parse_date, parse_time_or_datetime


@pytest.mark.parametrize(
    "text",
    [
        "2027-02-03",
        "2027/2/3",
        "03/02/2027",
        "3/2/27",
        "3.2.2027",
        "3 Feb 2027",
        "3-Feb-27",
        "3 February 2027",
    ],
)
def test_dates_are_day_first(text):
    assert parse_date(text) == date(2027, 2, 3)


@pytest.mark.parametrize("text", ["1/31/2027", "30/02/2027", "46421", "3 Feb", "tomorrow"])
def test_month_first_serial_or_incomplete_date_is_refused(text):
    with pytest.raises(ValueError, match="expected a date"):
        parse_date(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:00", time(9)),
        ("17:30:00", time(17, 30)),
        ("5:30 pm", time(17, 30)),
        ("12PM", time(12)),
        ("3/2/2027 9:00 AM", datetime.fromisoformat("2027-02-03T09:00")),
        ("3 Oct 2027, 09:00", datetime.fromisoformat("2027-10-03T09:00")),
        ("2027-02-03T09:00:00", datetime.fromisoformat("2027-02-03T09:00")),
        ("2027-02-03T09:00:00.000Z", datetime.fromisoformat("2027-02-03T09:00Z")),
        ("2027-02-03 09:00 +10:30", datetime.fromisoformat("2027-02-03T09:00+10:30")),
    ],
)
def test_time_spellings_are_parsed(text, expected):
    assert parse_time_or_datetime(text) == expected


@pytest.mark.parametrize("text", ["9", "9.30", "0.375", "25:00", "13:00 pm", "2027-02-03"])
def test_ambiguous_or_impossible_time_is_refused(text):
    with pytest.raises(ValueError, match="expected a time"):
        parse_time_or_datetime(text)


def test_count_takes_thousands_commas():
    assert parse_count("1,234,567") == 1_234_567


def test_count_with_a_thousands_point_is_refused():
    with pytest.raises(ValueError, match="whole number"):
        parse_count("12.000")
