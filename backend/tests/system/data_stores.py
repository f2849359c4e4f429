"""PostgreSQL and Redis instances that belong to one test run."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

from tests.system.processes import HOST, ManagedProcess, is_listening

# PostgreSQL refuses to run as root.
POSTGRES_OS_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(bin_directory, name)


def create_postgres(directory, port):
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if POSTGRES_OS_USER:
        directory.chmod(0o711)
        shutil.chown(data_directory, POSTGRES_OS_USER)
    options = {"user": POSTGRES_OS_USER, "cwd": data_directory}
    initdb_flags = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "-N"]
    subprocess.run([find_postgres_program("initdb"), *initdb_flags, "."], check=True, **options)
    ready_command = [find_postgres_program("pg_isready"), "-q", "-h", HOST, "-p", str(port)]
    return ManagedProcess(
        f"{find_postgres_program('postgres')} -D . -h {HOST} -p {port} -k '' -F",
        log_path=directory / "postgres.log",
        is_ready=lambda: subprocess.run(ready_command).returncode == 0,
        # Immediate shutdown: the next start runs crash recovery.
        stop_signal=signal.SIGQUIT,
        **options,
    )


def create_redis(directory, port):
    """Return a Redis that loses its data when it stops."""
    return ManagedProcess(
        f"redis-server --bind {HOST} --port {port} --save ''",
        log_path=directory / "redis.log",
        is_ready=lambda: is_listening(port),
        cwd=directory,
    )
