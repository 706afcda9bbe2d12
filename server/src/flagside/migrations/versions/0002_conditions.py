"""Create the conditions tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "forecast_cache_entries",
        sa.Column("lat_index", sa.SmallInteger, primary_key=True),
        sa.Column("lng_index", sa.SmallInteger, primary_key=True),
        sa.Column("endpoint", sa.Text, primary_key=True),
        sa.Column("payload", sa.Text),
        sa.Column("fetched_at", sa.DateTime(timezone=True)),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("consecutive_failure_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("last_viewed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "forecast_call_counts",
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("call_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "forecast_endpoint_pauses",
        sa.Column("endpoint", sa.Text, primary_key=True),
        sa.Column("resumes_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("forecast_endpoint_pauses")
    op.drop_table("forecast_call_counts")
    op.drop_table("forecast_cache_entries")
