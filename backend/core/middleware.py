import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]


def add_response_headers(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        # The phone's HTTP cache is not encrypted, so it must hold nothing.
        response["Cache-Control"] = "no-store"
        # Unix time in milliseconds, from which the app corrects its clock.
        response["X-Server-Time"] = str(time.time_ns() // 1_000_000)
        return response

    return handle_request
