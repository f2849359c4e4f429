"""Per-field last-write-wins. `field_timestamps` maps a field name to Unix seconds."""

from datetime import datetime
from typing import Any

from django.utils import timezone

from plans.models import Plan, Step, Task

EditableRow = Plan | Step | Task

CLAMPED_EDITS_KEY = "clamped_edits"
MAX_CLAMPED_EDIT_COUNT = 10


def resolve_timestamp(*, row: EditableRow, edited_at: datetime | None) -> float:
    """Return `edited_at` clamped to now, or now if it is None.

    `row` records each clamp, so that a redelivery resolves to the first delivery's timestamp and
    cannot overwrite an edit that arrived between the two.
    """
    now = timezone.now().timestamp()
    if edited_at is None:
        return now
    timestamp = edited_at.timestamp()
    clamped_edits: list[list[float]] = row.field_timestamps.get(CLAMPED_EDITS_KEY, [])
    for requested_timestamp, clamped_timestamp in clamped_edits:
        if requested_timestamp == timestamp:
            return clamped_timestamp
    if timestamp <= now:
        return timestamp
    clamped_edits.append([timestamp, now])
    row.field_timestamps[CLAMPED_EDITS_KEY] = clamped_edits[-MAX_CLAMPED_EDIT_COUNT:]
    return now


def get_timestamp(*, row: EditableRow, key: str) -> float:
    """Return 0 if `key` was never written."""
    return float(row.field_timestamps.get(key, 0))


def advance_timestamp(*, row: EditableRow, key: str, timestamp: float) -> None:
    row.field_timestamps[key] = max(timestamp, get_timestamp(row=row, key=key))


def merge_changes(*, row: EditableRow, changes: dict[str, Any], timestamp: float) -> None:
    """Set each field of `changes` on `row` unless it has a later write. Does not save `row`."""
    for field_name, value in changes.items():
        stored_write = (get_timestamp(row=row, key=field_name), getattr(row, field_name))
        # Equal timestamps are ordered by value, so that delivery order does not decide.
        if (timestamp, value) > stored_write:
            setattr(row, field_name, value)
            row.field_timestamps[field_name] = timestamp
