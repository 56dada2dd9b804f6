from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub, monkey

Result = TypeVar("Result")


def run_blocking(function: Callable[[], Result]) -> Result:
    """Run CPU-bound function without stalling a gevent worker's other requests.

    function runs in another thread, so it must not use the database or Flask's context.
    """
    if not monkey.is_module_patched("socket"):
        return function()
    result: Result = get_hub().threadpool.apply(function)
    return result
