from celery import shared_task

from kasrat.services import schedule


@shared_task(name="extend_schedule_rules")
def extend_schedule_rules() -> None:
    schedule.store_due_occurrences()
