"""answers -> candidate steps and resources -> PlanModel -> reply checks -> schedule."""

from collections.abc import Callable, Sequence
from datetime import date

from assessments.answers import AssessmentAnswers
from core.database import release_connection
from generation.blueprint import PlanBlueprint, StepBlueprint, TaskBlueprint
from generation.candidates import CandidateStep, select_candidates
from generation.catalog.loader import load_catalog
from generation.plan_model import PlanModel, PlanRequest
from generation.reply_checks import check_reply
from generation.resource_matching import get_county_resources
from plans.models import GenerationStage, Phase, Planner, StepKind
from plans.scheduler import Scheduler, StepSchedule, sort_topologically


def build_plan(
    *,
    answers: AssessmentAnswers,
    today: date,
    model: PlanModel,
    timeout_seconds: float,
    on_stage: Callable[[GenerationStage], None],
) -> PlanBlueprint:
    """Raises GenerationError. Call it outside a transaction, or the connection stays held."""
    on_stage(GenerationStage.MATCHING)
    request = build_request(answers=answers, today=today)

    on_stage(GenerationStage.WRITING)
    if model.planner == Planner.CHAT:
        release_connection()
    proposal = model.propose_plan(request, timeout_seconds=timeout_seconds)

    on_stage(GenerationStage.SCHEDULING)
    plan = check_reply(proposal.reply, request)
    return PlanBlueprint(
        title=plan.title,
        summary=plan.summary,
        steps=schedule_steps(plan.steps, release_date=answers.release_date, today=today),
        token_usage=proposal.token_usage,
    )


def build_request(*, answers: AssessmentAnswers, today: date) -> PlanRequest:
    candidates = select_candidates(
        answers=answers, today=today, resources_by_type=get_county_resources(answers.county)
    )
    return PlanRequest(answers=answers, today=today, candidates=tuple(candidates))


def schedule_steps(
    steps: Sequence[CandidateStep], *, release_date: date, today: date
) -> tuple[StepBlueprint, ...]:
    scheduler = Scheduler(release_date=release_date, created_on=today, today=today)
    schedules = scheduler.schedule_steps(step.timing for step in steps)

    # Ties keep the catalog's order for safety and legal steps, and the planner's for the rest.
    steps_by_key = {step.key: step for step in steps}
    fixed_keys = [entry.key for entry in load_catalog().steps if entry.kind != StepKind.ROUTINE]
    timings = sort_topologically(
        steps_by_key[key].timing for key in [*fixed_keys, *steps_by_key] if key in steps_by_key
    )
    sorted_steps = sorted(
        (steps_by_key[timing.key] for timing in timings),
        key=lambda step: get_display_rank(step, schedules[step.key]),
    )
    return tuple(
        build_step(step, schedules[step.key], order) for order, step in enumerate(sorted_steps)
    )


def get_display_rank(step: CandidateStep, schedule: StepSchedule) -> tuple[int, bool, bool, date]:
    return (
        list(Phase).index(schedule.phase),
        not step.timing.is_before_release,
        step.entry.kind == StepKind.ROUTINE,
        schedule.due_date,
    )


def build_step(step: CandidateStep, schedule: StepSchedule, order: int) -> StepBlueprint:
    entry, timing = step.entry, step.timing
    fallback_line = load_catalog().phone_lines[entry.fallback_line]
    return StepBlueprint(
        phase=schedule.phase,
        order=order,
        kind=entry.kind,
        category=entry.category,
        title=step.title,
        description=step.description,
        resource_ids=[resource.id for resource in step.resources],
        catalog_entry={
            "key": entry.key,
            "sourceUrl": str(entry.source_url),
            "reviewedOn": entry.reviewed_on.isoformat(),
            "fallbackLine": {"name": fallback_line.name, "phone": fallback_line.phone},
            "prerequisiteKeys": list(timing.prerequisite_keys),
        },
        due_date=schedule.due_date,
        is_deadline=timing.deadline_offset is not None,
        is_before_release=timing.is_before_release,
        anchor=timing.anchor,
        day_offset=timing.day_offset,
        deadline_offset=timing.deadline_offset,
        tasks=tuple(
            TaskBlueprint(
                order=index,
                title=task.title,
                due_date=schedule.task_dates[index],
                day_offset=timing.tasks[index].day_offset,
                needs_business_day=timing.tasks[index].needs_business_day,
            )
            for index, task in enumerate(step.tasks)
        ),
    )
