"""The encrypted files under MEDIA_ROOT, one for each Attachment row."""

import os
from contextlib import suppress
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from core.encryption import get_cipher
from plans.models import Attachment

DIRECTORY = "attachments"
# A younger file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def write_file(*, content: bytes) -> str:
    """Encrypt and store `content`, and return the file's name."""
    encrypted_file = ContentFile(get_cipher().encrypt(content))
    return default_storage.save(f"{DIRECTORY}/{uuid4()}", encrypted_file)


def read_file(*, file_name: str) -> bytes:
    with default_storage.open(file_name) as file:
        return get_cipher().decrypt(file.read())


def delete_file_on_commit(*, instance: Attachment, **signal_arguments: Any) -> None:
    """The post_delete receiver of Attachment, which also runs for every cascade."""
    transaction.on_commit(lambda: default_storage.delete(instance.file_name), robust=True)


def delete_orphan_files() -> None:
    """Delete the files that a crash between a file operation and its commit left without a row."""
    if not default_storage.exists(DIRECTORY):
        return
    max_modified_time = timezone.now() - MIN_ORPHAN_AGE
    file_names = {f"{DIRECTORY}/{name}" for name in default_storage.listdir(DIRECTORY)[1]}
    used_names = Attachment.objects.values_list("file_name", flat=True)
    for file_name in file_names.difference(used_names):
        # A concurrent deletion may remove the file first.
        with suppress(FileNotFoundError):
            if default_storage.get_modified_time(file_name) < max_modified_time:
                default_storage.delete(file_name)


@transaction.atomic
def _reencrypt_file(*, attachment_id: UUID) -> bool:
    """Return False if the row is deleted. The row lock excludes a concurrent deletion."""
    attachment = Attachment.objects.select_for_update().filter(pk=attachment_id).first()
    if attachment is None:
        return False
    new_name = write_file(content=read_file(file_name=attachment.file_name))
    # Atomic, so that a concurrent download reads one whole version.
    os.replace(default_storage.path(new_name), default_storage.path(attachment.file_name))
    return True


def reencrypt_files() -> tuple[int, list[UUID]]:
    """Re-encrypt every file with the first of FIELD_ENCRYPTION_KEYS.

    Return the file count and the ids of the attachments whose file is missing.
    """
    file_count = 0
    missing_ids = []
    for attachment_id in Attachment.objects.values_list("pk", flat=True):
        try:
            file_count += _reencrypt_file(attachment_id=attachment_id)
        except FileNotFoundError:
            missing_ids.append(attachment_id)
    return file_count, missing_ids
