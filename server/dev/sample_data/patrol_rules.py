"""Seasonal patrol rules, and their expansion to dated sessions."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MonthDay = tuple[int, int]

# The national public holidays with a fixed date.
PUBLIC_HOLIDAYS: frozenset[MonthDay] = frozenset({(1, 1), (1, 26), (4, 25), (12, 25), (12, 26)})


@dataclass(frozen=True)
class Season:
    """An inclusive range of (month, day), which spans New Year if `first` is after `last`."""

    first: MonthDay
    last: MonthDay

    def __contains__(self, day: date) -> bool:
        month_day = (day.month, day.day)
        if self.first <= self.last:
            return self.first <= month_day <= self.last
        return month_day >= self.first or month_day <= self.last


@dataclass(frozen=True)
class DaySet:
    """Days by ISO weekday (Monday is 1). On a public holiday, only `has_holidays` applies."""

    iso_weekdays: frozenset[int]
    has_holidays: bool

    def __contains__(self, day: date) -> bool:
        if (day.month, day.day) in PUBLIC_HOLIDAYS:
            return self.has_holidays
        return day.isoweekday() in self.iso_weekdays


@dataclass(frozen=True)
class PatrolRule:
    """One session on each of `days` in `season`. `start` and `end` are local HH:MM times."""

    season: Season
    days: DaySet
    start: str
    end: str


@dataclass(frozen=True)
class PatrolPattern:
    """Each provider's rules. On any day, the provider's first matching rule applies."""

    lifeguards: Sequence[PatrolRule] = ()
    lifesavers: Sequence[PatrolRule] = ()


def generate_sessions(
    rules: Sequence[PatrolRule], start_date: date, end_date: date, timezone: ZoneInfo
) -> Iterator[tuple[datetime, datetime]]:
    """Yield each session's start and end, from `start_date` to `end_date` inclusive."""
    for day_offset in range((end_date - start_date).days + 1):
        day = start_date + timedelta(days=day_offset)
        rule = next((rule for rule in rules if day in rule.season and day in rule.days), None)
        if rule is not None:
            yield (
                datetime.combine(day, time.fromisoformat(rule.start), timezone),
                datetime.combine(day, time.fromisoformat(rule.end), timezone),
            )
