import time

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"not satisfied within {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
