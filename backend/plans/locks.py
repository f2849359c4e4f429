from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ApiError
from plans.events import publish_plan_change
from plans.models import Plan, PlanStatus


@contextmanager
def change_plan(*, user: User, **lookup: Any) -> Iterator[Plan]:
    """Yield the plan that `lookup` selects under its row lock, then publish the change.

    Read its steps and tasks inside the block: the plan's lock serializes all writes to them.
    """
    with transaction.atomic():
        plan = get_object_or_404(Plan.objects.select_for_update(of=["self"]), user=user, **lookup)
        if plan.status not in (PlanStatus.READY, PlanStatus.ARCHIVED):
            raise ApiError(
                status_code=409,
                code="plan_not_ready",
                message=f"Plan {plan.id} has status {plan.status} and cannot be edited.",
            )
        yield plan
        plan.revision += 1
        plan.save(update_fields=["revision"])
        publish_plan_change(plan=plan)
