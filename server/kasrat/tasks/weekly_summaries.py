from celery import shared_task

from kasrat.services import weekly_summary_job

RECENT_WEEK_COUNT = 4


@shared_task(name="write_weekly_summaries")
def write_weekly_summaries() -> None:
    weekly_summary_job.write_all_summaries(revised_week_count=RECENT_WEEK_COUNT)


@shared_task(name="revise_weekly_summaries")
def revise_weekly_summaries() -> None:
    """Also revise old weeks, which an import or a correction can change."""
    weekly_summary_job.write_all_summaries(revised_week_count=None)
