"""Selects the catalog steps that apply to one set of answers, with their text and timing."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial

from assessments.answers import AssessmentAnswers
from generation.catalog.conditions import DEADLINE_PASSED_FLAG, get_flags, match_conditions
from generation.catalog.loader import load_catalog
from generation.catalog.schema import (
    BUSINESS_DAY_CHANNELS,
    CUSTODY_CHANNELS,
    Actor,
    CatalogStep,
    CatalogTask,
    Channel,
)
from generation.resource_matching import CandidateResource, match_resources
from generation.wording import add_actor, render_text
from plans.models import Anchor, Phase, StepKind
from plans.scheduler import StepTiming, TaskTiming, get_phase

RIDE_NOTICE_DAYS = 2
# Each text is completed with the destination of the visit.
RIDE_TASKS = (
    CatalogTask(text="Check the bus times to get to", when=("bus",), by=Actor.EITHER),
    CatalogTask(text="Line up a ride to", when=("rides",), by=Actor.EITHER),
    CatalogTask(
        text="Book a ride to",
        when=("not car", "not bus", "not rides"),
        by=Actor.EITHER,
        how=Channel.CALL,
    ),
)


@dataclass(frozen=True, kw_only=True)
class CandidateTask:
    title: str
    channel: Channel
    is_helper_task: bool


@dataclass(frozen=True, kw_only=True)
class CandidateStep:
    entry: CatalogStep
    title: str
    description: str
    tasks: tuple[CandidateTask, ...]
    timing: StepTiming
    resources: tuple[CandidateResource, ...]

    @property
    def key(self) -> str:
        return self.entry.key

    @property
    def phase(self) -> Phase:
        """The phase before scheduling, which can move a step into the next one."""
        return Phase.H72 if self.timing.is_before_release else get_phase(self.timing.day_offset)


def select_candidates(
    *,
    answers: AssessmentAnswers,
    today: date,
    resources_by_type: Mapping[str, Sequence[CandidateResource]],
) -> list[CandidateStep]:
    flags = get_flags(answers, today)
    days_since_release = (today - answers.release_date).days
    entries = [
        entry
        for entry in load_catalog().steps
        if match_conditions(entry.when, flags) and is_in_date_range(entry, days_since_release)
    ]
    resources_by_step = match_resources(
        rules_by_step={entry.key: entry.resources for entry in entries},
        resources_by_type=resources_by_type,
        flags=flags,
    )
    return [
        build_candidate(
            entry,
            answers,
            flags | get_deadline_flags(entry, days_since_release),
            resources_by_step[entry.key],
        )
        for entry in entries
    ]


def get_deadline_flags(entry: CatalogStep, days_since_release: int) -> set[str]:
    has_passed = entry.deadline_day is not None and days_since_release > entry.deadline_day
    return {DEADLINE_PASSED_FLAG} if has_passed else set()


def is_in_date_range(entry: CatalogStep, days_since_release: int) -> bool:
    minimum, maximum = entry.min_days_since_release, entry.max_days_since_release
    return (minimum is None or minimum <= days_since_release) and (
        maximum is None or days_since_release <= maximum
    )


def build_candidate(
    entry: CatalogStep,
    answers: AssessmentAnswers,
    flags: frozenset[str],
    resources: Sequence[CandidateResource],
) -> CandidateStep:
    is_third_person = "for_self" not in flags and not entry.addresses_helper
    anchor, day_offset = get_anchor_and_offset(entry, flags)
    is_before_release = anchor == Anchor.CREATION or day_offset < 0
    tasks = select_tasks(entry, flags, is_in_custody=is_before_release and "incarceration" in flags)
    if not is_before_release and entry.kind == StepKind.ROUTINE:
        tasks = insert_ride_task(tasks, flags)

    render_step_text = partial(render_text, is_third_person=is_third_person)
    has_visit = any(task.how == Channel.VISIT for task in tasks)
    parts = [*entry.description, *(load_catalog().notices[key] for key in entry.notices)]
    paragraphs = [part.text for part in parts if match_conditions(part.when, flags)]
    paragraphs += [f"{'Bring' if has_visit else 'Have ready'}: {entry.bring}", f"Ask: {entry.ask}"]
    return CandidateStep(
        entry=entry,
        title=entry.helper_title
        if is_third_person and entry.helper_title
        else render_step_text(entry.title),
        description="\n\n".join(map(render_step_text, paragraphs)),
        tasks=tuple(
            CandidateTask(
                title=add_actor(
                    render_step_text(task.text),
                    answers=answers,
                    is_helper_task=is_helper_task(task, flags),
                ),
                channel=task.how,
                is_helper_task=is_helper_task(task, flags),
            )
            for task in tasks
        ),
        timing=StepTiming(
            key=entry.key,
            kind=entry.kind,
            anchor=anchor,
            day_offset=day_offset,
            deadline_offset=entry.deadline_day,
            is_before_release=is_before_release,
            prerequisite_keys=entry.prerequisites,
            tasks=tuple(
                TaskTiming(
                    day_offset=task.day - tasks[0].day,
                    needs_business_day=task.how in BUSINESS_DAY_CHANNELS,
                )
                for task in tasks
            ),
        ),
        resources=tuple(resources),
    )


def get_anchor_and_offset(entry: CatalogStep, flags: frozenset[str]) -> tuple[Anchor, int]:
    if "before_release" in flags:
        if entry.days_from_today is not None:
            return Anchor.CREATION, entry.days_from_today
        if entry.days_before_release is not None:
            return Anchor.RELEASE, -entry.days_before_release
    if "long_ago" in flags and entry.day_if_long_ago is not None:
        return Anchor.RELEASE, entry.day_if_long_ago
    return Anchor.RELEASE, entry.day


def is_helper_task(task: CatalogTask, flags: frozenset[str]) -> bool:
    return task.by != Actor.SUBJECT and "for_self" not in flags


def select_tasks(
    entry: CatalogStep, flags: frozenset[str], *, is_in_custody: bool
) -> list[CatalogTask]:
    """Leaves out each task that its actor has no means to do."""

    def is_possible(task: CatalogTask) -> bool:
        if is_helper_task(task, flags):
            return True
        if task.by == Actor.HELPER or (is_in_custody and task.how not in CUSTODY_CHANNELS):
            return False
        return task.how != Channel.ONLINE or "own_phone" in flags

    return [
        task for task in entry.tasks if match_conditions(task.when, flags) and is_possible(task)
    ]


def insert_ride_task(tasks: list[CatalogTask], flags: frozenset[str]) -> list[CatalogTask]:
    """Adds ride booking RIDE_NOTICE_DAYS before the subject's visit, delaying it if needed."""
    ride_task = next((task for task in RIDE_TASKS if match_conditions(task.when, flags)), None)
    for index, task in enumerate(tasks):
        if ride_task and task.how == Channel.VISIT and not is_helper_task(task, flags):
            ride_day = max(task.day - RIDE_NOTICE_DAYS, tasks[index - 1].day if index else 0)
            delay = ride_day + RIDE_NOTICE_DAYS - task.day
            return [
                *tasks[:index],
                ride_task.model_copy(
                    update={"text": f"{ride_task.text} {task.to}", "day": ride_day}
                ),
                *(later.model_copy(update={"day": later.day + delay}) for later in tasks[index:]),
            ]
    return tasks
