"""State changes of one attempt to generate a plan."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.locks import lock_user
from generation.models import Outcome
from generation.quota import log_generation
from plans.events import publish_plan_change
from plans.models import FailureCode, GenerationStage, Plan, PlanStatus


class StaleAttemptError(Exception):
    """The plan was deleted, finished or retried, so the attempt must change nothing."""


@dataclass(frozen=True, kw_only=True)
class Attempt:
    """A retry stores a new deadline on the plan, so `deadline` also identifies the attempt."""

    user_id: UUID
    plan_id: UUID
    deadline: datetime

    def get_remaining_seconds(self) -> float:
        return (self.deadline - timezone.now()).total_seconds()


def save_plan_change(*, plan: Plan) -> None:
    plan.revision += 1
    plan.save()
    publish_plan_change(plan=plan)


@contextmanager
def change_generating_plan(*, attempt: Attempt) -> Iterator[Plan]:
    """Yield the attempt's plan under its user's row lock, then save and publish it."""
    with transaction.atomic():
        try:
            lock_user(user_id=attempt.user_id)
            plan = Plan.objects.select_related("user", "assessment__user").get(
                pk=attempt.plan_id,
                status=PlanStatus.GENERATING,
                generation_deadline=attempt.deadline,
            )
        except (Http404, Plan.DoesNotExist):
            raise StaleAttemptError from None
        yield plan
        save_plan_change(plan=plan)


def claim_attempt(*, attempt: Attempt) -> Plan:
    """Leave the queued stage. Only the first delivery of a task can do so."""
    with change_generating_plan(attempt=attempt) as plan:
        if plan.generation_stage != GenerationStage.QUEUED:
            raise StaleAttemptError
        plan.generation_stage = GenerationStage.MATCHING
    return plan


def record_stage(*, attempt: Attempt, stage: GenerationStage) -> None:
    if stage == GenerationStage.MATCHING:
        return  # Recorded by claim_attempt.
    with change_generating_plan(attempt=attempt) as plan:
        plan.generation_stage = stage


def fail_attempt(*, attempt: Attempt, failure_code: FailureCode) -> None:
    with change_generating_plan(attempt=attempt) as plan:
        plan.status = PlanStatus.FAILED
        plan.failure_code = failure_code
        log_generation(plan=plan, outcome=Outcome.FAILED)
