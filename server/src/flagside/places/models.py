from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base, PositionMixin


class PlaceKind(StrEnum):
    TOWN = "town"
    CITY = "city"
    REGION = "region"


class Place(PositionMixin, Base):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("kind IN ('town', 'city', 'region')", name="kind"),
        Index("ix_places_location", "location", postgresql_using="gist"),
        Index(
            "ix_places_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    search_name: Mapped[str]
    kind: Mapped[str]
    state: Mapped[str]
    timezone: Mapped[str]
    population: Mapped[int | None]
    is_coastal: Mapped[bool] = mapped_column(server_default=false())
