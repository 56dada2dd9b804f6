from kasrat.tasks.beat_schedule import BEAT_SCHEDULE


def test_every_periodic_job_names_a_registered_task(app):
    assert set(BEAT_SCHEDULE) - set(app.extensions["celery"].tasks) == set()
