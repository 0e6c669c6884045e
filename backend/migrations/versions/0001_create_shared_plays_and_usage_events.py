"""Create shared_plays and usage_events."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "shared_plays",
        sa.Column("share_id", sa.Text(collation="C"), nullable=False),
        sa.Column("format_version", sa.SmallInteger(), nullable=False),
        sa.Column("play_json", sa.Text(), nullable=False),
        sa.Column("share_name", sa.Text(), nullable=True),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("share_id", name="pk_shared_plays"),
    )
    op.create_table(
        "usage_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_usage_events"),
    )


def downgrade() -> None:
    op.drop_table("usage_events")
    op.drop_table("shared_plays")
