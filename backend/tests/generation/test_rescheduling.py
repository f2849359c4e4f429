from collections import Counter
from datetime import UTC, date, datetime, time, timedelta

import pytest
from django.utils import timezone

from generation.saving import save_blueprint
from plans.edits import edit_step
from plans.models import Step, Task
from plans.scheduling import reschedule_plan
from tests.factories import PlanFactory, StepFactory, TaskFactory
from tests.generation.plans import PERSONAS, TODAY, create_plan

pytestmark = pytest.mark.django_db

EARLIER_DATE = date(2027, 8, 13)


def save_plan(name):
    plan = PlanFactory(created_at=datetime.combine(TODAY, time(17), UTC))
    save_blueprint(plan=plan, blueprint=create_plan(PERSONAS[name]))
    return plan


def get_step(plan, key):
    return next(step for step in plan.steps.all() if step.catalog_entry.get("key") == key)


def get_dates(**lookup):
    steps = Step.objects.filter(**lookup)
    rows = [*steps, *Task.objects.filter(step__in=steps)]
    return {row.id: row.due_date for row in rows}


def get_shifts(plan, release_date, *, today=TODAY, **lookup):
    previous_dates = get_dates(**lookup)
    reschedule_plan(plan=plan, release_date=release_date, today=today)
    return {(day - previous_dates[id_]).days for id_, day in get_dates(**lookup).items()}


def test_release_anchored_dates_move_with_the_release():
    assert get_shifts(save_plan("P02"), EARLIER_DATE, anchor="release") == {-28}


def test_steps_anchored_to_the_first_week_stay():
    assert get_shifts(save_plan("P02"), EARLIER_DATE, anchor="creation") == {0}


@pytest.mark.parametrize("name", PERSONAS)
def test_same_release_date_changes_nothing(name):
    assert get_shifts(save_plan(name), PERSONAS[name].release_date) == {0}


def test_new_release_date_is_saved():
    plan = save_plan("P02")

    reschedule_plan(plan=plan, release_date=EARLIER_DATE, today=TODAY)

    plan.refresh_from_db()
    assert plan.transition["releaseDate"] == "2027-08-13"


def test_done_step_stays():
    plan = save_plan("P02")
    plan.steps.filter(phase="d30").update(done=True)

    assert get_shifts(plan, EARLIER_DATE, done=True) == {0}


def test_done_task_stays():
    plan = save_plan("P02")
    task = get_step(plan, "get_state_id").tasks.get(order=0)
    Task.objects.filter(id=task.id).update(done=True)

    reschedule_plan(plan=plan, release_date=EARLIER_DATE, today=TODAY)

    assert Task.objects.get(id=task.id).due_date == task.due_date


def test_own_step_stays():
    plan = save_plan("P02")
    step = TaskFactory(step=StepFactory(plan=plan, order=99, due_date=date(2027, 10, 1))).step

    assert get_shifts(plan, EARLIER_DATE, id=step.id) == {0}


def test_own_task_moves_with_its_step():
    plan = save_plan("P02")
    step = TaskFactory(step=get_step(plan, "find_shelter"), order=9).step

    assert get_shifts(plan, EARLIER_DATE, id=step.id) == {-28}


@pytest.mark.parametrize(
    ("release_date", "is_kept"), [(EARLIER_DATE, True), (date(2028, 3, 1), False)]
)
def test_edited_date_is_kept_unless_it_falls_in_custody(release_date, is_kept):
    plan = save_plan("P02")
    step = get_step(plan, "get_state_id")
    Step.objects.filter(id=step.id).update(field_timestamps={"due_date": 1.0})

    assert (get_shifts(plan, release_date, id=step.id) == {0}) is is_kept


def test_replaced_edit_does_not_pin_the_step():
    plan = save_plan("P02")
    step = get_step(plan, "get_state_id")
    Step.objects.filter(id=step.id).update(field_timestamps={"due_date": 1.0})

    reschedule_plan(plan=plan, release_date=date(2028, 3, 1), today=TODAY)
    reschedule_plan(plan=plan, release_date=PERSONAS["P02"].release_date, today=TODAY)

    assert get_step(plan, "get_state_id").due_date == step.due_date


def test_edited_safety_step_follows_the_release():
    plan = save_plan("P02")
    plan.steps.update(field_timestamps={"due_date": 1.0})

    reschedule_plan(plan=plan, release_date=EARLIER_DATE, today=TODAY)

    assert get_step(plan, "find_shelter").due_date == EARLIER_DATE


@pytest.mark.parametrize("name", ["P02", "P03", "P06"])
@pytest.mark.parametrize("days_until_release", [-400, -10, 0, 3, 1800])
def test_no_deadline_is_late_after_edits_and_ticks(name, days_until_release):
    plan = save_plan(name)
    plan.steps.update(done=True, due_date=date(2035, 1, 1), field_timestamps={"due_date": 1.0})
    Task.objects.update(due_date=date(2035, 1, 1))
    Task.objects.filter(order=0).update(done=True)
    today = date(2027, 3, 1)
    release_date = today + timedelta(days=days_until_release)

    reschedule_plan(plan=plan, release_date=release_date, today=today)

    late_keys = [
        step.catalog_entry["key"]
        for step in plan.steps.filter(is_deadline=True)
        if max(get_dates(id=step.id).values())
        > max(release_date + timedelta(days=step.deadline_offset), TODAY)
    ]
    assert late_keys == []


def test_offline_edit_for_the_previous_date_does_not_move_reporting():
    plan = save_plan("P02")
    step, edited_at = get_step(plan, "confirm_reporting_instructions"), timezone.now()
    reschedule_plan(plan=plan, release_date=EARLIER_DATE, today=TODAY)

    edit_step(user=plan.user, step_id=step.id, edited_at=edited_at, due_date=date(2027, 9, 9))

    assert get_step(plan, "confirm_reporting_instructions").due_date == EARLIER_DATE


def test_corrected_past_date_moves_only_deadlines():
    plan = save_plan("P06")

    shifts = get_shifts(plan, date(2026, 12, 14), is_deadline=False)

    assert shifts == {0}
    assert get_step(plan, "notify_va_of_release").due_date == date(2027, 12, 14)


def test_postponed_release_spreads_out_preparation():
    plan = save_plan("P01")

    reschedule_plan(plan=plan, release_date=date(2027, 6, 15), today=TODAY)

    assert get_step(plan, "confirm_medication_supply").due_date == date(2027, 6, 1)


@pytest.mark.parametrize("days_until_release", [-400, -10, 0, 1, 45, 1800])
def test_rescheduled_plan_is_not_overdue_or_overloaded(days_until_release):
    plan = save_plan("P02")
    today = date(2027, 3, 1)
    release_date = today + timedelta(days=days_until_release)

    reschedule_plan(plan=plan, release_date=release_date, today=today)

    routine_dates = Task.objects.filter(
        step__kind="routine", due_date__gt=max(today, release_date) + timedelta(days=3)
    ).values_list("due_date", flat=True)
    assert min(get_dates(is_deadline=False).values()) >= today
    assert max(Counter(routine_dates).values()) <= 3
