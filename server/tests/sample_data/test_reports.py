from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from dev.sample_data.reports import SAMPLE_REPORTS, build_report_row

SYDNEY = ZoneInfo("Australia/Sydney")

instants = st.integers(0, 366 * 24 * 60).map(
    lambda minutes: datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=minutes)
)
reports = st.sampled_from(SAMPLE_REPORTS)


@given(reports, instants)
def test_report_precedes_both_now_and_10_am_today(report, now):
    ten_am = now.astimezone(SYDNEY).replace(hour=10, minute=0)
    assert build_report_row(report, now, SYDNEY)["reported_at"] < min(now, ten_am)


@given(reports, instants)
def test_report_expires_more_than_four_days_after_now(report, now):
    assert build_report_row(report, now, SYDNEY)["expires_at"] > now + timedelta(days=4)
