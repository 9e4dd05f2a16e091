from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread and application context, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(run_function, function, current_app.app_context()) for function in functions]
        return [future.result() for future in futures]
