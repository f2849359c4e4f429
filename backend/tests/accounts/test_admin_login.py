import pytest
from django.test import Client

from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def log_in(email, password, address="192.0.2.1"):
    form = {"username": email, "password": password}
    return Client().post("/admin/login/", form, REMOTE_ADDR=address)


def test_staff_can_log_in():
    assert log_in(UserFactory(is_staff=True).email, PASSWORD).status_code == 302


def test_login_is_throttled_by_email():
    email = UserFactory(is_staff=True).email
    for index in range(10):
        log_in(email.upper(), "not the password", address=f"198.51.100.{index}")

    assert "Too many attempts" in log_in(email, PASSWORD).text


def test_login_is_throttled_by_address():
    for index in range(30):
        log_in(f"unknown{index}@example.com", "not the password")

    assert "Too many attempts" in log_in(UserFactory(is_staff=True).email, PASSWORD).text
