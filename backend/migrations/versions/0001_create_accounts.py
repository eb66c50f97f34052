"""Create the account and revoked_session tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("uid", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.String(), nullable=False, unique=True),
        sa.Column("password_hash", sa.String()),
        sa.Column("provider_subject", sa.String(), unique=True),
        sa.Column("token_version", sa.Integer(), nullable=False),
    )
    op.create_table(
        "revoked_session",
        sa.Column("session_id", sa.Uuid(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("revoked_session")
    op.drop_table("account")
