"""Turns anchors and day offsets into due dates. Has no database access."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count

from plans.business_days import get_business_day_on_or_before, is_business_day
from plans.models import Anchor, Phase, StepKind

MAX_DAILY_ROUTINE_TASK_COUNT = 3
# Inclusive day offsets from the start date. Hour 72 falls on day 3.
PHASE_DAY_RANGES = {
    Phase.H72: (0, 3),
    Phase.D30: (4, 30),
    Phase.D90: (31, 90),
    Phase.M6: (91, 180),
}
ONE_DAY = timedelta(days=1)
# A deadline's tasks end this long before it where they can, which leaves time for a second attempt.
DEADLINE_MARGIN = timedelta(days=7)


@dataclass(frozen=True, kw_only=True)
class TaskTiming:
    # Days after the step's first day.
    day_offset: int
    needs_business_day: bool


@dataclass(frozen=True, kw_only=True)
class StepTiming:
    key: str
    kind: StepKind
    anchor: Anchor
    day_offset: int
    # Days from the real release date, even when that date is in the past.
    deadline_offset: int | None
    is_before_release: bool
    prerequisite_keys: tuple[str, ...]
    tasks: tuple[TaskTiming, ...]


@dataclass(frozen=True, kw_only=True)
class StepSchedule:
    phase: Phase
    due_date: date
    task_dates: tuple[date, ...]


def get_phase(day_offset: int) -> Phase:
    return next(
        (phase for phase, (_, last_day) in PHASE_DAY_RANGES.items() if day_offset <= last_day),
        Phase.M6,
    )


def sort_topologically(steps: Iterable[StepTiming]) -> list[StepTiming]:
    """Keeps the given order, except that each step's prerequisites move ahead of it."""
    steps_by_key = {step.key: step for step in steps}
    sorted_steps: dict[str, StepTiming] = {}

    def add_step(step: StepTiming) -> None:
        for key in step.prerequisite_keys:
            if key in steps_by_key:
                add_step(steps_by_key[key])
        sorted_steps.setdefault(step.key, step)

    for step in steps_by_key.values():
        add_step(step)
    return list(sorted_steps.values())


class Scheduler:
    """Schedules one plan, and tracks how many routine tasks each day holds."""

    def __init__(self, *, release_date: date, created_on: date, today: date) -> None:
        self._release_date = release_date
        self._created_on = created_on
        self._today = today
        self._start_date = max(release_date, created_on)
        self._routine_task_counts: Counter[date] = Counter()
        self._due_dates: dict[str, date] = {}

    def reserve_dates(self, dates: Iterable[date]) -> None:
        """Counts routine tasks that keep their dates against the daily limit."""
        self._routine_task_counts.update(dates)

    def schedule_steps(self, steps: Iterable[StepTiming]) -> dict[str, StepSchedule]:
        """Returns each step's schedule by key. The result does not depend on the order of steps."""
        ranked_steps = sorted(
            steps, key=lambda step: (step.anchor != Anchor.CREATION, step.day_offset, step.key)
        )
        return {step.key: self._schedule_step(step) for step in sort_topologically(ranked_steps)}

    def _schedule_step(self, step: StepTiming) -> StepSchedule:
        last_date = self._get_last_date(step)
        earliest_date = self._get_earliest_date(step, last_date)
        finish_date = last_date or date.max
        if step.deadline_offset is not None:
            finish_date -= DEADLINE_MARGIN
        task_date = self._get_anchor_date(step) + timedelta(days=step.day_offset)
        if step.tasks:
            task_date = min(task_date, finish_date - timedelta(days=step.tasks[-1].day_offset))
        task_date = max(task_date, earliest_date)

        task_dates = []
        previous_offset = 0
        for task in step.tasks:
            target_date = task_date + timedelta(days=task.day_offset - previous_offset)
            target_date = max(min(target_date, finish_date), earliest_date)
            task_date = self._find_date(step, task, target_date, earliest_date, last_date)
            task_dates.append(task_date)
            earliest_date, previous_offset = task_date, task.day_offset
            if step.kind == StepKind.ROUTINE:
                self._routine_task_counts[task_date] += 1

        if last_date and step.deadline_offset is not None:
            # A deadline is listed in the phase in which its work starts.
            due_date, phase_date = last_date, min(task_dates, default=last_date)
        else:
            due_date = phase_date = task_date
        self._due_dates[step.key] = due_date
        return StepSchedule(
            phase=get_phase((phase_date - self._start_date).days),
            due_date=due_date,
            task_dates=tuple(task_dates),
        )

    def _get_anchor_date(self, step: StepTiming) -> date:
        return self._created_on if step.anchor == Anchor.CREATION else self._start_date

    def _get_last_date(self, step: StepTiming) -> date | None:
        if step.deadline_offset is not None:
            deadline = self._release_date + timedelta(days=step.deadline_offset)
            if any(task.needs_business_day for task in step.tasks):
                deadline = get_business_day_on_or_before(deadline)
            # No new plan starts overdue, but rescheduling keeps a missed deadline in the past.
            return max(deadline, self._created_on)
        if step.is_before_release and self._release_date > self._today:
            return self._release_date - ONE_DAY
        return None

    def _get_earliest_date(self, step: StepTiming, last_date: date | None) -> date:
        dates = [self._today if step.is_before_release else max(self._today, self._start_date)]
        dates += [
            self._due_dates[key] + ONE_DAY
            for key in step.prerequisite_keys
            if key in self._due_dates
        ]
        return min(max(dates), last_date or date.max)

    def _find_date(
        self,
        step: StepTiming,
        task: TaskTiming,
        target_date: date,
        earliest_date: date,
        last_date: date | None,
    ) -> date:
        """Returns the nearest usable date. A full window relaxes the daily limit first."""
        open_dates = []
        for day in iterate_dates(target_date, earliest_date, last_date):
            if task.needs_business_day and not is_business_day(day):
                continue
            if step.kind != StepKind.ROUTINE or self._has_capacity(day):
                return day
            open_dates.append(day)
        return min(open_dates, key=lambda day: self._routine_task_counts[day], default=target_date)

    def _has_capacity(self, day: date) -> bool:
        first_day, last_day = PHASE_DAY_RANGES[Phase.H72]
        return (
            first_day <= (day - self._start_date).days <= last_day
            or self._routine_task_counts[day] < MAX_DAILY_ROUTINE_TASK_COUNT
        )


def iterate_dates(target_date: date, earliest_date: date, last_date: date | None) -> Iterator[date]:
    """Yields target_date and later dates up to last_date, then earlier ones to earliest_date."""
    for offset in count():
        day = target_date + timedelta(days=offset)
        if last_date and day > last_date:
            break
        yield day
    for offset in range(1, (target_date - earliest_date).days + 1):
        yield target_date - timedelta(days=offset)
