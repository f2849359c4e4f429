"""The worker's side of generation. It enforces the deadline itself: thread pools have no limit."""

import logging
from contextlib import suppress

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from assessments.completion import parse_answers
from generation.attempts import (
    Attempt,
    StaleAttemptError,
    change_generating_plan,
    claim_attempt,
    fail_attempt,
    record_stage,
)
from generation.errors import GenerationError
from generation.plan_model import PlanModel
from generation.planning import build_plan
from generation.saving import copy_answers_to_plan, save_blueprint
from plans.models import FailureCode

logger = logging.getLogger(__name__)


def _check_deadline(*, attempt: Attempt) -> None:
    if attempt.get_remaining_seconds() <= 0:
        raise GenerationError(FailureCode.TIMEOUT)


def _generate_plan(*, attempt: Attempt, model: PlanModel) -> None:
    draft = claim_attempt(attempt=attempt).assessment
    _check_deadline(attempt=attempt)
    today = timezone.localdate()
    try:
        answers = parse_answers(draft=draft, today=today)
    except ValidationError:
        # Another device changed the draft while the task was queued.
        raise GenerationError(FailureCode.INVALID_ANSWERS) from None

    blueprint = build_plan(
        answers=answers,
        today=today,
        model=model,
        timeout_seconds=attempt.get_remaining_seconds(),
        on_stage=lambda stage: record_stage(attempt=attempt, stage=stage),
    )

    with change_generating_plan(attempt=attempt) as plan:
        # Checked under the lock: past its deadline, a plan no longer reserves a quota slot.
        _check_deadline(attempt=attempt)
        plan.planner = model.planner
        copy_answers_to_plan(plan=plan, answers=answers, subject_label=draft.subject_label)
        save_blueprint(plan=plan, blueprint=blueprint)


def run_attempt(*, attempt: Attempt, model: PlanModel) -> None:
    """Leave the plan ready or failed, unless `attempt` is stale."""
    try:
        _generate_plan(attempt=attempt, model=model)
        return
    except StaleAttemptError:
        return
    except GenerationError as error:
        logger.warning("Plan %s failed with code %s", attempt.plan_id, error.code)
        failure_code = error.code
    except Exception:
        logger.exception("Plan %s failed unexpectedly", attempt.plan_id)
        failure_code = FailureCode.INTERNAL_ERROR
    with suppress(StaleAttemptError):
        fail_attempt(attempt=attempt, failure_code=failure_code)
