"""The local dates that a beach's rosters cover."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import Date, func, select

from flagside.beaches.models import Beach
from flagside.patrols.expressions import LOCAL_TODAY
from flagside.sql import build_constant

ONE_DAY = timedelta(days=1)

_GAP_DATE = func.unnest(Beach.roster_gap_dates, type_=Date).column_valued("gap_date")
_NEXT_GAP_DATE = select(func.min(_GAP_DATE)).where(_GAP_DATE >= LOCAL_TODAY).correlate(Beach)
# The API's `rosterEndDate`: rosters cover every date from today to this one.
ROSTER_END_DATE = func.coalesce(
    _NEXT_GAP_DATE.scalar_subquery() - build_constant(1), Beach.roster_end_date
)


@dataclass(frozen=True)
class RosterCoverage:
    """Every date up to `end_date`, except `gap_dates`. Dates in the past are not tracked."""

    end_date: date | None
    gap_dates: frozenset[date]

    def has_date(self, day: date) -> bool:
        return self.end_date is not None and day <= self.end_date and day not in self.gap_dates

    def add_range(self, start_date: date, end_date: date, today: date) -> "RosterCoverage":
        gap_dates = frozenset(today + ONE_DAY * index for index in range((start_date - today).days))
        # A date before the range stays a gap, even if it is now in the past.
        gap_dates |= {day for day in self.gap_dates if day < start_date}
        return self.merge_coverage(RosterCoverage(end_date, gap_dates))

    def merge_coverage(self, other: "RosterCoverage") -> "RosterCoverage":
        gap_dates = frozenset(
            day
            for day in self.gap_dates | other.gap_dates
            if not self.has_date(day) and not other.has_date(day)
        )
        end_dates = filter(None, (self.end_date, other.end_date))
        return RosterCoverage(max(end_dates, default=None), gap_dates)
