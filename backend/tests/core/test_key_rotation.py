from concurrent.futures import ThreadPoolExecutor

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command
from django.db import transaction

from plans.models import Step
from tests.concurrency import call_and_close_connection, wait_until_blocked
from tests.factories import StepFactory
from tests.user_data import create_user_data, read_all_rows

NEW_KEY = Fernet.generate_key().decode()


def test_every_row_is_readable_with_the_new_key_alone(user, settings, monkeypatch):
    monkeypatch.setattr("core.key_rotation.BATCH_SIZE", 2)
    StepFactory.create_batch(4, plan=create_user_data(user).step.plan)
    expected_rows = read_all_rows()
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("rotate_encryption_key")

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]
    assert read_all_rows() == expected_rows


def test_missing_old_key_is_reported(user, settings):
    create_user_data(user)
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(CommandError, match="FIELD_ENCRYPTION_KEYS cannot decrypt"):
        call_command("rotate_encryption_key")


@pytest.mark.django_db(transaction=True)
def test_concurrent_edit_is_kept_and_its_row_is_reencrypted(settings):
    step = StepFactory(notes="Before")
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    with ThreadPoolExecutor() as executor, transaction.atomic():
        Step.objects.filter(pk=step.pk).update(notes="After")
        rotation = executor.submit(call_and_close_connection, call_command, "rotate_encryption_key")
        wait_until_blocked()
    rotation.result()

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]
    assert Step.objects.get().notes == "After"
