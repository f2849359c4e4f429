from dataclasses import dataclass, field
from datetime import date
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.db import transaction

from directory.importing.rows import COLUMNS, US_DATE, parse_row
from directory.importing.table import InvalidFileError, Row, read_rows
from directory.models import Resource, Source
from directory.resource_types import DATA_DIRECTORY
from directory.search.words import add_search_words

SEED_PATH = DATA_DIRECTORY / "resources.csv"
SOURCES_PATH = DATA_DIRECTORY / "sources.csv"
SOURCE_COLUMNS = ["id", "publisher", "title", "url", "terms", "attribution"]
DEFAULT_ENCODING = "utf-8-sig"


@dataclass
class ImportResult:
    created_keys: list[str] = field(default_factory=list)
    # For each updated key, the old and new value of each changed field.
    changes_by_key: dict[str, dict[str, tuple[Any, Any]]] = field(default_factory=dict)
    # Rows that differ from the file, but that _is_protected excludes from the update.
    protected_keys: list[str] = field(default_factory=list)
    unchanged_count: int = 0
    us_date_count: int = 0


def _import_sources() -> None:
    rows = read_rows(path=SOURCES_PATH, columns=SOURCE_COLUMNS, encoding=DEFAULT_ENCODING)
    Source.objects.bulk_create([Source(**row.cells) for row in rows], ignore_conflicts=True)


def _parse_rows(rows: list[Row]) -> list[dict[str, Any]]:
    source_ids = set(Source.objects.values_list("id", flat=True))
    row_numbers_by_key: dict[str, int] = {}
    listings = []
    errors = []
    for row in rows:
        messages_by_column: dict[str, list[str]] = {}
        try:
            listings.append(parse_row(cells=row.cells, source_ids=source_ids))
        except ValidationError as error:
            messages_by_column = error.message_dict
        first_row_number = row_numbers_by_key.setdefault(row.cells["key"].lower(), row.number)
        if first_row_number != row.number:
            messages_by_column.setdefault("key", [f"Row {first_row_number} has the same key."])
        errors += [
            f"Row {row.number}, column {column}, value {row.cells[column]!r}: {' '.join(messages)}"
            for column, messages in messages_by_column.items()
        ]
    if errors:
        raise InvalidFileError(*errors)
    return listings


def _is_protected(stored: dict[str, Any], listing: dict[str, Any], *, only_newer: bool) -> bool:
    """Return whether `listing` is not recent enough to overwrite `stored`."""
    file_date = listing["verified_at"] or date.min
    if only_newer and file_date <= (stored["verified_at"] or date.min):
        return True
    return stored["staff_updated_on"] is not None and file_date <= stored["staff_updated_on"]


def _save_listings(listings: list[dict[str, Any]], *, only_newer: bool) -> ImportResult:
    # `active` is not an imported field, so no import reverses a deactivation.
    field_names = list(listings[0])
    locked_rows = Resource.objects.select_for_update().values(*field_names, "staff_updated_on")
    stored_by_key = {stored["key"]: stored for stored in locked_rows}
    result = ImportResult()
    resources_to_save = []
    for listing in listings:
        key = listing["key"]
        stored = stored_by_key.get(key)
        if stored is None:
            result.created_keys.append(key)
        else:
            changes = {
                name: (stored[name], new) for name, new in listing.items() if stored[name] != new
            }
            if not changes:
                result.unchanged_count += 1
                continue
            if _is_protected(stored, listing, only_newer=only_newer):
                result.protected_keys.append(key)
                continue
            result.changes_by_key[key] = changes
        resources_to_save.append(Resource(**listing))
    Resource.objects.bulk_create(
        resources_to_save,
        batch_size=1000,
        update_conflicts=True,
        unique_fields=["key"],
        update_fields=[*field_names, "is_staff_verified"],
    )
    add_search_words(resources=resources_to_save)
    return result


@transaction.atomic
def import_resources(
    *,
    path: Path = SEED_PATH,
    encoding: str = DEFAULT_ENCODING,
    dry_run: bool = False,
    only_newer: bool = False,
) -> ImportResult:
    """Create or update a resource for each row, or raise InvalidFileError and change nothing."""
    rows = read_rows(path=path, columns=COLUMNS, encoding=encoding)
    if not rows:
        raise InvalidFileError(f"{path.name} has no rows below its header.")
    _import_sources()
    result = _save_listings(_parse_rows(rows), only_newer=only_newer)
    result.us_date_count = sum(bool(US_DATE.fullmatch(row.cells["verified_at"])) for row in rows)
    if dry_run:
        transaction.set_rollback(True)
    return result
