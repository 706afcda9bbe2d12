"""Create the extensions, beaches, patrol sessions, hazard reports and places."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0001"
down_revision = None

INSTANT = sa.DateTime(timezone=True)


def build_named_position_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("timezone", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
    ]


def build_beach_id_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("beaches.id", ondelete="CASCADE", onupdate="CASCADE")
    return sa.Column("beach_id", sa.Text, foreign_key, nullable=False)


def build_search_vector_column(words_sql: str) -> sa.Column[str]:
    vector_sql = f"to_tsvector('simple', replace(search_name, ' ', '') || ' ' || {words_sql})"
    computed = sa.Computed(vector_sql, persisted=True)
    return sa.Column("search_vector", TSVECTOR, computed, nullable=False)


def create_gin_index(table: str, column: str, operator_class: str = "gin_trgm_ops") -> None:
    op.create_index(
        f"ix_{table}_{column}",
        table,
        [column],
        postgresql_using="gin",
        postgresql_ops={column: operator_class},
    )


def create_beaches() -> None:
    op.create_table(
        "beaches",
        *build_named_position_columns(),
        sa.Column("area", sa.Text, nullable=False),
        sa.Column("search_area", sa.Text, nullable=False, server_default=""),
        build_search_vector_column("search_name || ' ' || search_area"),
        sa.Column("origin", sa.Text, nullable=False, server_default="service"),
        sa.Column("facing_deg", sa.SmallInteger),
        sa.Column("is_sheltered", sa.Boolean),
        sa.Column("hazard_rating", sa.SmallInteger),
        sa.Column("hazard_rating_source", sa.Text),
        sa.Column("standing_hazards", ARRAY(sa.Text), nullable=False, server_default="{}"),
        sa.Column("facilities", ARRAY(sa.Text)),
        sa.Column("summary", sa.Text),
        sa.Column("summary_swimming", sa.Text),
        sa.Column("summary_surfing", sa.Text),
        sa.Column("summary_fishing", sa.Text),
        sa.Column("summary_source", sa.Text),
        sa.Column("summary_reviewed_on", sa.Date),
        sa.Column("image_url", sa.Text),
        sa.Column("roster_end_date", sa.Date),
        sa.Column("roster_gap_dates", ARRAY(sa.Date), nullable=False, server_default="{}"),
        sa.Column("patrol_source", sa.Text),
        sa.Column("tide_station_id", sa.Text),
        sa.Column("tide_station_override", sa.Text),
        sa.Column("updated_at", INSTANT, nullable=False, server_default=sa.func.now()),
        sa.CheckConstraint("hazard_rating BETWEEN 1 AND 10", name="hazard_rating"),
        sa.CheckConstraint("origin IN ('service', 'open_data')", name="origin"),
    )
    op.create_index("ix_beaches_location", "beaches", ["location"], postgresql_using="gist")
    op.create_index(
        "ix_beaches_rostered_location",
        "beaches",
        ["location"],
        postgresql_using="gist",
        postgresql_where=sa.text("roster_end_date IS NOT NULL"),
    )
    op.create_index(
        "ix_beaches_lat_lng",
        "beaches",
        ["lat", "lng"],
        postgresql_include=["id", "roster_end_date"],
    )
    op.create_index(
        "ix_beaches_rostered_lat_lng",
        "beaches",
        ["lat", "lng"],
        postgresql_include=["id"],
        postgresql_where=sa.text("roster_end_date IS NOT NULL"),
    )
    create_gin_index("beaches", "search_name")
    create_gin_index("beaches", "search_area")
    create_gin_index("beaches", "search_vector", "tsvector_ops")


def create_beach_aliases() -> None:
    op.create_table(
        "beach_aliases", sa.Column("alias_id", sa.Text, primary_key=True), build_beach_id_column()
    )
    op.create_index("ix_beach_aliases_beach_id", "beach_aliases", ["beach_id"])


def create_patrol_sessions() -> None:
    op.create_table(
        "patrol_sessions",
        build_beach_id_column(),
        sa.Column("starts_at", INSTANT, nullable=False),
        sa.Column("ends_at", INSTANT, nullable=False),
        sa.Column("provider", sa.Text, nullable=False),
        sa.PrimaryKeyConstraint(
            "beach_id", "starts_at", "provider", postgresql_include=["ends_at"]
        ),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '25 hours'", name="duration"
        ),
        sa.CheckConstraint(
            "provider IN ('volunteerLifesavers', 'paidLifeguards')", name="provider"
        ),
    )


def create_hazard_reports() -> None:
    op.create_table(
        "hazard_reports",
        sa.Column("id", sa.Text, primary_key=True),
        build_beach_id_column(),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("severity", sa.Text, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("reported_at", INSTANT, nullable=False),
        sa.Column("expires_at", INSTANT),
        sa.Column("revision", sa.BigInteger, nullable=False, server_default="1"),
        sa.Column("alert_revision", sa.BigInteger, nullable=False, server_default="1"),
        sa.Column("lifted_at", INSTANT),
        sa.Column("photo_file_name", sa.Text, index=True),
        sa.CheckConstraint("severity IN ('info', 'major')", name="severity"),
    )
    op.create_index(
        "ix_hazard_reports_beach_id_end",
        "hazard_reports",
        ["beach_id", sa.text("LEAST(lifted_at, expires_at, 'infinity'::timestamptz)")],
    )
    op.create_index(
        "ix_hazard_reports_closure_end",
        "hazard_reports",
        [sa.text("LEAST(lifted_at, expires_at, 'infinity'::timestamptz)")],
        postgresql_where=sa.text("type = 'closure'"),
    )


def create_places() -> None:
    op.create_table(
        "places",
        *build_named_position_columns(),
        build_search_vector_column("search_name"),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("population", sa.Integer),
        sa.Column("is_coastal", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.CheckConstraint("kind IN ('town', 'city', 'region')", name="kind"),
    )
    op.create_index("ix_places_location", "places", ["location"], postgresql_using="gist")
    op.create_index(
        "ix_places_locality", "places", ["search_name"], postgresql_where=sa.text("is_coastal")
    )
    create_gin_index("places", "search_name")
    create_gin_index("places", "search_vector", "tsvector_ops")


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm", "unaccent", "fuzzystrmatch"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    create_beaches()
    create_beach_aliases()
    create_patrol_sessions()
    create_hazard_reports()
    create_places()


def downgrade() -> None:
    for table in ("places", "hazard_reports", "patrol_sessions", "beach_aliases", "beaches"):
        op.drop_table(table)
