from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models import Model, QuerySet
from django.utils import timezone
from pydantic.alias_generators import to_camel

from accounts.models import DeviceToken, PasswordResetCode, User
from assessments.models import AssessmentDraft
from generation.models import GenerationLog
from plans.models import Plan, Step, Task

# Key in the export -> the model and its lookup of the owning user.
EXPORTED_TABLES: dict[str, tuple[type[Model], str]] = {
    "devices": (DeviceToken, "user"),
    "passwordResets": (PasswordResetCode, "user"),
    "drafts": (AssessmentDraft, "user"),
    "plans": (Plan, "user"),
    "steps": (Step, "plan__user"),
    "tasks": (Task, "step__plan__user"),
    "generationLogs": (GenerationLog, "user"),
    "staffActions": (LogEntry, "user"),
}
CREDENTIAL_COLUMNS = {"password", "digest"}


def _export_rows(rows: QuerySet[Any]) -> list[dict[str, Any]]:
    keys_by_column = {
        field.attname: to_camel(field.attname)
        for field in rows.model._meta.fields
        if field.attname not in CREDENTIAL_COLUMNS
    }
    return [
        dict(zip(keys_by_column.values(), values, strict=True))
        for values in rows.values_list(*keys_by_column)
    ]


def export_account(*, user: User) -> dict[str, Any]:
    """Return every column of every row held about `user`, decrypted, except credential hashes."""
    return {
        "exportedAt": timezone.now(),
        "account": _export_rows(User.objects.filter(pk=user.pk))[0],
        **{
            key: _export_rows(model._base_manager.filter(**{user_lookup: user}))
            for key, (model, user_lookup) in EXPORTED_TABLES.items()
        },
    }
