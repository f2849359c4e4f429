"""Sends generated requests, valid and invalid, to every operation in openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tokens import create_token
from config.wsgi import application
from tests.api.routes import ROUTES

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": EXAMPLE_COUNT, "database": "none"},
        "phases": {"coverage": {"enabled": False}},
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = application


@pytest.fixture
def token(user):
    # As Django's test client does, so that a request stays inside the test's transaction.
    signals = (request_started, request_finished)
    for signal in signals:
        signal.disconnect(close_old_connections)
    yield create_token(user=user)
    for signal in signals:
        signal.connect(close_old_connections)


def test_schema_documents_every_route():
    assert {result.ok().label for result in schema.get_all_operations()} == set(ROUTES)


@schema.parametrize()
@hypothesis_settings(suppress_health_check=list(HealthCheck), deadline=None)
def test_response_conforms_to_schema(case, token, path_parameters):
    # A random id is always a 404, so every request addresses an existing object.
    case.path_parameters = {name: str(path_parameters[name]) for name in case.path_parameters}
    cache.clear()  # Resets the rate limits.
    # The in-process transport does not decompress a response.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    with transaction.atomic():
        response = case.call(headers=headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)
