"""Changes to a plan's structure, which the app makes only with a connection."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Max, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from core.errors import ApiError
from plans.completion import set_step_done
from plans.limits import MAX_PLAN_STEP_COUNT, MAX_STEP_TASK_COUNT
from plans.locks import change_plan
from plans.models import Plan, Step, Task
from plans.scheduler import get_phase
from plans.scheduling import reschedule_plan


@transaction.atomic
def delete_plan(*, user: User, plan_id: UUID) -> None:
    """Delete the plan together with the assessment that it was made from."""
    lock_user(user_id=user.id)
    plan = get_object_or_404(Plan.objects.select_for_update(), user=user, pk=plan_id)
    plan.assessment.delete()
    User.objects.filter(pk=user.pk, active_plan_id=plan_id).update(active_plan_id=None)


def _is_repeated_request(*, siblings: QuerySet[Step] | QuerySet[Task], row_id: UUID) -> bool:
    """Return whether `siblings` contains `row_id`. Raise Http404 if it is in use elsewhere."""
    if siblings.filter(pk=row_id).exists():
        return True
    if siblings.model.objects.filter(pk=row_id).exists():
        raise Http404
    return False


def _get_next_order(*, siblings: QuerySet[Step] | QuerySet[Task], max_count: int) -> int:
    if siblings.count() >= max_count:
        model_name = siblings.model._meta.model_name
        raise ApiError(
            status_code=409,
            code=f"{model_name}_limit_reached",
            message=f"The {model_name} count must be at most {max_count}.",
        )
    return int(siblings.aggregate(order=Max("order", default=-1))["order"]) + 1


def _assign_phase(*, plan: Plan, step: Step) -> None:
    """Derive the phase of a user's own step from its due date. Does not save `step`."""
    release_date = date.fromisoformat(plan.transition["releaseDate"])
    start_date = max(release_date, timezone.localdate(plan.created_at))
    step.phase = get_phase((step.due_date - start_date).days)
    step.is_before_release = step.due_date < release_date


def add_step(*, user: User, plan_id: UUID, id: UUID, **fields: Any) -> None:
    with change_plan(user=user, pk=plan_id) as plan:
        if not _is_repeated_request(siblings=plan.steps.all(), row_id=id):
            order = _get_next_order(siblings=plan.steps.all(), max_count=MAX_PLAN_STEP_COUNT)
            step = Step(id=id, plan=plan, order=order, **fields)
            _assign_phase(plan=plan, step=step)
            step.save(force_insert=True)


def change_release_date(*, user: User, plan_id: UUID, release_date: date) -> None:
    with change_plan(user=user, pk=plan_id) as plan:
        reschedule_plan(plan=plan, release_date=release_date, today=timezone.localdate())
        # A user's own step keeps its date, which may now fall in another phase.
        own_steps = list(plan.steps.filter(anchor="", done=False))
        for step in own_steps:
            _assign_phase(plan=plan, step=step)
        Step.objects.bulk_update(own_steps, ["phase", "is_before_release"])


def delete_step(*, user: User, step_id: UUID) -> UUID:
    """Return the id of the step's plan."""
    with change_plan(user=user, steps=step_id) as plan:
        plan.steps.filter(pk=step_id).delete()
    return plan.id


def add_task(
    *, user: User, step_id: UUID, id: UUID, title: str, due_date: date | None = None
) -> UUID:
    """Append an open task, which reopens its step. Return the id of the step's plan."""
    with change_plan(user=user, steps=step_id) as plan:
        step = get_object_or_404(Step, pk=step_id)
        if not _is_repeated_request(siblings=step.tasks.all(), row_id=id):
            step.tasks.create(
                id=id,
                order=_get_next_order(siblings=step.tasks.all(), max_count=MAX_STEP_TASK_COUNT),
                title=title,
                due_date=due_date or max(step.due_date, timezone.localdate()),
            )
            tasks = list(step.tasks.all())
            set_step_done(step=step, tasks=tasks, done=False, timestamp=timezone.now().timestamp())
            step.save(update_fields=["done", "done_at", "field_timestamps"])
    return plan.id
