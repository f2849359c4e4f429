import os
import signal
import socket
import subprocess

from tests.concurrency import wait_until

HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


class ManagedProcess:
    """A shell command that a test can stop and restart. Its output is appended to `log_path`."""

    def __init__(self, command, *, log_path, is_ready, stop_signal=signal.SIGKILL, **options):
        self.command = command
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.options = options
        self.process = None

    def start(self):
        if self.process is not None:
            return
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                f"exec {self.command}",
                shell=True,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self.options,
            )

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, self.log_path.read_text()

    def stop(self):
        """Send `stop_signal` to the process group, without a graceful shutdown."""
        if self.process is None:
            return
        if self.process.poll() is None:
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait()
        self.process = None
