import os

# One process per core that this process may use; the threads overlap database waits.
workers = int(os.environ.get("WEB_CONCURRENCY") or len(os.sched_getaffinity(0)))
threads = 4
# Loads the settings before forking, so that an invalid one stops start-up.
preload_app = True
control_socket_disable = True
