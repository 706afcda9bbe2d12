from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base, PositionMixin
from flagside.search.columns import UnaccentedText, build_gin_index, build_search_vector_column


class BeachOrigin(StrEnum):
    SERVICE = "service"
    OPEN_DATA = "open_data"


class Beach(PositionMixin, Base):
    __tablename__ = "beaches"
    __table_args__ = (
        CheckConstraint("hazard_rating BETWEEN 1 AND 10", name="hazard_rating"),
        CheckConstraint("origin IN ('service', 'open_data')", name="origin"),
        Index("ix_beaches_location", "location", postgresql_using="gist"),
        # Most beaches have no roster, and the search for a patrol skips them.
        Index(
            "ix_beaches_rostered_location",
            "location",
            postgresql_using="gist",
            postgresql_where=text("roster_end_date IS NOT NULL"),
        ),
        # The included columns let the map choose its pins without reading the table.
        Index("ix_beaches_lat_lng", "lat", "lng", postgresql_include=["id", "roster_end_date"]),
        Index(
            "ix_beaches_rostered_lat_lng",
            "lat",
            "lng",
            postgresql_include=["id"],
            postgresql_where=text("roster_end_date IS NOT NULL"),
        ),
        build_gin_index("beaches", "search_name"),
        build_gin_index("beaches", "search_area"),
        build_gin_index("beaches", "search_vector", "tsvector_ops"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    area: Mapped[str]
    # normalise_name of `name` and of `area`.
    search_name: Mapped[str] = mapped_column(UnaccentedText)
    search_area: Mapped[str] = mapped_column(UnaccentedText, server_default="")
    search_vector: Mapped[str] = build_search_vector_column("search_name || ' ' || search_area")
    state: Mapped[str]
    timezone: Mapped[str]
    origin: Mapped[str] = mapped_column(server_default=BeachOrigin.SERVICE.value)
    facing_deg: Mapped[int | None] = mapped_column(SmallInteger)
    is_sheltered: Mapped[bool | None]
    hazard_rating: Mapped[int | None] = mapped_column(SmallInteger)
    hazard_rating_source: Mapped[str | None]
    standing_hazards: Mapped[list[str]] = mapped_column(server_default="{}")
    # NULL means unknown, and an empty array means none.
    facilities: Mapped[list[str] | None]
    summary: Mapped[str | None]
    summary_swimming: Mapped[str | None]
    summary_surfing: Mapped[str | None]
    summary_fishing: Mapped[str | None]
    summary_source: Mapped[str | None]
    summary_reviewed_on: Mapped[date | None]
    image_url: Mapped[str | None]
    # The last local date that the roster covers. It is set for every beach that has sessions.
    roster_end_date: Mapped[date | None]
    # The dates before `roster_end_date` that no roster has covered.
    roster_gap_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), server_default="{}")
    patrol_source: Mapped[str | None]
    tide_station_id: Mapped[str | None]
    tide_station_override: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class BeachAlias(Base):
    """Another id of a beach: a merged beach's, or a source's such as `osm-way-1`."""

    __tablename__ = "beach_aliases"

    alias_id: Mapped[str] = mapped_column(primary_key=True)
    beach_id: Mapped[str] = mapped_column(
        ForeignKey(Beach.id, ondelete="CASCADE", onupdate="CASCADE"), index=True
    )
