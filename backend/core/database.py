from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool, unless a transaction is open.

    Call it before slow network I/O in a task: worker threads outnumber the pool's connections.
    """
    if not connection.in_atomic_block:
        connection.close()
