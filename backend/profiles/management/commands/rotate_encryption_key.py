from typing import Any

from cryptography.fernet import InvalidToken
from django.apps import apps
from django.core.management.base import BaseCommand, CommandError

from core.key_rotation import get_encrypted_field_names, reencrypt_model
from plans.attachments.files import reencrypt_files


class Command(BaseCommand):
    help = (
        "Re-encrypts all stored data with the first of FIELD_ENCRYPTION_KEYS. "
        "Safe while the server runs, and safe to repeat."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for model in filter(get_encrypted_field_names, apps.get_models()):
            try:
                row_count = reencrypt_model(model)
            except InvalidToken:
                raise CommandError(
                    f"{model._meta.label} has a value that FIELD_ENCRYPTION_KEYS cannot decrypt."
                ) from None
            self.stdout.write(f"{model._meta.label}: {row_count} rows re-encrypted")
        try:
            file_count, missing_ids = reencrypt_files()
        except InvalidToken:
            raise CommandError(
                "MEDIA_ROOT has a file that FIELD_ENCRYPTION_KEYS cannot decrypt."
            ) from None
        self.stdout.write(f"MEDIA_ROOT: {file_count} files re-encrypted")
        if missing_ids:
            id_list = ", ".join(map(str, missing_ids))
            raise CommandError(f"MEDIA_ROOT has no file for these attachments: {id_list}")
