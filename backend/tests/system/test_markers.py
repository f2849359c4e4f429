"""Checks that what a user types is stored and logged nowhere in plain text."""

import base64
import json
import socket

import redis

from tests.attachments.images import encode_image
from tests.system.processes import HOST

MARKER = "zqxjmarkerzq"
# Celery encodes task arguments in base64, where a substring has one encoding for each alignment.
ENCODED_MARKERS = [
    base64.b64encode(MARKER[offset : offset + 9].encode()).decode() for offset in range(3)
]


def use_every_text_field(session, model_server):
    draft_fields = {"subject_label": f"{MARKER} label", "convictionType": f"{MARKER} conviction"}
    session.save_draft(**draft_fields)
    plan = session.generate_plan(**draft_fields)
    step_path = f"/steps/{plan['steps'][0]['id']}"
    session.call("PATCH", f"/plans/{plan['id']}", {"title": f"{MARKER} title"})
    session.call("PATCH", step_path, {"notes": f"{MARKER} notes"})
    session.call("POST", f"{step_path}/tasks", {"title": f"{MARKER} task"})
    session.call("POST", f"{step_path}/attachments", files={"file": (MARKER, encode_image())})
    session.call("GET", f"/resources?county=Wake&q={MARKER}")
    model_server.should_echo_prompt_as_error = True
    session.generate_plan(**draft_fields)
    return step_path


def send_invalid_requests(session, deployment, step_path):
    session.send("PATCH", step_path, {"notes": MARKER * 1000, "dueDate": MARKER})
    session.send("GET", f"/resources?county={MARKER}")
    session.send("GET", f"/unknown?q={MARKER}")
    for port in (deployment.web_port, deployment.socket_port):
        for request_line in (f"GET /resources?q={MARKER}", f"GET /resources?q={MARKER} HTTP/1.1"):
            with socket.create_connection((HOST, port)) as connection:
                connection.sendall(f"{request_line}\r\nHost: {HOST}\r\n\r\n".encode())
                connection.recv(1)


def read_until_echo(client, monitor):
    """Return every command that Redis has received since `monitor` started."""
    client.echo("end-of-test")
    commands = []
    while "end-of-test" not in (command := monitor.next_command()["command"]):
        commands.append(command)
    return "\n".join(commands)


def test_marker_is_absent_from_the_database_redis_files_and_logs(session, deployment, model_server):
    # Monitoring also sees the values that Redis held only briefly.
    client = redis.from_url(deployment.redis_url, encoding_errors="replace")
    with client, client.monitor() as monitor:
        step_path = use_every_text_field(session, model_server)
        send_invalid_requests(session, deployment, step_path)
        redis_commands = read_until_echo(client, monitor)
    media_files = (deployment.directory / "media").glob("*/*")
    contents = {
        "database": deployment.dump_database(),
        "redis": redis_commands,
        "files": "".join(path.name + path.read_text() for path in media_files),
        "logs": deployment.read_logs(),
    }

    # The run did store the marker, and each source did record the run.
    assert f"{MARKER} notes" in json.dumps(session.call("GET", "/account/export"))
    assert session.email in contents["database"]
    assert "generate_plan_task" in contents["redis"]
    assert "Not Found: /unknown" in contents["logs"]
    assert contents["files"]
    assert [
        name
        for name, content in contents.items()
        if any(marker in content for marker in (MARKER, *ENCODED_MARKERS))
    ] == []
