"""Finds the tables that hold a user's data, and fills every one of them."""

import json

from django.apps import apps
from django.contrib.admin.models import ADDITION, LogEntry
from django.contrib.auth.models import Group, Permission

from accounts.models import User
from accounts.password_reset import send_reset_code
from accounts.tokens import create_token
from tests.factories import (
    AttachmentFactory,
    GenerationLogFactory,
    PlanFactory,
    StepFactory,
    TaskFactory,
)


def refers_to_user(model, visited_models=frozenset()):
    return model is User or any(
        refers_to_user(field.related_model, visited_models | {model})
        for field in model._meta.fields
        if field.is_relation and field.related_model not in visited_models
    )


ALL_MODELS = apps.get_models(include_auto_created=True)
USER_MODELS = [model for model in ALL_MODELS if refers_to_user(model)]


def get_row_ids_by_model():
    return {model: set(model._base_manager.values_list("pk", flat=True)) for model in USER_MODELS}


def read_all_rows():
    return [list(model._base_manager.order_by("pk").values()) for model in USER_MODELS]


def create_user_data(user):
    """Give `user` a row in each of USER_MODELS. Returns the task, which leads to its parents."""
    create_token(user=user)
    send_reset_code(user=user)
    user.groups.add(Group.objects.create(name=str(user.pk)))
    user.user_permissions.add(Permission.objects.first())
    LogEntry.objects.create(user=user, action_flag=ADDITION)
    plan = PlanFactory(user=user, subject_label="J. D.", assessment__answers={"county": "Wake"})
    GenerationLogFactory(user=user, plan=plan)
    step = StepFactory(plan=plan, notes="Café at 9")
    AttachmentFactory(step=step)
    return TaskFactory(step=step)


def get_export(client):
    return json.loads(client.get("/account/export").getvalue())
