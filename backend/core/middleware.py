import time
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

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


def limit_request_body(get_response: Handler) -> Handler:
    """Refuses an oversized body before reading it. Django itself does not limit uploaded files."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        # `int` raises ValueError above 4,300 digits.
        if content_length.isdecimal() and float(content_length) > settings.MAX_REQUEST_BODY_SIZE:
            message = f"Content-Length must be at most {settings.MAX_REQUEST_BODY_SIZE}."
            return JsonResponse({"code": "request_too_large", "message": message}, status=413)
        return get_response(request)

    return handle_request
