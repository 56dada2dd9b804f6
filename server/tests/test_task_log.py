from celery import shared_task

EMAIL = "neha@example.com"


@shared_task(name="quote_a_contact")
def quote_a_contact():
    raise ValueError(EMAIL)


def test_failed_task_is_logged_without_its_message(app, caplog):
    app.extensions["celery"].tasks["quote_a_contact"].apply()

    assert "quote_a_contact failed with ValueError" in caplog.text
    assert EMAIL not in caplog.text
