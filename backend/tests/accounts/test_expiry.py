from datetime import timedelta

import pytest
import time_machine
from django.conf import settings
from django.contrib.sessions.backends.db import SessionStore
from django.contrib.sessions.models import Session
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import DeviceToken, PasswordResetCode
from accounts.password_reset import send_reset_code
from accounts.tokens import create_token


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=14), [1, 1, 1]),
        (timedelta(minutes=16), [0, 1, 1]),
        (timedelta(days=89), [0, 0, 1]),
        (timedelta(days=91), [0, 0, 0]),
    ],
)
def test_scheduled_purge_deletes_only_expired_credentials(user, age, expected_counts):
    send_reset_code(user=user)
    SessionStore().create()
    create_token(user=user)
    task = import_string(settings.CELERY_BEAT_SCHEDULE["purge-expired-credentials"]["task"])

    with time_machine.travel(timezone.now() + age):
        task.delay()

    counts = [model.objects.count() for model in (PasswordResetCode, Session, DeviceToken)]
    assert counts == expected_counts
