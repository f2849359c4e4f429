import io
import logging

import pytest
from celery.app.trace import LOG_RETRY
from django.db import IntegrityError

from core.log_formatting import RedactingFormatter
from tests.factories import UserFactory

MARKER = "zq-marker"
logger = logging.getLogger(__name__)


@pytest.fixture
def log_output():
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter())
    logger.addHandler(handler)
    yield handler.stream
    logger.removeHandler(handler)


def log_duplicate_email_error():
    UserFactory(email=f"{MARKER}@example.com")
    with pytest.raises(IntegrityError, match=MARKER) as raised:
        UserFactory(email=f"{MARKER}@example.com")
    logger.error("Request failed: %s", raised.value, exc_info=raised.value)


def test_database_error_message_is_omitted(db, log_output):
    log_duplicate_email_error()

    assert MARKER not in log_output.getvalue()


@pytest.mark.parametrize(
    "expected_text",
    ["psycopg.errors.UniqueViolation", "django.db.utils.IntegrityError", "log_duplicate_email"],
)
def test_exception_types_and_frames_are_kept(db, log_output, expected_text):
    log_duplicate_email_error()

    assert expected_text in log_output.getvalue()


def test_query_string_is_omitted(log_output):
    logger.error("Error handling request %s", f"/resources?q=first {MARKER}")

    assert log_output.getvalue() == "Error handling request /resources?<redacted>\n"


def test_celery_exception_text_is_omitted(log_output):
    logger.error(LOG_RETRY, {"name": "send", "id": "1", "exc": repr(OSError(MARKER))})

    assert log_output.getvalue() == "Task send[1] retry: <redacted>\n"
