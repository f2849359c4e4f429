import sys
from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends import locmem


class PrintingEmailBackend(locmem.EmailBackend):
    """The in-memory mailer, which also prints each message so that a reset code can be read."""

    def send_messages(self, messages: Sequence[EmailMessage]) -> int:
        for message in messages:
            # Celery replaces sys.stdout with a logger in the worker.
            print(f"Email to {message.to[0]}: {message.body}", file=sys.__stdout__, flush=True)
        return super().send_messages(messages)
