"""Turns an untrusted reply into steps and text that the server can show."""

from collections import Counter
from dataclasses import dataclass, replace

from generation.candidates import CandidateStep
from generation.errors import GenerationError
from generation.plan_model import PlanReply, PlanRequest, StepChoice
from generation.step_selection import (
    MAX_STEP_COUNT,
    MIN_STEP_COUNT,
    StepSelection,
    rank_by_priority,
)
from generation.text_filter import filter_sentences, filter_title
from generation.wording import (
    NOTE_LABEL,
    build_summary,
    get_default_introduction,
    get_default_title,
)
from plans.models import MAX_STEP_RESOURCE_COUNT, FailureCode, Phase, StepKind
from plans.scheduler import PHASE_DAY_RANGES

MAX_TITLE_LENGTH = 80
MAX_INTRODUCTION_LENGTH = 300
MAX_NOTE_LENGTH = 200
# Days left free at the end of a phase, for weekends, holidays and the daily task limit.
PHASE_MARGIN_DAYS = 10


@dataclass(frozen=True, kw_only=True)
class CheckedPlan:
    title: str
    summary: str
    # In the planner's order, followed by the steps that the server added.
    steps: tuple[CandidateStep, ...]


def check_reply(reply: PlanReply, request: PlanRequest) -> CheckedPlan:
    choices_by_key: dict[str, StepChoice] = {}
    for choice in remove_repeated_notes(reply.steps):
        if choice.id in request.steps_by_id:
            choices_by_key.setdefault(request.steps_by_id[choice.id].key, choice)
    if not choices_by_key:
        raise GenerationError(FailureCode.INVALID_REPLY)

    answers = request.answers
    chosen_steps = [request.steps_by_id[choice.id] for choice in choices_by_key.values()]
    selection = StepSelection(request.candidates)
    selection.cover_needs_and_phases(answers.needs, preferred_steps=chosen_steps)
    selection.add_steps(chosen_steps, max_count=MAX_STEP_COUNT)
    selection.add_steps(rank_by_priority(request.candidates), max_count=MIN_STEP_COUNT)

    title = filter_title(reply.title, answers=answers, max_length=MAX_TITLE_LENGTH)
    introduction = filter_sentences(
        reply.summary, answers=answers, max_length=MAX_INTRODUCTION_LENGTH
    )
    return CheckedPlan(
        title=title or get_default_title(answers),
        summary=build_summary(introduction or get_default_introduction(answers), answers),
        steps=tuple(
            apply_choice(selection.steps_by_key[key], choices_by_key.get(key), request)
            for key in dict.fromkeys([*choices_by_key, *selection.steps_by_key])
            if key in selection.steps_by_key
        ),
    )


def remove_repeated_notes(choices: list[StepChoice]) -> list[StepChoice]:
    """A note that a model copies to several steps says nothing about any of them."""
    note_counts = Counter(choice.note for choice in choices)
    return [
        choice if note_counts[choice.note] == 1 else choice.model_copy(update={"note": ""})
        for choice in choices
    ]


def apply_choice(
    step: CandidateStep, choice: StepChoice | None, request: PlanRequest
) -> CandidateStep:
    resources_by_id = {request.resource_ids[resource]: resource for resource in step.resources}
    cited_ids = dict.fromkeys(choice.resources if choice else ())
    resources = [resources_by_id[id_] for id_ in cited_ids if id_ in resources_by_id]
    step = replace(step, resources=tuple(resources or step.resources)[:MAX_STEP_RESOURCE_COUNT])
    if choice is None or step.entry.kind != StepKind.ROUTINE:
        return step

    first_day, last_day = get_day_range(step)
    if first_day <= choice.day <= last_day:
        step = replace(step, timing=replace(step.timing, day_offset=choice.day))
    note = filter_sentences(
        choice.note,
        answers=request.answers,
        max_length=MAX_NOTE_LENGTH,
        category=step.entry.category,
    )
    if note:
        step = replace(step, description=f"{NOTE_LABEL} {note}\n\n{step.description}")
    return step


def get_day_range(step: CandidateStep) -> tuple[int, int]:
    """Returns the inclusive range of day offsets that a planner may give step."""
    day_offset = step.timing.day_offset
    if step.entry.kind != StepKind.ROUTINE:
        return day_offset, day_offset
    if day_offset < 0:
        return 2 * day_offset, day_offset
    if step.phase == Phase.H72:
        return 0, day_offset
    first_day, last_day = PHASE_DAY_RANGES[step.phase]
    duration = step.timing.tasks[-1].day_offset
    return first_day, max(day_offset, last_day - duration - PHASE_MARGIN_DAYS)
