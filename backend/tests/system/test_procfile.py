import json
import re

import pytest
import requests
from websockets.sync.client import connect

from plans.attachments.limits import MAX_UPLOAD_BYTES
from tests.attachments.images import encode_image
from tests.concurrency import wait_until
from tests.system.deployment import read_procfile
from tests.system.processes import HOST


def test_reset_code_sent_by_smtp_sets_a_new_password(session, smtp_server):
    credentials = {"email": session.email, "password": "a different long phrase"}

    session.call("POST", "/auth/reset-request", {"email": session.email})
    message = wait_until(lambda: smtp_server.handler.messages.get(session.email))
    session.call(
        "POST", "/auth/reset-confirm", {**credentials, "code": re.search(r"\d{8}", message)[0]}
    )

    assert session.send("POST", "/auth/signin", credentials).status_code == 200


def test_worker_generates_a_plan_that_links_seed_resources(session):
    plan = session.generate_plan()

    assert plan["status"] == "ready"
    assert {step["phase"] for step in plan["steps"]} == {"h72", "d30", "d90", "m6"}
    assert "Wake" in {resource["county"] for resource in plan["resources"]}


def test_socket_process_reports_a_ready_plan(session, deployment):
    with connect(f"ws://{HOST}:{deployment.socket_port}/events", proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": session.token}))
        socket.recv(timeout=30)

        plan = session.generate_plan()

        event = {"status": "generating"}
        while event["status"] == "generating":
            event = json.loads(socket.recv(timeout=30))
    assert event == {"type": "planChanged", "planId": plan["id"], "status": "ready"}


def test_scheduler_keeps_running(deployment):
    scheduler = deployment.processes["scheduler"]

    wait_until(lambda: "beat: Starting" in scheduler.log_path.read_text())

    assert scheduler.process.poll() is None


def test_photo_of_the_maximum_size_is_accepted(session):
    step = session.generate_plan()["steps"][0]
    photo = encode_image().ljust(MAX_UPLOAD_BYTES, b"\0")

    response = session.send("POST", f"/steps/{step['id']}/attachments", files={"file": photo})

    assert response.status_code == 201


@pytest.mark.parametrize(("path", "expected_status"), [("/profile", 301), ("/health", 204)])
def test_plain_http_is_redirected_except_for_the_health_check(session, path, expected_status):
    response = requests.get(session.base_url + path, allow_redirects=False, timeout=30)

    assert response.status_code == expected_status


def test_admin_stylesheet_is_served(session):
    login_page = session.send("GET", "/admin/login/").text
    stylesheet_path = re.search(r'href="([^"]+\.css)"', login_page)[1]

    assert session.send("GET", stylesheet_path).headers["Content-Type"].startswith("text/css")


@pytest.mark.parametrize("name", read_procfile())
def test_empty_secret_stops_the_process_with_its_name(deployment, name):
    result = deployment.run_command(read_procfile()[name], SECRET_KEY="", PORT="0", SOCKET_PORT="0")

    assert result.returncode != 0
    assert "SECRET_KEY must be set" in result.stderr


def test_release_keeps_a_listing_that_the_operator_has_imported(deployment):
    # The state after an import of a corrected file: no staff edit is recorded.
    [(key,)] = deployment.execute_sql(
        "UPDATE directory_resource SET hours = 'Corrected' "
        "WHERE key = (SELECT min(key) FROM directory_resource) RETURNING key"
    )

    assert deployment.run_command(read_procfile()["release"]).returncode == 0

    statement = "SELECT hours FROM directory_resource WHERE key = %s"
    assert deployment.execute_sql(statement, key) == [("Corrected",)]
