import json

import pytest

from tests.generation.job.requests import generate_plan, get_used_quota

COMPLETIONS_PATH = "/v1/chat/completions"
STEPS = [{"id": index, "day": 5, "resources": [], "note": ""} for index in range(1, 13)]
REPLY = {"title": "A steady start", "summary": "Take one step at a time.", "steps": STEPS}


@pytest.fixture(autouse=True)
def _configure_chat_model(settings, httpserver):
    settings.PLAN_MODEL = "chat"
    settings.PLAN_MODEL_NAME = "test-model"
    settings.PLAN_MODEL_BASE_URL = httpserver.url_for("/v1")


def respond_with_message(httpserver, finish_reason="stop", **message):
    httpserver.expect_request(COMPLETIONS_PATH).respond_with_json(
        {"choices": [{"message": message, "finish_reason": finish_reason}]}
    )


@pytest.mark.django_db(transaction=True)
def test_plan_comes_from_the_chat_endpoint(client, httpserver):
    respond_with_message(httpserver, content=json.dumps(REPLY))

    plan = generate_plan(client)

    assert (plan["status"], plan["planner"], plan["title"]) == ("ready", "chat", REPLY["title"])


def test_endpoint_receives_neither_email_nor_label(client, user, httpserver):
    respond_with_message(httpserver, content=json.dumps(REPLY))

    generate_plan(client, subject_label="Q.X.Z.", subjectType="client")

    [(request, _)] = httpserver.log
    assert user.email not in request.get_data(as_text=True)
    assert "Q.X.Z." not in request.get_data(as_text=True)


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ({"content": "Here is your plan!"}, "invalid_reply"),
        ({"content": None, "refusal": "No."}, "refusal"),
        ({"content": '{"title": "A', "finish_reason": "length"}, "truncated_reply"),
    ],
)
def test_unusable_reply_fails_the_plan_with_its_reason(client, httpserver, message, expected_code):
    respond_with_message(httpserver, **message)

    plan = generate_plan(client)

    assert (plan["failureCode"], plan["stepCount"], get_used_quota(client)) == (expected_code, 0, 0)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(401, "model_unauthorized"), (429, "model_rate_limited"), (500, "model_error")],
)
def test_error_status_fails_the_plan_with_its_reason(client, httpserver, status, expected_code):
    httpserver.expect_request(COMPLETIONS_PATH).respond_with_json({}, status=status)

    plan = generate_plan(client)

    assert (plan["failureCode"], get_used_quota(client)) == (expected_code, 0)
