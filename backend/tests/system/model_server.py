import json
import threading

from pytest_httpserver import HTTPServer
from werkzeug import Response

from tests.concurrency import wait_until
from tests.system.processes import HOST

REPLY = {
    "title": "My plan",
    "summary": "",
    "steps": [{"id": 1, "day": 0, "resources": [], "note": ""}],
}


class ModelServer(HTTPServer):
    """An OpenAI-compatible chat endpoint whose replies a test can delay."""

    def __init__(self):
        super().__init__(host=HOST, threaded=True)
        self.may_reply = threading.Event()
        self.expect_request("/v1/chat/completions").respond_with_handler(self._respond)
        self.reset()

    def reset(self):
        self.prompts = []
        self.should_echo_prompt_as_error = False
        self.may_reply.set()

    def wait_for_request(self):
        wait_until(lambda: self.prompts)

    def _respond(self, request):
        self.prompts.append(request.get_data(as_text=True))
        self.may_reply.wait()
        if self.should_echo_prompt_as_error:
            return Response(request.data, status=400, content_type="application/json")
        completion = {"choices": [{"message": {"content": json.dumps(REPLY)}}]}
        return Response(json.dumps(completion), content_type="application/json")
