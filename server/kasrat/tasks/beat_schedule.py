"""Periodic jobs. Each is idempotent, so a missed or repeated run does no harm."""

from celery.schedules import crontab

SCHEDULE_BY_TASK_NAME = {
    "delete_expired_credentials": crontab(minute=5),
    "write_weekly_summaries": crontab(minute=35),
    "revise_weekly_summaries": crontab(hour=21, minute=50),
    "raise_alerts": crontab(minute=30),
    "lapse_expired_tiers": crontab(minute=15),
    "extend_schedule_rules": crontab(minute=20, hour=0),
}

BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in SCHEDULE_BY_TASK_NAME.items()
}
