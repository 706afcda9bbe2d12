"""Reads alerts, which are derived from the active hazard reports."""

from datetime import datetime

from sqlalchemy import LargeBinary, Text, bindparam, case, cast, null, select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.models import AlertLevel, Follow
from flagside.alerts.schemas import Alert
from flagside.beaches.expressions import build_current_id
from flagside.beaches.models import Beach
from flagside.hazards.expressions import IS_ALERTING, IS_CLOSURE, IS_REPORT_ACTIVE
from flagside.hazards.models import HazardReport

# NULL for a report that is lifted, expired, or neither a closure nor major.
ALERT_LEVEL = case(
    (~IS_REPORT_ACTIVE, null()),
    (IS_CLOSURE, AlertLevel.CLOSURE.value),
    (IS_ALERTING, AlertLevel.MAJOR.value),
)
# With the revision, a beach that closes again under the same report alerts again.
ALERT_KEY = HazardReport.id + ":" + ALERT_LEVEL + ":" + cast(HazardReport.alert_revision, Text)

ACTIVE_ALERTS_STATEMENT = (
    select(
        ALERT_KEY.label("key"),
        HazardReport.id.label("report_id"),
        ALERT_LEVEL.label("level"),
        HazardReport.beach_id,
        Beach.name.label("beach_name"),
        HazardReport.type,
        HazardReport.note,
        HazardReport.reported_at,
        HazardReport.expires_at,
    )
    .join_from(HazardReport, Beach)
    .where(IS_REPORT_ACTIVE, IS_ALERTING)
)
FOLLOWED_BEACH_IDS = select(build_current_id(Follow.beach_id)).where(
    Follow.device_key == bindparam("device_key", type_=LargeBinary)
)
DEVICE_ALERTS_STATEMENT = ACTIVE_ALERTS_STATEMENT.where(
    HazardReport.beach_id.in_(FOLLOWED_BEACH_IDS)
).order_by(HazardReport.reported_at, HazardReport.id)
REPORT_ALERT_STATEMENT = ACTIVE_ALERTS_STATEMENT.where(HazardReport.id == bindparam("report_id"))


async def list_device_alerts(
    connection: AsyncConnection, device_key: bytes, now: datetime
) -> list[Alert]:
    rows = await connection.execute(DEVICE_ALERTS_STATEMENT, {"device_key": device_key, "now": now})
    return [Alert(**row._asdict()) for row in rows]


async def find_report_alert(
    connection: AsyncConnection, report_id: str, now: datetime
) -> Alert | None:
    result = await connection.execute(REPORT_ALERT_STATEMENT, {"report_id": report_id, "now": now})
    row = result.one_or_none()
    return None if row is None else Alert(**row._asdict())
