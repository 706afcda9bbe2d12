"""Create follows, the event outbox and operator notices."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

INSTANT = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "follows",
        sa.Column("device_key", sa.LargeBinary, primary_key=True),
        sa.Column("beach_id", sa.Text, primary_key=True),
    )
    op.create_index("ix_follows_beach_id_device_key", "follows", ["beach_id", "device_key"])
    op.create_table(
        "outbox_events",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("beach_id", sa.Text, nullable=False),
        sa.Column("report_id", sa.Text),
        sa.Column("alert_key", sa.Text),
    )
    op.create_table(
        "operator_notices",
        sa.Column("alert_key", sa.Text, primary_key=True),
        sa.Column(
            "report_id",
            sa.Text,
            sa.ForeignKey("hazard_reports.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("level", sa.Text, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False, server_default=sa.func.now()),
        sa.Column("failure_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("retry_at", INSTANT),
    )


def downgrade() -> None:
    op.drop_table("operator_notices")
    op.drop_table("outbox_events")
    op.drop_table("follows")
