"""Create the subscription and installation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "subscription",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recheck_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name="pk_subscription"),
        sa.UniqueConstraint(
            "store", "environment", "store_subscription_id", name="uq_subscription_store"
        ),
    )
    op.create_table(
        "installation",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("subscription_id", sa.BigInteger(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name="pk_installation"),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscription.id"], name="fk_installation_subscription_id"
        ),
    )
    op.create_index("ix_installation_subscription_id", "installation", ["subscription_id"])


def downgrade() -> None:
    op.drop_table("installation")
    op.drop_table("subscription")
