from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from pydantic import HttpUrl, ValidationError

from generation.catalog_model import CatalogPlanModel
from generation.plan_model import PlanModel
from plans.models import Planner


def validate_plan_model_settings() -> None:
    if settings.PLAN_MODEL not in Planner.values:
        raise ImproperlyConfigured(
            f"PLAN_MODEL must be one of {Planner.values}, got {settings.PLAN_MODEL!r}"
        )
    if settings.PLAN_MODEL != Planner.CHAT:
        return
    if not settings.PLAN_MODEL_NAME:
        raise ImproperlyConfigured("PLAN_MODEL=chat requires PLAN_MODEL_NAME")
    try:
        HttpUrl(settings.PLAN_MODEL_BASE_URL)
    except ValidationError:
        raise ImproperlyConfigured(
            "PLAN_MODEL=chat requires PLAN_MODEL_BASE_URL to be an http or https URL"
        ) from None


def get_plan_model() -> PlanModel:
    if settings.PLAN_MODEL == Planner.CATALOG:
        return CatalogPlanModel()
    # Imported here so that a server without a chat model never loads the OpenAI client.
    from generation.chat_model import ChatPlanModel

    return ChatPlanModel(
        base_url=settings.PLAN_MODEL_BASE_URL,
        model_name=settings.PLAN_MODEL_NAME,
        api_key=settings.PLAN_MODEL_API_KEY,
        max_prompt_token_count=settings.PLAN_MODEL_MAX_PROMPT_TOKENS,
    )
