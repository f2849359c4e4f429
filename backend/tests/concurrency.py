import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def wait_until(condition, *, timeout_seconds=60):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_seconds} s")
        time.sleep(0.05)
    return result


def wait_until_blocked():
    """Return when another connection waits for a lock that this thread's connection holds."""

    def is_blocking():
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            return cursor.fetchone()

    wait_until(is_blocking)


def call_and_close_connection(function, *args):
    """For a thread's target: an open connection would block dropping the test database."""
    try:
        return function(*args)
    finally:
        connection.close()


def map_in_parallel(function, items):
    """Return `function(item)` for each of `items`, each called in a thread of its own."""
    with ThreadPoolExecutor(len(items)) as executor:
        return list(executor.map(lambda item: call_and_close_connection(function, item), items))
