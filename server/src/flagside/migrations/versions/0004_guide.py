"""Create the guide tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "guide_articles",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("topic", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("images", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
    )
    op.create_table(
        "guide_images",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("svg", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("guide_images")
    op.drop_table("guide_articles")
