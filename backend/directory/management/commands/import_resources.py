from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from directory.importing.importer import (
    DEFAULT_ENCODING,
    SEED_PATH,
    ImportResult,
    import_resources,
)
from directory.importing.table import InvalidFileError

MAX_PRINTED_ERRORS = 50


class Command(BaseCommand):
    help = "Create or update directory listings from a CSV file. An invalid file changes nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "file", nargs="?", type=Path, default=SEED_PATH, help="default: the seed"
        )
        parser.add_argument("--dry-run", action="store_true", help="list the changes; save nothing")
        parser.add_argument(
            "--only-newer",
            action="store_true",
            help="update a listing only from a row with a later verified_at",
        )
        parser.add_argument("--encoding", default=DEFAULT_ENCODING, help="default: UTF-8")

    def handle(
        self, *, file: Path, dry_run: bool, only_newer: bool, encoding: str, **options: Any
    ) -> None:
        try:
            result = import_resources(
                path=file, encoding=encoding, dry_run=dry_run, only_newer=only_newer
            )
        except InvalidFileError as error:
            summary = f"Nothing was imported. Errors: {len(error.messages)}."
            raise CommandError("\n".join([summary, *error.messages[:MAX_PRINTED_ERRORS]])) from None
        if dry_run:
            self._print_changes(result)
        if result.us_date_count:
            self.stdout.write(f"Dates read as month/day/year: {result.us_date_count}.")
        self.stdout.write(
            f"{'Dry run, nothing saved' if dry_run else 'Imported'}: "
            f"{len(result.created_keys)} new, {len(result.changes_by_key)} updated, "
            f"{result.unchanged_count} unchanged, "
            f"{len(result.protected_keys)} skipped as not newer."
        )

    def _print_changes(self, result: ImportResult) -> None:
        for key in result.created_keys:
            self.stdout.write(f"new {key}")
        for key, changes in result.changes_by_key.items():
            for name, (old_value, new_value) in changes.items():
                self.stdout.write(f"update {key}: {name} '{old_value}' -> '{new_value}'")
        for key in result.protected_keys:
            self.stdout.write(f"skip {key}: it was updated on or after the row's verified_at")
