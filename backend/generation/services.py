import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from assessments.completion import parse_answers
from assessments.models import AssessmentDraft
from core.errors import DEPENDENCY_ERRORS
from generation.attempts import Attempt, StaleAttemptError, fail_attempt, save_plan_change
from generation.models import Outcome
from generation.quota import check_quota, log_generation
from generation.saving import copy_answers_to_plan
from generation.tasks import generate_plan_task
from plans.models import FailureCode, GenerationStage, Plan, PlanStatus

logger = logging.getLogger(__name__)

GENERATION_TIMEOUT = timedelta(seconds=60)


def _is_retryable(*, plan: Plan) -> bool:
    if plan.status == PlanStatus.GENERATING:
        return plan.generation_deadline <= timezone.now()
    return plan.status == PlanStatus.FAILED


def start_attempt(*, draft: AssessmentDraft, plan: Plan | None = None) -> Attempt:
    """Queue a new plan, or the failed `plan`. The caller holds the user's row lock."""
    answers = parse_answers(draft=draft, today=timezone.localdate())
    check_quota(user=draft.user)
    if plan is None:
        plan = Plan(user=draft.user, assessment=draft)
    elif plan.status == PlanStatus.GENERATING:
        # No worker recorded the failure of the previous attempt.
        log_generation(plan=plan, outcome=Outcome.FAILED)
    copy_answers_to_plan(plan=plan, answers=answers, subject_label=draft.subject_label)
    plan.status = PlanStatus.GENERATING
    plan.planner = settings.PLAN_MODEL
    plan.generation_stage = GenerationStage.QUEUED
    plan.failure_code = ""
    plan.created_at = timezone.now()
    plan.generation_deadline = plan.created_at + GENERATION_TIMEOUT
    save_plan_change(plan=plan)
    return Attempt(user_id=plan.user_id, plan_id=plan.id, deadline=plan.generation_deadline)


def _enqueue_attempt(*, attempt: Attempt) -> None:
    try:
        generate_plan_task.delay(
            str(attempt.user_id), str(attempt.plan_id), attempt.deadline.isoformat()
        )
    except DEPENDENCY_ERRORS:
        logger.exception("Plan %s could not be queued", attempt.plan_id)
        with suppress(StaleAttemptError):
            fail_attempt(attempt=attempt, failure_code=FailureCode.QUEUE_UNAVAILABLE)


def request_plan(*, user: User, assessment_id: UUID) -> UUID:
    """Return the id of the draft's plan, which is started if it is absent or has failed."""
    with transaction.atomic():
        user = lock_user(user_id=user.id)
        draft = get_object_or_404(user.drafts.all(), pk=assessment_id)
        plan = user.plans.filter(assessment=draft).first()
        if plan is not None and not _is_retryable(plan=plan):
            return plan.id
        attempt = start_attempt(draft=draft, plan=plan)
    _enqueue_attempt(attempt=attempt)
    return attempt.plan_id
