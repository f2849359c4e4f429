import os
from base64 import b64decode, b64encode
from io import StringIO

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command
from django.db import transaction

from plans.attachments.files import write_file
from plans.tasks import delete_orphan_files_task
from tests.attachments.images import download_jpeg, upload_file
from tests.factories import AttachmentFactory
from tests.user_data import get_export


def test_stored_file_is_the_encrypted_jpeg(client, step, list_files, settings):
    jpeg = download_jpeg(client, upload_file(client, step))

    (path,) = list_files()

    assert Fernet(settings.FIELD_ENCRYPTION_KEYS[0]).decrypt(path.read_bytes()) == jpeg


@pytest.mark.parametrize(
    "path", ["/attachments/{0.id}", "/steps/{0.step_id}", "/plans/{0.step.plan_id}", "/account"]
)
def test_deletion_removes_the_file(
    client, step, list_files, django_capture_on_commit_callbacks, path
):
    attachment = AttachmentFactory(step=step)
    other_attachment = AttachmentFactory()

    with django_capture_on_commit_callbacks(execute=True):
        client.delete(path.format(attachment))

    assert [f"attachments/{file.name}" for file in list_files()] == [other_attachment.file_name]


def test_rolled_back_deletion_keeps_the_file(step, list_files, django_capture_on_commit_callbacks):
    AttachmentFactory(step=step)

    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        step.delete()
        transaction.set_rollback(True)

    assert len(list_files()) == 1


def test_cleanup_deletes_only_old_files_without_a_row(step, list_files):
    used_name = AttachmentFactory(step=step).file_name
    write_file(content=b"old orphan")
    for path in list_files():
        os.utime(path, (0, 0))
    uncommitted_name = write_file(content=b"upload in progress")

    delete_orphan_files_task()

    assert {f"attachments/{file.name}" for file in list_files()} == {used_name, uncommitted_name}


def test_file_is_readable_without_the_old_key_after_rotation(client, step, list_files, settings):
    response = upload_file(client, step)
    jpeg = download_jpeg(client, response)
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("rotate_encryption_key", stdout=StringIO())

    settings.FIELD_ENCRYPTION_KEYS = [new_key]
    assert download_jpeg(client, response) == jpeg
    assert len(list_files()) == 1


def test_export_holds_each_photo(client, step):
    jpegs = [download_jpeg(client, upload_file(client, step)) for _ in range(2)]

    photos = get_export(client)["photos"]

    assert [b64decode(photo["jpegBase64"]) for photo in photos] == jpegs


def test_export_marks_a_photo_whose_file_is_missing_and_holds_the_others(client, step):
    AttachmentFactory(step=step, file_name="attachments/missing")
    AttachmentFactory(step=step)

    photos = get_export(client)["photos"]

    assert [photo["jpegBase64"] for photo in photos] == [None, b64encode(b"jpeg").decode()]


def test_rotation_reports_a_missing_file_after_reencrypting_the_others(step, list_files, settings):
    missing_attachment = AttachmentFactory(step=step, file_name="attachments/missing")
    AttachmentFactory(step=step)
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    with pytest.raises(CommandError, match=str(missing_attachment.id)):
        call_command("rotate_encryption_key", stdout=StringIO())

    assert Fernet(new_key).decrypt(list_files()[0].read_bytes()) == b"jpeg"
