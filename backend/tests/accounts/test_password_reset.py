import re
from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from accounts.models import PasswordResetCode
from accounts.tasks import send_reset_code_task
from tests.clients import create_client

NEW_PASSWORD = "a different passphrase"


@pytest.fixture
def code(anonymous_client, user, mailoutbox):
    anonymous_client.post("/auth/reset-request", {"email": user.email})
    return re.search(r"\d{8}", mailoutbox[0].body).group()


@pytest.fixture
def confirm_reset(anonymous_client, user):
    return lambda code: anonymous_client.post(
        "/auth/reset-confirm", {"email": user.email, "code": code, "password": NEW_PASSWORD}
    )


def test_reset_sets_the_password(confirm_reset, code, user):
    confirm_reset(code)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_reset_revokes_every_token(confirm_reset, code, user):
    clients = [create_client(user), create_client(user)]

    confirm_reset(code)

    assert [client.get("/profile").status_code for client in clients] == [401, 401]


def test_code_is_single_use(confirm_reset, code):
    confirm_reset(code)

    assert confirm_reset(code).json()["code"] == "invalid_code"


def test_code_expires_after_15_minutes(confirm_reset, code):
    with time_machine.travel(timezone.now() + timedelta(minutes=15, seconds=1)):
        assert confirm_reset(code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
def test_code_allows_5_attempts(confirm_reset, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset("wrong")

    assert confirm_reset(code).status_code == expected_status


def test_code_is_not_stored_in_plaintext(code):
    assert code not in PasswordResetCode.objects.get().digest


def test_request_for_an_unknown_email_succeeds_and_sends_nothing(anonymous_client, mailoutbox):
    response = anonymous_client.post("/auth/reset-request", {"email": "unknown@example.com"})

    assert (response.status_code, mailoutbox) == (204, [])


@pytest.mark.django_db(transaction=True)
def test_database_connection_is_released_while_the_email_is_sent(user, monkeypatch):
    open_connections = []
    monkeypatch.setattr(
        "accounts.password_reset.send_mail",
        lambda **_: open_connections.append(connection.connection),
    )

    send_reset_code_task(str(user.id))

    assert open_connections == [None]
