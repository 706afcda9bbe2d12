from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base
from flagside.hazards.models import HazardReport


class AlertLevel(StrEnum):
    MAJOR = "major"
    CLOSURE = "closure"


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index("ix_follows_beach_id_device_key", "beach_id", "device_key"),)

    # The SHA-256 digest of the push ID, which is a secret and is not stored.
    device_key: Mapped[bytes] = mapped_column(primary_key=True)
    # No foreign key: after a merge this holds an alias, which every query resolves.
    beach_id: Mapped[str] = mapped_column(primary_key=True)


class OutboxEvent(Base):
    """A committed change that is not yet delivered.

    With `report_id` and `alert_key`, that alert started or ended. Without, the beach changed.
    """

    __tablename__ = "outbox_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    beach_id: Mapped[str]
    report_id: Mapped[str | None]
    alert_key: Mapped[str | None]


class OperatorNotice(Base):
    """An alert that is not yet mailed to the operators."""

    __tablename__ = "operator_notices"

    alert_key: Mapped[str] = mapped_column(primary_key=True)
    report_id: Mapped[str] = mapped_column(ForeignKey(HazardReport.id, ondelete="CASCADE"))
    level: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    failure_count: Mapped[int] = mapped_column(server_default="0")
    retry_at: Mapped[datetime | None]
