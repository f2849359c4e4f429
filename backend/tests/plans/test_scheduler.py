from collections import Counter
from datetime import date

import pytest

from plans.business_days import is_business_day
from plans.scheduler import Scheduler, StepTiming, TaskTiming

TODAY = date(2027, 1, 10)
FRIDAY = date(2027, 9, 10)
BUSINESS_DAY_TASK = TaskTiming(day_offset=0, needs_business_day=True)
ANY_DAY_TASK = TaskTiming(day_offset=0, needs_business_day=False)


def create_timing(**overrides):
    defaults = {
        "key": "step",
        "kind": "routine",
        "anchor": "release",
        "day_offset": 0,
        "deadline_offset": None,
        "is_before_release": False,
        "prerequisite_keys": (),
        "tasks": (ANY_DAY_TASK,),
    }
    return StepTiming(**{**defaults, **overrides})


def get_schedule(*timings, release_date=FRIDAY):
    scheduler = Scheduler(release_date=release_date, created_on=TODAY, today=TODAY)
    return scheduler.schedule_steps(timings)["step"]


def get_due_date(release_date=FRIDAY, **timing):
    return get_schedule(create_timing(**timing), release_date=release_date).due_date


@pytest.mark.parametrize(
    "day",
    [
        date(2027, 1, 9),
        date(2027, 3, 26),
        date(2027, 10, 11),
        date(2027, 11, 26),
        date(2027, 12, 31),
    ],
    ids=["Saturday", "Good Friday", "Columbus Day", "day after Thanksgiving", "New Year observed"],
)
def test_state_and_federal_closures_are_not_business_days(day):
    assert not is_business_day(day)


def test_offset_counts_from_a_future_release():
    assert get_due_date(day_offset=10) == date(2027, 9, 20)


def test_offset_counts_from_today_after_release():
    assert get_due_date(date(2019, 5, 1), day_offset=10) == date(2027, 1, 20)


def test_visit_moves_past_a_weekend():
    assert get_due_date(day_offset=1, tasks=(BUSINESS_DAY_TASK,)) == date(2027, 9, 13)


def test_preparation_moves_earlier_rather_than_past_release():
    monday = date(2027, 9, 13)

    assert (
        get_due_date(monday, day_offset=-1, is_before_release=True, tasks=(BUSINESS_DAY_TASK,))
        == FRIDAY
    )


def test_preparation_that_is_too_late_starts_today():
    assert get_due_date(date(2027, 1, 20), day_offset=-60, is_before_release=True) == TODAY


def test_deadline_counts_from_the_real_release_date():
    assert get_due_date(date(2027, 1, 1), kind="legal", deadline_offset=20) == date(2027, 1, 21)


def test_deadline_on_a_closed_day_moves_earlier():
    assert get_due_date(kind="legal", deadline_offset=2, tasks=(BUSINESS_DAY_TASK,)) == FRIDAY


def test_deadline_without_an_office_task_stays_on_a_weekend_release_day():
    saturday = date(2027, 9, 11)

    assert get_due_date(saturday, kind="legal", deadline_offset=0) == saturday


def test_passed_deadline_is_due_today():
    assert (
        get_due_date(date(2026, 1, 1), kind="legal", deadline_offset=20, tasks=(BUSINESS_DAY_TASK,))
        == TODAY
    )


@pytest.mark.parametrize(
    ("deadline_offset", "expected_dates"),
    [(20, (date(2027, 9, 21), date(2027, 9, 23))), (5, (FRIDAY, FRIDAY))],
)
def test_tasks_end_a_week_before_their_deadline_or_start_at_once(deadline_offset, expected_dates):
    tasks = (BUSINESS_DAY_TASK, TaskTiming(day_offset=2, needs_business_day=True))

    schedule = get_schedule(
        create_timing(kind="legal", day_offset=26, deadline_offset=deadline_offset, tasks=tasks)
    )

    assert schedule.task_dates == expected_dates


def test_step_starts_after_its_prerequisite():
    schedule = get_schedule(
        create_timing(day_offset=5, prerequisite_keys=("first",)),
        create_timing(key="first", day_offset=20),
    )

    assert schedule.due_date == date(2027, 10, 1)


@pytest.mark.parametrize(
    ("timing", "expected_counts"),
    [
        ({"day_offset": 10}, [3, 2]),
        ({"day_offset": 1}, [5]),
        ({"day_offset": 10, "kind": "safety"}, [5]),
    ],
    ids=["routine", "first 72 hours", "safety"],
)
def test_daily_limit_applies_to_routine_tasks_after_72_hours(timing, expected_counts):
    schedule = get_schedule(create_timing(tasks=(ANY_DAY_TASK,) * 5, **timing))

    assert list(Counter(schedule.task_dates).values()) == expected_counts
