"""Store the streak before each session"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Consecutive met weeks share a run_start: their week_start minus their row number in weeks.
COUNT_PRIOR_STREAKS = """
WITH met_weeks AS (
    SELECT user_id, CAST(date_trunc('week', CAST(local_date AS timestamp)) AS date) AS week_start
    FROM workout_sessions
    WHERE working_set_count > 0
    GROUP BY user_id, week_start
    HAVING count(DISTINCT local_date) >= (array_agg(planned_day_count ORDER BY started_at DESC))[1]
), runs AS (
    SELECT user_id, week_start, week_start - 7 * CAST(
        row_number() OVER (PARTITION BY user_id ORDER BY week_start) AS integer
    ) AS run_start
    FROM met_weeks
), streaks AS (
    SELECT user_id, week_start,
           row_number() OVER (PARTITION BY user_id, run_start ORDER BY week_start) AS week_count
    FROM runs
)
UPDATE workout_sessions
SET prior_streak_week_count = week_count
FROM streaks
WHERE workout_sessions.user_id = streaks.user_id
  AND CAST(date_trunc('week', CAST(local_date AS timestamp)) AS date) = week_start + 7
"""


def upgrade() -> None:
    op.add_column(
        "workout_sessions",
        sa.Column("prior_streak_week_count", sa.Integer(), nullable=False, server_default="0"),
    )
    op.execute(COUNT_PRIOR_STREAKS)


def downgrade() -> None:
    op.drop_column("workout_sessions", "prior_streak_week_count")
