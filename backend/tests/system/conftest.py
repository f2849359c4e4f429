import tempfile
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.concurrency import wait_until
from tests.system.api_session import ApiSession
from tests.system.deployment import Deployment, read_procfile
from tests.system.model_server import ModelServer
from tests.system.processes import HOST, find_free_port


class RecordingSmtpHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = {}

    def handle_message(self, message):
        self.messages[message["To"]] = message.get_payload(decode=True).decode()


@pytest.fixture(scope="package")
def smtp_server():
    controller = Controller(
        RecordingSmtpHandler(), hostname=HOST, port=find_free_port(), ready_timeout=30
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="package")
def model_server():
    with ModelServer() as server:
        yield server


@pytest.fixture(scope="package")
def deployment(smtp_server, model_server):
    # Not pytest's temporary directory, which PostgreSQL's OS user could not enter.
    with tempfile.TemporaryDirectory(prefix="stepwell-") as directory:
        deployment = Deployment(
            Path(directory), smtp_port=smtp_server.port, model_url=model_server.url_for("/v1")
        )
        try:
            deployment.start("postgres", "redis")
            release = deployment.run_command(read_procfile()["release"])
            assert release.returncode == 0, release.stderr
            deployment.start()
            yield deployment
        finally:
            deployment.stop()


@pytest.fixture
def session(deployment, model_server):
    """A new account. Whatever the test stops is started again afterwards."""
    session = ApiSession(deployment)
    wait_until(lambda: session.send("GET", "/health").ok)
    session.sign_up()
    yield session
    model_server.reset()
    deployment.start()
