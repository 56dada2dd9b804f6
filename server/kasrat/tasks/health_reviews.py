from uuid import UUID

from celery import shared_task

from kasrat.services import health_reviews


@shared_task(name="recheck_health")
def recheck_health(user_id: str) -> None:
    health_reviews.recheck_health(UUID(user_id))
