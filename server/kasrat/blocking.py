"""Keeps slow work from stalling requests in a gevent worker. Other processes just call it."""

from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub, monkey, spawn

Result = TypeVar("Result")


def run_blocking(function: Callable[[], Result]) -> Result:
    """Run CPU-bound function without stalling a gevent worker's other requests.

    function runs in another thread, so it must not use the database or Flask's context.
    """
    if not monkey.is_module_patched("socket"):
        return function()
    result: Result = get_hub().threadpool.apply(function)
    return result


def run_in_background(function: Callable[[], None]) -> None:
    """Let the request continue while function waits for the network, outside Flask's context."""
    if monkey.is_module_patched("socket"):
        spawn(function)
    else:
        function()
