import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured

from generation.configuration import get_plan_model


@pytest.fixture
def chat_settings(settings):
    settings.PLAN_MODEL = "chat"
    settings.PLAN_MODEL_BASE_URL = "http://127.0.0.1:8080/v1"
    settings.PLAN_MODEL_NAME = "test-model"
    return settings


def test_catalog_setting_selects_the_catalog_planner():
    assert get_plan_model().planner == "catalog"


def test_chat_settings_select_the_chat_planner(chat_settings):
    model = get_plan_model()

    assert (model.planner, model.base_url) == ("chat", chat_settings.PLAN_MODEL_BASE_URL)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PLAN_MODEL", "gpt"),
        ("PLAN_MODEL_NAME", ""),
        ("PLAN_MODEL_BASE_URL", ""),
        ("PLAN_MODEL_BASE_URL", "127.0.0.1:8080"),
    ],
)
def test_startup_is_refused_with_the_name_of_the_bad_setting(chat_settings, name, value):
    setattr(chat_settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=rf"{name}\b"):
        apps.get_app_config("generation").ready()
