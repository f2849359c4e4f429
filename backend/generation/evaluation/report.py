import time
from dataclasses import dataclass
from datetime import date

from assessments.answers import AssessmentAnswers
from generation.blueprint import PlanBlueprint
from generation.catalog.conditions import get_flags, match_conditions
from generation.evaluation.reading_grade import get_reading_grade
from generation.evaluation.rules import find_violations, get_plan_text
from generation.plan_model import PlanModel, PlanRequest
from generation.planning import build_plan, build_request


@dataclass(frozen=True, kw_only=True)
class PlanEvaluation:
    plan: PlanBlueprint
    violations: list[str]
    reading_grade: float
    # Of the steps that call for an office or provider, how many there are and how many link one.
    provider_step_count: int
    linked_step_count: int
    elapsed_seconds: float


def evaluate_plan(
    *, answers: AssessmentAnswers, today: date, model: PlanModel, timeout_seconds: float
) -> PlanEvaluation:
    """Raises GenerationError."""
    start_time = time.perf_counter()
    plan = build_plan(
        answers=answers,
        today=today,
        model=model,
        timeout_seconds=timeout_seconds,
        on_stage=lambda stage: None,
    )
    elapsed_seconds = time.perf_counter() - start_time

    request = build_request(answers=answers, today=today)
    provider_keys = get_provider_step_keys(request)
    provider_steps = [step for step in plan.steps if step.key in provider_keys]
    return PlanEvaluation(
        plan=plan,
        violations=find_violations(plan, request),
        reading_grade=get_reading_grade(get_plan_text(plan)),
        provider_step_count=len(provider_steps),
        linked_step_count=sum(bool(step.resource_ids) for step in provider_steps),
        elapsed_seconds=elapsed_seconds,
    )


def get_provider_step_keys(request: PlanRequest) -> set[str]:
    flags = get_flags(request.answers, request.today)
    return {
        candidate.key
        for candidate in request.candidates
        if any(match_conditions(rule.when, flags) for rule in candidate.entry.resources)
    }
