"""Checks a finished plan against the product's rules, apart from the code that enforces them."""

import re
from collections import Counter
from collections.abc import Iterator
from datetime import timedelta
from itertools import groupby

from assessments.answers import PhoneAccess, SubjectType, TransitionType, TransportMode
from generation.blueprint import PlanBlueprint, StepBlueprint
from generation.catalog.loader import load_catalog
from generation.catalog.schema import CUSTODY_CHANNELS, Channel, Priority
from generation.plan_model import PlanRequest
from generation.step_selection import MAX_STEP_COUNT, MIN_STEP_COUNT
from plans.business_days import is_business_day
from plans.models import MAX_STEP_RESOURCE_COUNT, Phase, StepKind
from plans.scheduler import MAX_DAILY_ROUTINE_TASK_COUNT

PHONE_PATTERN = re.compile(r"\d{3}\W{0,2}\d{3}\W?\d{4}")
FORBIDDEN_PATTERN = re.compile(
    r"(you|they) (will )?qualify|(you|they) are eligible|72 hours|tax credit|guarantee|no arrest"
    r"|(will not|won't|cannot) be arrested|register to vote|can(not)? vote|\d ?mg\b|exempt"
    r"|automatically",
    re.IGNORECASE,
)
JUSTICE_PATTERN = re.compile(
    r"prison|jail|inmate|incarcer|convict|felon|probation|parole|supervis|registry|expun|re-?entry"
    r"|release|HCRV|VJO|vot(e|er|ing)\b",
    re.IGNORECASE,
)
RIDE_PATTERN = re.compile(r"a ride to|bus times")
ACTOR_PREFIXES = ("You: ", "Your loved one: ", "Your client: ")


def get_step_text(step: StepBlueprint) -> str:
    return "\n".join([step.title, step.description, *(task.title for task in step.tasks)])


def get_plan_text(plan: PlanBlueprint) -> str:
    return "\n".join([plan.title, plan.summary, *map(get_step_text, plan.steps)])


def find_violations(plan: PlanBlueprint, request: PlanRequest) -> list[str]:
    checks = (check_coverage, check_order, check_dates, check_tasks, check_resources, check_text)
    return [violation for check in checks for violation in check(plan, request)]


