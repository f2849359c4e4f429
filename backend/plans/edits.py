"""The edits that the app queues offline. Each is idempotent and returns the id of its plan."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from directory.models import Resource
from plans.completion import set_step_done, update_completion
from plans.last_write_wins import merge_changes, resolve_timestamp
from plans.limits import MAX_DUE_DATE, MIN_DUE_DATE
from plans.locks import change_plan
from plans.models import Step, Task


def edit_plan(
    *, user: User, plan_id: UUID, edited_at: datetime | None = None, **changes: Any
) -> UUID:
    with change_plan(user=user, pk=plan_id) as plan:
        timestamp = resolve_timestamp(row=plan, edited_at=edited_at)
        merge_changes(row=plan, changes=changes, timestamp=timestamp)
        plan.save(update_fields=[*changes, "field_timestamps"])
    return plan.id


def _check_resources_exist(*, resource_ids: set[str]) -> None:
    if Resource.objects.filter(pk__in=resource_ids).count() != len(resource_ids):
        raise ValidationError({"resourceIds": "Every id must name an existing resource."})


def _shift_open_tasks(*, tasks: Sequence[Task], shift: timedelta, timestamp: float) -> None:
    open_tasks = [task for task in tasks if not task.done]
    for task in open_tasks:
        due_date = min(max(task.due_date + shift, MIN_DUE_DATE), MAX_DUE_DATE)
        merge_changes(row=task, changes={"due_date": due_date}, timestamp=timestamp)
    Task.objects.bulk_update(open_tasks, ["due_date", "field_timestamps"])


def edit_step(
    *,
    user: User,
    step_id: UUID,
    edited_at: datetime | None = None,
    done: bool | None = None,
    **changes: Any,
) -> UUID:
    with change_plan(user=user, steps=step_id) as plan:
        step = get_object_or_404(Step, pk=step_id)
        tasks = list(step.tasks.all())
        _check_resources_exist(
            resource_ids=set(changes.get("resource_ids", ())) - set(step.resource_ids)
        )
        timestamp = resolve_timestamp(row=step, edited_at=edited_at)
        previous_due_date = step.due_date
        merge_changes(row=step, changes=changes, timestamp=timestamp)
        if shift := step.due_date - previous_due_date:
            _shift_open_tasks(tasks=tasks, shift=shift, timestamp=timestamp)
        if done is not None:
            set_step_done(step=step, tasks=tasks, done=done, timestamp=timestamp)
        step.save(update_fields=[*changes, "done", "done_at", "field_timestamps"])
    return plan.id


def edit_task(
    *, user: User, task_id: UUID, edited_at: datetime | None = None, **changes: Any
) -> UUID:
    with change_plan(user=user, steps__tasks=task_id) as plan:
        task = get_object_or_404(Task.objects.select_related("step"), pk=task_id)
        timestamp = resolve_timestamp(row=task, edited_at=edited_at)
        merge_changes(row=task, changes=changes, timestamp=timestamp)
        task.save(update_fields=[*changes, "field_timestamps"])
        if "done" in changes:
            step = task.step
            tasks = list(step.tasks.all())
            if not changes["done"]:
                # Also when the task has a later tick: the step was unticked at that time.
                set_step_done(step=step, tasks=tasks, done=False, timestamp=timestamp)
            elif all(sibling.done for sibling in tasks):
                update_completion(step=step, tasks=tasks)
            step.save(update_fields=["done", "done_at", "field_timestamps"])
    return plan.id
