"""The patrol patterns that rosters.csv names. They resemble real seasons but are not real."""

from dev.sample_data.patrol_rules import DaySet, PatrolPattern, PatrolRule, Season

DAILY = DaySet(frozenset(range(1, 8)), has_holidays=True)
WEEKDAYS = DaySet(frozenset(range(1, 6)), has_holidays=False)
WEEKENDS = DaySet(frozenset({6, 7}), has_holidays=True)
SATURDAYS = DaySet(frozenset({6}), has_holidays=False)
SUNDAYS = DaySet(frozenset({7}), has_holidays=False)
THURSDAY_TO_SUNDAY = DaySet(frozenset(range(4, 8)), has_holidays=False)

ALL_YEAR = Season((1, 1), (12, 31))
SUMMER = Season((12, 1), (2, 29))
SUMMER_HOLIDAYS = Season((12, 15), (1, 26))
OCTOBER_TO_MARCH = Season((10, 1), (3, 31))
NSW_SEASON = Season((9, 25), (4, 25))
QLD_SEASON = Season((9, 20), (5, 4))
VIC_SEASON = Season((11, 25), (4, 25))
TOP_END_DRY_SEASON = Season((6, 1), (9, 30))

NSW_LIFESAVERS = (
    PatrolRule(SUMMER_HOLIDAYS, WEEKENDS, "09:00", "18:00"),
    PatrolRule(NSW_SEASON, WEEKENDS, "09:00", "17:00"),
)
QLD_LIFESAVERS = (
    PatrolRule(SUMMER_HOLIDAYS, WEEKENDS, "08:30", "16:00"),
    PatrolRule(QLD_SEASON, WEEKENDS, "09:00", "15:00"),
)
NORTH_QLD_LIFESAVERS = (PatrolRule(Season((4, 5), (11, 30)), WEEKENDS, "09:00", "17:00"),)
VIC_LIFESAVERS = (
    PatrolRule(VIC_SEASON, SATURDAYS, "12:00", "17:00"),
    PatrolRule(VIC_SEASON, WEEKENDS, "10:00", "17:00"),
)
SA_LIFESAVERS = (PatrolRule(Season((10, 10), (4, 5)), WEEKENDS, "12:00", "17:00"),)
WA_LIFESAVERS = (PatrolRule(OCTOBER_TO_MARCH, WEEKENDS, "09:00", "17:00"),)
TAS_LIFESAVERS = (PatrolRule(Season((12, 5), (3, 31)), WEEKENDS, "12:00", "16:00"),)