def check_coverage(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    if not MIN_STEP_COUNT <= len(plan.steps) <= MAX_STEP_COUNT:
        yield f"step count is {len(plan.steps)}"
    for phase in set(Phase) - {step.phase for step in plan.steps}:
        yield f"phase {phase} is empty"
    for need in request.answers.needs - {step.category for step in plan.steps}:
        yield f"need {need} has no step"
    keys = {step.key for step in plan.steps}
    for candidate in request.candidates:
        if candidate.entry.priority == Priority.REQUIRED and candidate.key not in keys:
            yield f"required step {candidate.key} is missing"
    week_end = request.today + timedelta(days=6)
    if not any(task.due_date <= week_end for step in plan.steps for task in step.tasks):
        yield "no task is due this week"


def check_order(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    steps_by_key = {step.key: step for step in plan.steps}
    candidate_keys = {candidate.key for candidate in request.candidates}
    for step in plan.steps:
        for key in candidate_keys.intersection(step.catalog_entry["prerequisiteKeys"]):
            prerequisite = steps_by_key.get(key)
            if (
                prerequisite is None
                or prerequisite.order > step.order
                or prerequisite.due_date > step.tasks[0].due_date
            ):
                yield f"{step.key} does not follow its prerequisite {key}"
    for _, group in groupby(plan.steps, key=lambda step: (step.phase, step.is_before_release)):
        routine_flags = [step.kind == StepKind.ROUTINE for step in group]
        if routine_flags != sorted(routine_flags):
            yield "a routine step precedes a safety or legal step"


def check_dates(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    today, release_date = request.today, request.answers.release_date
    routine_task_counts = Counter(
        task.due_date for step in plan.steps if step.kind == StepKind.ROUTINE for task in step.tasks
    )
    hour_72_date = max(today, release_date) + timedelta(days=3)
    for day, task_count in routine_task_counts.items():
        if day > hour_72_date and task_count > MAX_DAILY_ROUTINE_TASK_COUNT:
            yield f"{day} has {task_count} routine tasks"
    for step in plan.steps:
        dates = [today, *(task.due_date for task in step.tasks), step.due_date]
        if dates != sorted(dates):
            yield f"{step.key} has an overdue or out-of-order date"
        if any(step.is_before_release != (day < release_date) for day in dates[1:]):
            yield f"{step.key} has a date on the wrong side of the release date"
        if step.deadline_offset is not None:
            deadline = release_date + timedelta(days=step.deadline_offset)
            if step.due_date > max(deadline, today):
                yield f"{step.key} is due after its deadline"


def check_tasks(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    answers = request.answers
    candidates_by_key = {candidate.key: candidate for candidate in request.candidates}
    for step in plan.steps:
        if not 2 <= len(step.tasks) <= 5:
            yield f"{step.key} has {len(step.tasks)} tasks"
        is_in_custody = (
            step.is_before_release and answers.transition_type == TransitionType.INCARCERATION
        )
        for task, source in zip(step.tasks, candidates_by_key[step.key].tasks, strict=True):
            if (answers.subject_type != SubjectType.SELF) != task.title.startswith(ACTOR_PREFIXES):
                yield f"{step.key} names the wrong actor"
            if source.channel == Channel.VISIT and not is_business_day(task.due_date):
                yield f"{step.key} has a visit on a closed day"
            if source.is_helper_task:
                continue
            if is_in_custody and source.channel not in CUSTODY_CHANNELS:
                yield f"{step.key} has a task that is impossible in custody"
            if source.channel == Channel.ONLINE and answers.phone_access == PhoneAccess.NONE:
                yield f"{step.key} has an online task without a phone"
            if (
                source.channel == Channel.VISIT
                and answers.transport_mode != TransportMode.CAR
                and not any(
                    RIDE_PATTERN.search(other.title) and other.due_date < task.due_date
                    for other in step.tasks
                )
            ):
                yield f"{step.key} has a visit without an earlier ride task"


def check_resources(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    candidates_by_key = {candidate.key: candidate for candidate in request.candidates}
    for step in plan.steps:
        offered_ids = {resource.id for resource in candidates_by_key[step.key].resources}
        if len(step.resource_ids) > MAX_STEP_RESOURCE_COUNT:
            yield f"{step.key} links {len(step.resource_ids)} resources"
        if not offered_ids.issuperset(step.resource_ids):
            yield f"{step.key} links a resource that was not offered for it"
        if not step.resource_ids and not step.catalog_entry["fallbackLine"]:
            yield f"{step.key} has neither a resource nor a fallback line"


def check_text(plan: PlanBlueprint, request: PlanRequest) -> Iterator[str]:
    text = get_plan_text(plan)
    for number in ("911", "988", "211"):
        if number not in text:
            yield f"help line {number} is missing"
    known_phones = {line.phone for line in load_catalog().phone_lines.values()}
    if set(PHONE_PATTERN.findall(text)) - known_phones:
        yield "a phone number is not in the catalog"
    if match := FORBIDDEN_PATTERN.search(text):
        yield f"forbidden phrase {match[0]!r}"
    is_military = request.answers.transition_type == TransitionType.MILITARY
    if match := JUSTICE_PATTERN.search(text if is_military else f"{plan.title} {plan.summary}"):
        yield f"revealing or misplaced word {match[0]!r}"

    candidates_by_key = {candidate.key: candidate for candidate in request.candidates}
    notes = [
        step.description.removesuffix(candidates_by_key[step.key].description)
        for step in plan.steps
    ]
    conviction_text = request.answers.conviction_type.lower()
    if conviction_text and conviction_text in " ".join([plan.title, plan.summary, *notes]).lower():
        yield "the conviction text is repeated"
