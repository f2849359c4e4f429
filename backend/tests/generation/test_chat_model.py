"""ChatPlanModel over real HTTP, against a mock server on the loopback interface."""

import json
import socket
import threading
import traceback

import pytest
from django.db import connection
from pytest_httpserver import HTTPServer
from werkzeug import Response

from generation.chat_model import ChatPlanModel
from generation.errors import GenerationError
from generation.plan_model import parse_reply
from tests.generation.plans import ScriptedPlanModel, create_answers, create_plan

pytestmark = pytest.mark.django_db

PATH = "/v1/chat/completions"
SECRET = "embezzlement"
ANSWERS = create_answers(conviction_type=SECRET)
CONTENT = json.dumps(
    {
        "title": "Moving forward",
        "summary": "You can do this.",
        "steps": [{"id": 1, "day": 0, "resources": [], "note": ""}],
    }
)


@pytest.fixture(scope="module")
def _running_server():
    with HTTPServer(host="127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def server(_running_server):
    _running_server.clear()
    return _running_server


def create_completion(content=CONTENT, *, finish_reason="stop", usage=None, **message):
    choice = {"finish_reason": finish_reason, "message": {"content": content, **message}}
    return {"choices": [choice], "usage": usage}


def generate(base_url, *, api_key="", timeout_seconds=20):
    model = ChatPlanModel(
        base_url=base_url, model_name="test-model", api_key=api_key, max_prompt_token_count=6000
    )
    return create_plan(ANSWERS, model, timeout_seconds=timeout_seconds)


def generate_from(server, completion, **options):
    server.expect_request(PATH, method="POST").respond_with_json(completion)
    return generate(server.url_for("/v1"), **options)


def get_failure(base_url, **options):
    with pytest.raises(GenerationError) as caught:
        generate(base_url, **options)
    return caught.value


def find_objects(schema):
    yield schema
    yield from schema["$defs"].values()


def test_plan_comes_from_the_reply(server):
    assert generate_from(server, create_completion()).title == "Moving forward"


def test_think_block_before_the_json_is_ignored(server):
    completion = create_completion(f"<think>Let me see {{...}}</think>\n{CONTENT}")

    assert generate_from(server, completion).title == "Moving forward"


def test_token_usage_is_reported(server):
    completion = create_completion(usage={"prompt_tokens": 2000, "completion_tokens": 700})

    assert generate_from(server, completion).token_usage.reply_token_count == 700


def test_request_names_the_model_and_carries_the_key(server):
    generate_from(server, create_completion(), api_key="test-key")

    ((request, _),) = server.log
    assert (request.json["model"], request.authorization.token) == ("test-model", "test-key")


def test_key_of_another_service_is_not_sent(server, monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "other-key")

    generate_from(server, create_completion())

    assert server.log[0][0].authorization.token != "other-key"


def test_request_schema_is_strict_and_has_no_length_limit(server):
    generate_from(server, create_completion())

    json_schema = server.log[0][0].json["response_format"]["json_schema"]
    assert json_schema["strict"] is True
    assert "maxLength" not in json.dumps(json_schema)
    for definition in find_objects(json_schema["schema"]):
        assert definition["additionalProperties"] is False
        assert definition["required"] == list(definition["properties"])


@pytest.mark.parametrize(
    ("completion", "expected_code"),
    [
        (create_completion(f"Here is a plan about {SECRET}."), "invalid_reply"),
        (create_completion(json.dumps({"title": SECRET})), "invalid_reply"),
        (create_completion(CONTENT.replace('"id": 1', '"id": "1"')), "invalid_reply"),
        (create_completion(CONTENT + " " * 1_000_000), "invalid_reply"),
        (create_completion(CONTENT[:40] + " " * 500, finish_reason="length"), "truncated_reply"),
        (create_completion(None, refusal=f"I cannot discuss {SECRET}."), "refusal"),
        (create_completion(None, finish_reason="content_filter"), "refusal"),
        (create_completion(None, reasoning_content=CONTENT + SECRET), "empty_reply"),
        (create_completion(usage={"prompt_tokens": 300}), "truncated_prompt"),
        ({"choices": []}, "invalid_reply"),
        ({"error": SECRET}, "invalid_reply"),
    ],
)
def test_unusable_reply_fails_with_its_code_and_leaks_no_text(
    server, caplog, completion, expected_code
):
    server.expect_request(PATH).respond_with_json(completion)

    error = get_failure(server.url_for("/v1"))

    assert error.code == expected_code
    assert SECRET not in "".join(traceback.format_exception(error)) + caplog.text


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (200, "invalid_reply"),
        (400, "model_error"),
        (401, "model_unauthorized"),
        (429, "model_rate_limited"),
        (500, "model_error"),
        (503, "model_error"),
    ],
)
def test_error_page_fails_after_one_request(server, status, expected_code):
    server.expect_request(PATH).respond_with_data("<html>Error</html>", status=status)

    assert get_failure(server.url_for("/v1")).code == expected_code
    assert len(server.log) == 1


def test_redirect_is_not_followed(server):
    headers = {"Location": server.url_for("/elsewhere")}
    server.expect_request(PATH).respond_with_data(status=307, headers=headers)

    assert get_failure(server.url_for("/v1")).code == "model_error"
    assert len(server.log) == 1


def test_refused_connection_fails_as_unreachable():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))

        error = get_failure(f"http://127.0.0.1:{reserved_socket.getsockname()[1]}/v1")

    assert error.code == "model_unreachable"


def test_connection_closed_mid_reply_fails_as_unreachable(server):
    response = Response(iter([b'{"choices":']), headers={"Content-Length": "1000"})
    server.expect_request(PATH).respond_with_response(response)

    assert get_failure(server.url_for("/v1")).code == "model_unreachable"


@pytest.mark.parametrize("chunk", [b"", b" "], ids=["no bytes", "slow stream"])
def test_reply_that_outlasts_the_deadline_times_out(server, chunk):
    is_finished = threading.Event()

    def stream_reply():
        for _ in range(200):
            if is_finished.wait(0.05):
                break
            yield chunk
        yield json.dumps(create_completion()).encode()

    server.expect_request(PATH).respond_with_handler(lambda request: Response(stream_reply()))

    error = get_failure(server.url_for("/v1"), timeout_seconds=0.5)
    is_finished.set()

    assert error.code == "timeout"


@pytest.mark.django_db(transaction=True)
def test_database_connection_is_released_during_the_call():
    open_connections = []

    def record_connection(request):
        open_connections.append(connection.connection)
        return parse_reply(CONTENT)

    create_plan(ANSWERS, ScriptedPlanModel(record_connection))

    assert open_connections == [None]
