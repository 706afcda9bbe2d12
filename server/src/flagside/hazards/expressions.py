"""SQL expressions on hazard reports. They take the `now` bind parameter."""

from sqlalchemy import DateTime, Text, and_, exists, func, literal_column, or_, select

from flagside.beaches.models import Beach
from flagside.hazards.models import HazardReport, HazardSeverity, HazardType
from flagside.sql import NOW, build_hours_interval, build_json_array, build_json_object

REOPENING_NOTICE_HOURS = 24

# LEAST ignores NULL. The expression matches ix_hazard_reports_beach_id_end.
REPORT_END = func.least(
    HazardReport.lifted_at,
    HazardReport.expires_at,
    literal_column("'infinity'::timestamptz"),
    type_=DateTime(timezone=True),
)
IS_REPORT_ACTIVE = and_(REPORT_END > NOW, HazardReport.lifted_at.is_(None))
IS_CLOSURE = HazardReport.type == literal_column(f"'{HazardType.CLOSURE}'")
IS_ALERTING = or_(IS_CLOSURE, HazardReport.severity == literal_column(f"'{HazardSeverity.MAJOR}'"))

REPORT_JSON = build_json_object(
    id=HazardReport.id,
    beachId=HazardReport.beach_id,
    type=HazardReport.type,
    severity=HazardReport.severity,
    note=HazardReport.note,
    reportedAt=HazardReport.reported_at,
    expiresAt=HazardReport.expires_at,
    photoUrl=literal_column("'/hazard-photos/'", Text) + HazardReport.photo_file_name,
)

# The expressions below correlate with `Beach` in the enclosing statement.
IS_BEACH_REPORT = HazardReport.beach_id == Beach.id
IS_BEACH_CLOSED = exists().where(IS_BEACH_REPORT, IS_REPORT_ACTIVE, IS_CLOSURE).correlate(Beach)
HAS_ALERTING_REPORT = (
    exists().where(IS_BEACH_REPORT, IS_REPORT_ACTIVE, IS_ALERTING).correlate(Beach)
)
ACTIVE_REPORTS_JSON = (
    select(build_json_array(REPORT_JSON, HazardReport.reported_at.desc(), HazardReport.id))
    .where(IS_BEACH_REPORT, IS_REPORT_ACTIVE)
    .correlate(Beach)
    .scalar_subquery()
)
LATEST_CLOSURE_END = (
    select(func.max(REPORT_END))
    .where(
        IS_BEACH_REPORT,
        IS_CLOSURE,
        REPORT_END.between(NOW - build_hours_interval(REOPENING_NOTICE_HOURS), NOW),
    )
    .correlate(Beach)
    .scalar_subquery()
)
