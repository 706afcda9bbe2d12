from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from flagside.beaches.models import Beach
from flagside.database import Base


class HazardType(StrEnum):
    RIP = "rip"
    STINGER = "stinger"
    SHARK = "shark"
    CLOSURE = "closure"
    OTHER = "other"


class HazardSeverity(StrEnum):
    INFO = "info"
    MAJOR = "major"


class HazardReport(Base):
    __tablename__ = "hazard_reports"
    __table_args__ = (
        CheckConstraint("severity IN ('info', 'major')", name="severity"),
        # The expression is when the report ends, so a lookup skips the beach's past reports.
        Index(
            "ix_hazard_reports_beach_id_end",
            "beach_id",
            text("LEAST(lifted_at, expires_at, 'infinity'::timestamp with time zone)"),
        ),
        # The map lists the closures in force at every beach.
        Index(
            "ix_hazard_reports_closure_end",
            text("LEAST(lifted_at, expires_at, 'infinity'::timestamp with time zone)"),
            postgresql_where=text("type = 'closure'"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    beach_id: Mapped[str] = mapped_column(
        ForeignKey(Beach.id, ondelete="CASCADE", onupdate="CASCADE")
    )
    type: Mapped[str]
    severity: Mapped[str]
    note: Mapped[str]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, server_default="1")
    # The revision at which the report reached its current alert level.
    alert_revision: Mapped[int] = mapped_column(BigInteger, server_default="1")
    lifted_at: Mapped[datetime | None]
    photo_file_name: Mapped[str | None] = mapped_column(index=True)
