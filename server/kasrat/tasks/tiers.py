from celery import shared_task

from kasrat.services import tiers


@shared_task(name="lapse_expired_tiers")
def lapse_expired_tiers() -> None:
    tiers.lapse_expired_tiers()
