"""Requests that overlap a password change or the deletion of the account."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import DeviceToken, User
from accounts.password_reset import send_reset_code
from profiles.deletion import delete_account
from tests.concurrency import call_and_close_connection, wait_until_blocked
from tests.factories import PASSWORD

pytestmark = pytest.mark.django_db(transaction=True)

NEW_PASSWORD = "a different long phrase"
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


def post_during(action, client, path, body, *, user):
    """Start a request, and commit `action(user=user)` while it waits for the user's row lock."""
    with ThreadPoolExecutor() as executor, transaction.atomic():
        User.objects.select_for_update().get(pk=user.pk)
        request = executor.submit(call_and_close_connection, client.post, path, body)
        wait_until_blocked()
        action(user=user)
    return request.result()


def replace_password(*, user):
    User.objects.filter(pk=user.pk).update(password=make_password("set by the owner"))
    user.tokens.all().delete()


@pytest.mark.parametrize("action", [replace_password, delete_account])
def test_sign_in_with_an_outdated_password_creates_no_token(anonymous_client, user, action):
    body = {"email": user.email, "password": PASSWORD}

    response = post_during(action, anonymous_client, "/auth/signin", body, user=user)

    assert (response.status_code, DeviceToken.objects.count()) == (401, 0)


def test_password_change_does_not_overwrite_a_concurrent_reset(client, user):
    post_during(replace_password, client, "/auth/change-password", PASSWORD_CHANGE, user=user)

    assert User.objects.get().check_password("set by the owner")


def test_password_change_during_deletion_returns_404(client, user):
    path = "/auth/change-password"

    assert post_during(delete_account, client, path, PASSWORD_CHANGE, user=user).status_code == 404


def test_password_reset_during_deletion_does_not_deadlock(anonymous_client, user, mailoutbox):
    send_reset_code(user=user)
    code = re.search(r"\d{8}", mailoutbox[0].body)[0]
    body = {"email": user.email, "code": code, "password": NEW_PASSWORD}

    response = post_during(delete_account, anonymous_client, "/auth/reset-confirm", body, user=user)

    assert response.json()["code"] == "invalid_code"
