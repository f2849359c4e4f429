import gc
import os

from django.urls import get_resolver

# One process per core that this process may use; the threads overlap database waits.
workers = int(os.environ.get("WEB_CONCURRENCY") or len(os.sched_getaffinity(0)))
threads = 4
# A kept-alive connection stays with one worker, which spreads the load unevenly.
keepalive = 0
# Loads the settings before forking, so that an invalid one stops start-up.
preload_app = True
control_socket_disable = True


def when_ready(server: object) -> None:
    """Import the views before forking, and exempt all loaded objects from garbage collection."""
    get_resolver().check()
    gc.freeze()
    # Above the number of objects that a plan read allocates, so that few requests collect.
    gc.set_threshold(20_000)
