"""Whether a step is done.

A step is ticked directly or by finishing its tasks, and unticked directly or by unticking a task.
`done` is derived from the latest time of each, so the order of delivery does not matter.
"""

from collections.abc import Sequence
from datetime import UTC, datetime

from plans.last_write_wins import advance_timestamp, get_timestamp
from plans.models import Step, Task

TICKED_KEY = "ticked"
UNTICKED_KEY = "unticked"


def _find_completion_timestamp(*, step: Step, tasks: Sequence[Task]) -> float | None:
    """Return the time of the step's latest tick, or None if the step is open."""
    ticked_timestamp = get_timestamp(row=step, key=TICKED_KEY)
    if tasks and all(task.done for task in tasks):
        task_timestamps = (get_timestamp(row=task, key="done") for task in tasks)
        ticked_timestamp = max(ticked_timestamp, *task_timestamps)
    if ticked_timestamp and ticked_timestamp >= get_timestamp(row=step, key=UNTICKED_KEY):
        return ticked_timestamp
    return None


def update_completion(*, step: Step, tasks: Sequence[Task]) -> None:
    """Derive `done` and `done_at`. Does not save `step`."""
    timestamp = _find_completion_timestamp(step=step, tasks=tasks)
    step.done = timestamp is not None
    step.done_at = None if timestamp is None else datetime.fromtimestamp(timestamp, UTC)


def set_step_done(*, step: Step, tasks: Sequence[Task], done: bool, timestamp: float) -> None:
    """Record a tick or an untick at `timestamp`. Does not save `step`."""
    advance_timestamp(row=step, key=TICKED_KEY if done else UNTICKED_KEY, timestamp=timestamp)
    update_completion(step=step, tasks=tasks)