PATROL_PATTERNS = {
    "bondi": PatrolPattern(
        lifeguards=(
            PatrolRule(OCTOBER_TO_MARCH, DAILY, "06:00", "19:00"),
            PatrolRule(ALL_YEAR, DAILY, "06:00", "17:30"),
        ),
        lifesavers=NSW_LIFESAVERS,
    ),
    # Has no lifesavers and no off-season, so that it is "Patrolled later today" at 10 am.
    "late_start": PatrolPattern(lifeguards=(PatrolRule(ALL_YEAR, DAILY, "11:00", "17:00"),)),
    "nsw_all_year": PatrolPattern(
        lifeguards=(
            PatrolRule(OCTOBER_TO_MARCH, DAILY, "08:00", "18:00"),
            PatrolRule(Season((6, 1), (8, 31)), DAILY, "07:30", "15:30"),
            PatrolRule(ALL_YEAR, DAILY, "08:00", "17:00"),
        ),
        lifesavers=NSW_LIFESAVERS,
    ),
    "nsw_season": PatrolPattern(
        lifeguards=(
            PatrolRule(SUMMER, DAILY, "09:00", "18:00"),
            PatrolRule(NSW_SEASON, WEEKDAYS, "09:00", "17:00"),
        ),
        lifesavers=NSW_LIFESAVERS,
    ),
    "nsw_holidays": PatrolPattern(
        lifeguards=(PatrolRule(SUMMER_HOLIDAYS, WEEKDAYS, "09:00", "17:00"),),
        lifesavers=NSW_LIFESAVERS,
    ),
    "nsw_volunteers": PatrolPattern(lifesavers=NSW_LIFESAVERS),
    "qld_all_year": PatrolPattern(
        lifeguards=(
            PatrolRule(SUMMER_HOLIDAYS, DAILY, "07:30", "18:30"),
            PatrolRule(ALL_YEAR, DAILY, "09:00", "17:00"),
        ),
        lifesavers=QLD_LIFESAVERS,
    ),
    "qld_holidays": PatrolPattern(
        lifeguards=(PatrolRule(SUMMER_HOLIDAYS, DAILY, "08:00", "17:00"),),
        lifesavers=QLD_LIFESAVERS,
    ),
    "qld_volunteers": PatrolPattern(lifesavers=QLD_LIFESAVERS),
    "tropical_all_year": PatrolPattern(
        lifeguards=(PatrolRule(ALL_YEAR, DAILY, "09:00", "17:00"),),
        lifesavers=NORTH_QLD_LIFESAVERS,
    ),
    "tropical_weekends": PatrolPattern(
        lifeguards=(PatrolRule(Season((12, 1), (4, 4)), WEEKENDS, "09:00", "17:00"),),
        lifesavers=NORTH_QLD_LIFESAVERS,
    ),
    "vic_season": PatrolPattern(
        lifeguards=(PatrolRule(Season((12, 27), (2, 14)), WEEKDAYS, "10:00", "18:00"),),
        lifesavers=VIC_LIFESAVERS,
    ),
    "vic_volunteers": PatrolPattern(lifesavers=VIC_LIFESAVERS),
    "sa_season": PatrolPattern(
        lifeguards=(PatrolRule(SUMMER, DAILY, "10:00", "18:00"),),
        lifesavers=SA_LIFESAVERS,
    ),
    "sa_volunteers": PatrolPattern(lifesavers=SA_LIFESAVERS),
    "wa_all_year": PatrolPattern(
        lifeguards=(
            PatrolRule(OCTOBER_TO_MARCH, DAILY, "06:00", "18:00"),
            PatrolRule(ALL_YEAR, DAILY, "08:00", "16:00"),
        ),
        lifesavers=WA_LIFESAVERS,
    ),
    "wa_season": PatrolPattern(
        lifeguards=(PatrolRule(Season((12, 1), (3, 31)), WEEKDAYS, "09:00", "17:00"),),
        lifesavers=WA_LIFESAVERS,
    ),
    "wa_volunteers": PatrolPattern(lifesavers=WA_LIFESAVERS),
    "wa_south_west": PatrolPattern(
        lifeguards=(PatrolRule(SUMMER_HOLIDAYS, DAILY, "09:00", "17:00"),),
        lifesavers=(PatrolRule(Season((12, 1), (3, 31)), WEEKENDS, "09:00", "17:00"),),
    ),
    "broome": PatrolPattern(
        lifeguards=(PatrolRule(Season((5, 1), (9, 30)), DAILY, "08:30", "16:30"),),
        lifesavers=(PatrolRule(Season((5, 1), (9, 30)), SUNDAYS, "09:00", "13:00"),),
    ),
    "tas_season": PatrolPattern(
        lifeguards=(PatrolRule(SUMMER, WEEKDAYS, "10:00", "17:00"),),
        lifesavers=TAS_LIFESAVERS,
    ),
    "tas_volunteers": PatrolPattern(lifesavers=TAS_LIFESAVERS),
    "mindil": PatrolPattern(
        lifeguards=(PatrolRule(TOP_END_DRY_SEASON, THURSDAY_TO_SUNDAY, "14:00", "18:00"),),
    ),
    "darwin_lagoon": PatrolPattern(lifeguards=(PatrolRule(ALL_YEAR, DAILY, "09:00", "18:00"),)),
    "nt_volunteers": PatrolPattern(
        lifesavers=(PatrolRule(TOP_END_DRY_SEASON, WEEKENDS, "13:00", "17:00"),),
    ),
}
