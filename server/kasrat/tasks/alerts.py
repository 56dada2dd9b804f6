from celery import shared_task

from kasrat.services import alerts


@shared_task(name="raise_alerts")
def raise_alerts() -> None:
    alerts.raise_alerts()
