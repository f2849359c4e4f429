import runpy
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "FIELD_ENCRYPTION_KEYS",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "MEDIA_ROOT",
    "PLAN_MODEL",
    "EMAIL_HOST",
    "EMAIL_HOST_PASSWORD",
    "DEFAULT_FROM_EMAIL",
]


@pytest.fixture(autouse=True)
def _set_production_environment(monkeypatch):
    monkeypatch.setenv("EMAIL_HOST", "smtp.example.com")
    monkeypatch.setenv("EMAIL_HOST_USER", "stepwell")
    monkeypatch.setenv("EMAIL_HOST_PASSWORD", "smtp password")
    monkeypatch.setenv("DEFAULT_FROM_EMAIL", "stepwell@example.com")
    # Production settings modify the base module's values, so they must load a copy of their own.
    monkeypatch.delitem(sys.modules, "config.settings.base")


def load_settings():
    return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_reported_by_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_variable_is_reported_by_name(monkeypatch, name):
    monkeypatch.setenv(name, " ")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_smtp_uses_starttls_by_default():
    assert load_settings()["EMAIL_USE_TLS"] is True


def test_implicit_tls_replaces_starttls(monkeypatch):
    monkeypatch.setenv("EMAIL_USE_SSL", "true")

    assert load_settings()["EMAIL_USE_TLS"] is False
