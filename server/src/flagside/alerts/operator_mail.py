"""Mails each closure and major report to the operators."""

import logging
from datetime import datetime, timedelta
from email.header import Header
from typing import Any
from zoneinfo import ZoneInfo

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from sqlalchemy import Row, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.models import AlertLevel, OperatorNotice
from flagside.alerts.settings import AlertSettings
from flagside.beaches.models import Beach
from flagside.clock import Clock
from flagside.database import Database
from flagside.hazards.models import HazardReport
from flagside.sql import NOW

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 10
FIRST_RETRY_DELAY_S = 30
MAX_RETRY_DELAY_S = 3600
HEADLINES = {AlertLevel.CLOSURE: "Beach closed", AlertLevel.MAJOR: "Major hazard"}

NoticeRow = Row[*tuple[Any, ...]]

# One task sends at a time, so a slow SMTP server cannot take the threads that deliver alerts.
TRY_LOCK_STATEMENT = select(func.pg_try_advisory_xact_lock(func.hashtext("operator_mail")))
NEXT_NOTICE_STATEMENT = (
    select(
        OperatorNotice.alert_key,
        OperatorNotice.report_id,
        OperatorNotice.level,
        OperatorNotice.failure_count,
        HazardReport.type,
        HazardReport.note,
        HazardReport.reported_at,
        HazardReport.expires_at,
        HazardReport.lifted_at,
        Beach.name,
        Beach.area,
        Beach.state,
        Beach.timezone,
    )
    .join_from(OperatorNotice, HazardReport)
    .join(Beach)
    .where(or_(OperatorNotice.retry_at.is_(None), OperatorNotice.retry_at <= NOW))
    .order_by(OperatorNotice.created_at)
    .limit(1)
)


def create_mailer(settings: AlertSettings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Flagside",
            TIMEOUT=SMTP_TIMEOUT_S,
        )
    )


def build_body(notice: NoticeRow) -> str:
    timezone = ZoneInfo(notice.timezone)
    instants = {
        "Reported": notice.reported_at,
        "Expires": notice.expires_at,
        "Lifted": notice.lifted_at,
    }
    lines = [
        f"Beach: {notice.name}, {notice.area} {notice.state}",
        f"Report: {notice.report_id} ({notice.type})",
        *(
            f"{label}: {instant.astimezone(timezone):%a %d %b %Y %H:%M %Z}"
            for label, instant in instants.items()
            if instant is not None
        ),
        "",
        notice.note,
    ]
    return "\n".join(lines)


def build_message(notice: NoticeRow, recipients: list[str]) -> MessageSchema:
    subject = " ".join(f"{HEADLINES[notice.level]}: {notice.name}".split())
    return MessageSchema(
        recipients=recipients,
        # Unencoded, a name that holds "=?" would be decoded by the mail client.
        subject=Header(subject, "utf-8", header_name="Subject").encode(),
        body=build_body(notice),
        subtype=MessageType.plain,
    )


async def process_notice(
    connection: AsyncConnection,
    notice: NoticeRow,
    settings: AlertSettings,
    now: datetime,
) -> bool:
    """Send and delete `notice`, or schedule its retry. Return whether it was deleted."""
    is_notice = OperatorNotice.alert_key == notice.alert_key
    try:
        if settings.operator_emails:
            message = build_message(notice, settings.operator_emails)
            await create_mailer(settings).send_message(message)
    except Exception as error:
        # Whatever the cause, the delay stops this notice from blocking the later ones.
        delay_s = min(FIRST_RETRY_DELAY_S * 2**notice.failure_count, MAX_RETRY_DELAY_S)
        logger.warning(
            "Mail for report_id=%r failed with %s; retrying in %d s",
            notice.report_id,
            type(error.__context__ or error).__name__,
            delay_s,
        )
        retry_at = now + timedelta(seconds=delay_s)
        values = {"failure_count": notice.failure_count + 1, "retry_at": retry_at}
        await connection.execute(update(OperatorNotice).where(is_notice).values(values))
        return False
    await connection.execute(delete(OperatorNotice).where(is_notice))
    return True


async def send_operator_notices(database: Database, settings: AlertSettings, clock: Clock) -> None:
    """Send the due notices, each in its own transaction, until one fails."""
    while True:
        async with database.begin() as connection:
            if not await connection.scalar(TRY_LOCK_STATEMENT):
                return
            now = clock.now()
            notice = (await connection.execute(NEXT_NOTICE_STATEMENT, {"now": now})).first()
            if notice is None or not await process_notice(connection, notice, settings, now):
                return
