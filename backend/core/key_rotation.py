"""Re-encrypts stored values with the first of FIELD_ENCRYPTION_KEYS."""

from typing import Any

from django.db import models, transaction

from core.fields import EncryptedJsonField, EncryptedTextField

BATCH_SIZE = 200


def get_encrypted_field_names(model: type[models.Model]) -> list[str]:
    return [
        field.name
        for field in model._meta.fields
        if isinstance(field, EncryptedTextField | EncryptedJsonField)
    ]


@transaction.atomic
def _reencrypt_rows(model: type[models.Model], row_ids: set[Any], *, skip_locked: bool) -> set[Any]:
    """Return the ids of the rows written. The row lock keeps a concurrent edit from being lost."""
    rows = (
        model._base_manager.select_for_update(no_key=True, skip_locked=skip_locked)
        .filter(pk__in=row_ids)
        .values("pk", *get_encrypted_field_names(model))
    )
    values_by_id = {row.pop("pk"): row for row in rows}
    for row_id, values in values_by_id.items():
        model._base_manager.filter(pk=row_id).update(**values)
    return set(values_by_id)


def reencrypt_model(model: type[models.Model]) -> int:
    """Re-encrypt every row of `model` and return the row count."""
    ordered_ids = model._base_manager.order_by("pk").values_list("pk", flat=True)
    row_count = 0
    batch_ids = list(ordered_ids[:BATCH_SIZE])
    while batch_ids:
        # A batch never waits while it holds locks, so it cannot deadlock with a request.
        written_ids = _reencrypt_rows(model, set(batch_ids), skip_locked=True)
        for row_id in set(batch_ids) - written_ids:
            written_ids |= _reencrypt_rows(model, {row_id}, skip_locked=False)
        row_count += len(written_ids)
        batch_ids = list(ordered_ids.filter(pk__gt=batch_ids[-1])[:BATCH_SIZE])
    return row_count
