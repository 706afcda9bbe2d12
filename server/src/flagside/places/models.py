from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base, PositionMixin
from flagside.search.columns import UnaccentedText, build_gin_index, build_search_vector_column


class PlaceKind(StrEnum):
    TOWN = "town"
    CITY = "city"
    REGION = "region"


class Place(PositionMixin, Base):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("kind IN ('town', 'city', 'region')", name="kind"),
        Index("ix_places_location", "location", postgresql_using="gist"),
        Index("ix_places_locality", "search_name", postgresql_where=text("is_coastal")),
        build_gin_index("places", "search_name"),
        build_gin_index("places", "search_vector", "tsvector_ops"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(UnaccentedText)
    search_vector: Mapped[str] = build_search_vector_column("search_name")
    kind: Mapped[str]
    state: Mapped[str]
    timezone: Mapped[str]
    population: Mapped[int | None]
    is_coastal: Mapped[bool] = mapped_column(server_default=false())
