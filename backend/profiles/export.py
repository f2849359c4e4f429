import logging
from base64 import b64encode
from collections.abc import Iterator
from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models import Model, QuerySet
from django.http import Http404
from django.utils import timezone
from pydantic.alias_generators import to_camel

from accounts.models import DeviceToken, PasswordResetCode, User
from assessments.models import AssessmentDraft
from core.renderers import OrjsonRenderer
from generation.models import GenerationLog
from plans.attachments.selectors import get_attachment_jpeg
from plans.models import Attachment, Plan, Step, Task
from plans.selectors import list_plans

logger = logging.getLogger(__name__)

# Key in the export -> the model and its lookup of the owning user.
EXPORTED_TABLES: dict[str, tuple[type[Model], str]] = {
    "devices": (DeviceToken, "user"),
    "passwordResets": (PasswordResetCode, "user"),
    "drafts": (AssessmentDraft, "user"),
    "plans": (Plan, "user"),
    "steps": (Step, "plan__user"),
    "tasks": (Task, "step__plan__user"),
    "attachments": (Attachment, "step__plan__user"),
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


def _apply_derived_statuses(*, user: User, plan_rows: list[dict[str, Any]]) -> None:
    """Replace the stored status, which stays `generating` if the worker died, with the API's."""
    items_by_id = {item["id"]: item for item in list_plans(user=user)}
    for row in plan_rows:
        if item := items_by_id.get(row["id"]):
            row.update(status=item["status"], failureCode=item["failureCode"])


def export_account(*, user: User) -> dict[str, Any]:
    """Return every column of every row held about `user`, decrypted, except credential hashes."""
    tables = {
        key: _export_rows(model._base_manager.filter(**{user_lookup: user}))
        for key, (model, user_lookup) in EXPORTED_TABLES.items()
    }
    _apply_derived_statuses(user=user, plan_rows=tables["plans"])
    return {
        "exportedAt": timezone.now(),
        "account": _export_rows(User.objects.filter(pk=user.pk))[0],
        **tables,
    }


def render_export(*, user: User, export: dict[str, Any]) -> Iterator[bytes]:
    """Yield `export` as JSON with a `photos` array added, holding one photo in memory at a time."""
    render_json = OrjsonRenderer().render
    yield render_json(export).removesuffix(b"}") + b',"photos":['
    separator = b""
    for attachment in sorted(export["attachments"], key=lambda row: row["createdAt"]):
        try:
            jpeg = get_attachment_jpeg(user=user, attachment_id=attachment["id"])
            jpeg_base64 = b64encode(jpeg).decode()
        except Http404:  # Deleted during the download.
            continue
        except FileNotFoundError:
            logger.error("Attachment %s has no file in MEDIA_ROOT", attachment["id"])
            jpeg_base64 = None
        photo = {"attachmentId": attachment["id"], "jpegBase64": jpeg_base64}
        yield separator + render_json(photo)
        separator = b","
    yield b"]}"
