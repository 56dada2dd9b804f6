"""Add program handover and session update times"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("programs", sa.Column("active_until", sa.DateTime(timezone=True)))
    op.add_column("workout_sessions", sa.Column("updated_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("workout_sessions", "updated_at")
    op.drop_column("programs", "active_until")
