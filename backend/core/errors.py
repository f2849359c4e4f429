"""Every error response has the shape {code, message, fields?}."""

import logging
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis.exceptions
from django import db
from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

DEPENDENCY_ERRORS = (
    db.OperationalError,
    db.InterfaceError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    kombu.exceptions.OperationalError,
)


class ApiError(exceptions.APIException):
    """An expected failure. The app selects its text by `code`; `message` is for developers."""

    def __init__(self, *, status_code: int, code: str, message: str) -> None:
        super().__init__(message, code)
        self.status_code = status_code


def _flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, str]]:
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_field_errors(child, f"{path}.{key}" if path else str(key))
    elif isinstance(detail, list):
        for child in detail:
            yield from _flatten_field_errors(child, path)
    else:
        yield path, str(detail)


def _convert_exception(error: Exception) -> Exception:
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, RequestDataTooBig):
        return ApiError(
            status_code=413, code="request_too_large", message="The request body is too large."
        )
    if isinstance(error, DEPENDENCY_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable: %s", type(error).__name__)
        return ApiError(
            status_code=503, code="service_unavailable", message="The service is unavailable."
        )
    return error


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(error)
    response = exception_handler(error, context)
    if response is None:
        return None
    if isinstance(error, exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for path, message in _flatten_field_errors(error.detail):
            fields.setdefault(path, []).append(message)
        response.data = {"code": "invalid", "message": "The request is invalid.", "fields": fields}
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "Bad request."}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
