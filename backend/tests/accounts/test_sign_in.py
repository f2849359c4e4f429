from datetime import timedelta

import time_machine
from django.utils import timezone

from accounts.models import DeviceToken
from tests.clients import create_client
from tests.factories import PASSWORD, UserFactory


def sign_up(client, email="new@example.com", password=PASSWORD):
    return client.post("/auth/signup", {"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", {"email": email, "password": password})


def test_sign_up_returns_a_valid_token(anonymous_client):
    token = sign_up(anonymous_client).json()["token"]

    response = anonymous_client.get("/profile", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["email"] == "new@example.com"


def test_token_is_not_stored_in_plaintext(anonymous_client):
    token = sign_up(anonymous_client).json()["token"]

    assert token not in str(list(DeviceToken.objects.values()))


def test_sign_up_rejects_an_existing_email_in_another_case(anonymous_client, user):
    response = sign_up(anonymous_client, user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_sign_up_rejects_a_common_password(anonymous_client):
    response = sign_up(anonymous_client, password="password1")

    assert list(response.json()["fields"]) == ["password"]


def test_sign_in_ignores_email_case_and_surrounding_spaces(anonymous_client, user):
    assert sign_in(anonymous_client, f" {user.email.upper()} ").status_code == 200


def test_sign_in_returns_401_for_a_wrong_password(anonymous_client, user):
    response = sign_in(anonymous_client, user.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_sign_in_is_throttled_after_10_attempts(anonymous_client, user):
    for _ in range(10):
        sign_in(anonymous_client, user.email, "wrong password")

    assert sign_in(anonymous_client, user.email).status_code == 429


def test_throttled_email_does_not_block_another_user_at_the_same_address(anonymous_client, user):
    for _ in range(30):
        sign_in(anonymous_client, user.email, "wrong password")

    assert sign_in(anonymous_client, UserFactory().email).status_code == 200


def test_sign_out_revokes_only_the_current_device(client, user):
    other_client = create_client(user)

    client.post("/auth/signout")

    assert client.get("/profile").status_code == 401
    assert other_client.get("/profile").status_code == 200


def test_token_expires_after_90_idle_days(client):
    with time_machine.travel(timezone.now() + timedelta(days=91)):
        assert client.get("/profile").status_code == 401


def test_token_use_extends_its_expiry(client):
    start = timezone.now()
    with time_machine.travel(start + timedelta(days=60)):
        client.get("/profile")

    with time_machine.travel(start + timedelta(days=120)):
        assert client.get("/profile").status_code == 200
