from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from flagside.beaches.models import Beach
from flagside.database import Base

# The longest local day. The bound lets an index range on `starts_at` find sessions in progress.
MAX_SESSION_HOURS = 25


class PatrolProvider(StrEnum):
    VOLUNTEER_LIFESAVERS = "volunteerLifesavers"
    PAID_LIFEGUARDS = "paidLifeguards"


class PatrolSession(Base):
    """A patrol from `starts_at`, inclusive, to `ends_at`, exclusive."""

    __tablename__ = "patrol_sessions"
    __table_args__ = (
        PrimaryKeyConstraint("beach_id", "starts_at", "provider", postgresql_include=["ends_at"]),
        CheckConstraint(
            f"ends_at > starts_at AND ends_at - starts_at <= interval '{MAX_SESSION_HOURS} hours'",
            name="duration",
        ),
        CheckConstraint("provider IN ('volunteerLifesavers', 'paidLifeguards')", name="provider"),
    )

    beach_id: Mapped[str] = mapped_column(
        ForeignKey(Beach.id, ondelete="CASCADE", onupdate="CASCADE")
    )
    starts_at: Mapped[datetime]
    provider: Mapped[str]
    ends_at: Mapped[datetime]
