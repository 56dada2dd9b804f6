import pytest
import time_machine


@pytest.fixture(autouse=True)
def fixed_clock():
    """Monday 11 January 2027, 06:42 in India."""
    with time_machine.travel("2027-01-11T01:12:00Z", tick=False):
        yield


@pytest.fixture
def list_appointments(coach_api):
    def list_between(start="2027-01-11", end="2027-01-26"):
        query = {"start": f"{start}T00:00:00Z", "end": f"{end}T00:00:00Z"}
        return coach_api.get("/appointments", query_string=query).json["items"]

    return list_between
