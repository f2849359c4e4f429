"""Kills the worker, Redis or PostgreSQL in the middle of a generation or a series of edits."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.concurrency import wait_until

UNAVAILABLE_BODY = {"code": "service_unavailable", "message": "The service is unavailable."}


@pytest.fixture
def generating_plan(session, model_server):
    """A plan whose worker is waiting for the model's reply."""
    model_server.may_reply.clear()
    plan = session.submit_draft(session.save_draft())
    model_server.wait_for_request()
    return plan


def restart_process(deployment, session, name):
    deployment.stop(name)
    deployment.start(name)
    wait_until(lambda: session.send("GET", "/health").ok)


def expire_deadline(deployment, plan):
    """Sets the deadline to now, instead of waiting 60 s."""
    statement = "UPDATE plans_plan SET generation_deadline = now() WHERE id = %s"
    deployment.execute_sql(statement, plan["id"])


def test_plan_of_a_killed_worker_fails_at_its_deadline_and_can_be_retried(
    deployment, session, model_server, generating_plan
):
    restart_process(deployment, session, "worker")
    model_server.may_reply.set()
    expire_deadline(deployment, generating_plan)

    assert session.wait_for_outcome(generating_plan)["failureCode"] == "timeout"
    assert session.get_plan_count() == 0

    retried_plan = session.submit_draft(generating_plan["assessmentId"])

    assert session.wait_for_outcome(retried_plan)["status"] == "ready"
    assert session.get_plan_count() == 1


@pytest.mark.parametrize("name", ["redis", "postgres"])
def test_generation_survives_a_restart_during_the_model_call(
    deployment, session, model_server, generating_plan, name
):
    restart_process(deployment, session, name)
    model_server.may_reply.set()

    assert session.wait_for_outcome(generating_plan)["status"] == "ready"
    assert session.get_plan_count() == 1


def test_plan_fails_without_using_the_quota_when_postgres_is_down_at_saving(
    deployment, session, model_server, generating_plan
):
    worker_log = deployment.processes["worker"].log_path
    log_length = len(worker_log.read_text())
    deployment.stop("postgres")
    model_server.may_reply.set()

    response = session.send("GET", "/plans")

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_BODY)

    wait_until(lambda: "OperationalError" in worker_log.read_text()[log_length:])
    restart_process(deployment, session, "postgres")
    expire_deadline(deployment, generating_plan)

    assert session.wait_for_outcome(generating_plan)["status"] == "failed"
    assert session.get_plan_count() == 0


def test_plan_that_cannot_be_queued_fails_and_can_be_retried(deployment, session):
    deployment.stop("redis")

    plan = session.generate_plan()

    assert (plan["failureCode"], session.get_plan_count()) == ("queue_unavailable", 0)

    deployment.start("redis")
    retried_plan = session.submit_draft(plan["assessmentId"])

    assert session.wait_for_outcome(retried_plan)["status"] == "ready"
    assert session.get_plan_count() == 1


@pytest.mark.parametrize("route", ["GET /health", "POST /auth/signin", "POST /auth/reset-request"])
def test_route_that_needs_redis_returns_503_while_it_is_down(deployment, session, route):
    deployment.stop("redis")

    response = session.send(*route.split(), {"email": session.email})

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_BODY)


def test_search_of_nearby_counties_succeeds_while_redis_is_down(deployment, session):
    deployment.stop("redis")

    assert session.call("GET", "/resources?county=Tyrrell&includeServiceArea=true&q=dmv")


@pytest.mark.parametrize(
    ("name", "expected_statuses"), [("worker", {200}), ("redis", {200}), ("postgres", {200, 503})]
)
def test_no_acknowledged_edit_is_lost(deployment, session, name, expected_statuses):
    plan = session.generate_plan()
    step_path = f"/steps/{plan['steps'][0]['id']}"
    statuses = []
    is_finished = threading.Event()

    def send_edits():
        while not is_finished.is_set() and 503 not in statuses:
            statuses.append(session.edit(step_path, notes=str(len(statuses))).status_code)

    with ThreadPoolExecutor() as executor:
        sender = executor.submit(send_edits)
        try:
            wait_until(lambda: len(statuses) >= 3)
            deployment.stop(name)
            # The second request from here is sent entirely during the outage.
            minimum_count = len(statuses) + 2
            wait_until(lambda: len(statuses) >= minimum_count or 503 in statuses)
        finally:
            is_finished.set()
    sender.result()
    restart_process(deployment, session, name)

    last_acknowledged_index = max(index for index, status in enumerate(statuses) if status == 200)
    saved_index = int(session.call("GET", f"/plans/{plan['id']}")["steps"][0]["notes"])
    assert saved_index >= last_acknowledged_index
    assert set(statuses) == expected_statuses
    assert session.edit(step_path, notes="After the restart").status_code == 200


def test_deletion_during_a_generation_leaves_no_row(
    deployment, session, model_server, generating_plan
):
    user_id = session.call("GET", "/profile")["id"]
    worker_log = deployment.processes["worker"].log_path
    log_length = len(worker_log.read_text())

    session.call("DELETE", "/account")
    model_server.may_reply.set()
    wait_until(lambda: "succeeded" in worker_log.read_text()[log_length:])

    dump = deployment.dump_database()
    assert user_id not in dump
    assert generating_plan["id"] not in dump
