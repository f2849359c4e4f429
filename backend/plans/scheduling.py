"""Moves a saved plan to a new release date."""

from datetime import date

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from plans.last_write_wins import advance_timestamp
from plans.models import Anchor, Plan, Step, StepKind, Task
from plans.scheduler import Scheduler, StepSchedule, StepTiming, TaskTiming


@transaction.atomic
def reschedule_plan(*, plan: Plan, release_date: date, today: date) -> None:
    """Saves release_date and recomputes the open steps and every deadline.

    The caller locks the plan.
    """
    plan.transition = {**plan.transition, "releaseDate": release_date.isoformat()}
    plan.save(update_fields=["transition"])

    scheduler = Scheduler(
        release_date=release_date, created_on=timezone.localdate(plan.created_at), today=today
    )
    steps = []
    for step in plan.steps.filter(Q(done=False) | Q(is_deadline=True)).prefetch_related("tasks"):
        if is_movable(step, release_date):
            steps.append(step)
        elif step.kind == StepKind.ROUTINE:
            scheduler.reserve_dates(task.due_date for task in get_open_tasks(step))

    schedules = scheduler.schedule_steps(map(get_timing, steps))
    for step in steps:
        apply_schedule(step, schedules[step.catalog_entry["key"]], today)
        update_edit_timestamp(step)
    Step.objects.bulk_update(steps, ["due_date", "field_timestamps"])
    Task.objects.bulk_update([task for step in steps for task in step.tasks.all()], ["due_date"])


def is_tied_to_release(step: Step) -> bool:
    return step.is_deadline or (step.kind != StepKind.ROUTINE and step.anchor == Anchor.RELEASE)


def is_movable(step: Step, release_date: date) -> bool:
    """A routine step keeps an edited date, unless that is on the wrong side of release_date."""
    if not step.anchor:
        return False
    if is_tied_to_release(step) or "due_date" not in step.field_timestamps:
        return True
    return step.is_before_release != (step.due_date < release_date)


def get_open_tasks(step: Step) -> list[Task]:
    return sorted((task for task in step.tasks.all() if not task.done), key=lambda task: task.order)


def get_timing(step: Step) -> StepTiming:
    """Returns the timing of the open catalog tasks of step."""
    tasks = [
        (task, task.day_offset) for task in get_open_tasks(step) if task.day_offset is not None
    ]
    first_offset = min((day_offset for _, day_offset in tasks), default=0)
    return StepTiming(
        key=step.catalog_entry["key"],
        kind=StepKind(step.kind),
        anchor=Anchor(step.anchor),
        day_offset=step.day_offset + first_offset,
        deadline_offset=step.deadline_offset,
        is_before_release=step.is_before_release,
        prerequisite_keys=tuple(step.catalog_entry["prerequisiteKeys"]),
        tasks=tuple(
            TaskTiming(
                day_offset=day_offset - first_offset, needs_business_day=task.needs_business_day
            )
            for task, day_offset in tasks
        ),
    )


def apply_schedule(step: Step, schedule: StepSchedule, today: date) -> None:
    """A task that the user added moves by as many days as its step."""
    shift = schedule.due_date - step.due_date
    step.due_date = schedule.due_date
    task_dates = iter(schedule.task_dates)
    for task in get_open_tasks(step):
        if task.day_offset is not None:
            task.due_date = next(task_dates)
        elif shift:
            task.due_date = max(task.due_date + shift, today)
    if step.is_deadline:
        # Includes done tasks, which the user can reopen.
        for task in step.tasks.all():
            if task.day_offset is not None:
                task.due_date = min(task.due_date, step.due_date)


def update_edit_timestamp(step: Step) -> None:
    if is_tied_to_release(step):
        # An offline edit made for the previous release date must not overwrite this date.
        advance_timestamp(row=step, key="due_date", timestamp=timezone.now().timestamp())
    else:
        # The date is computed again, so is_movable must no longer treat it as edited.
        step.field_timestamps.pop("due_date", None)
