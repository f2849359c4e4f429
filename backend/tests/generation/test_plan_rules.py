"""Seeded random answers, checked against every rule of generation.evaluation.rules."""

import os
import random
from dataclasses import replace
from datetime import timedelta

import pytest

from assessments import answers as choices
from core.categories import Category
from core.counties import COUNTIES
from generation.evaluation.personas import build_answers
from generation.evaluation.rules import find_violations
from generation.plan_model import PlanReply, StepChoice
from generation.planning import build_request
from tests.generation.plans import (
    PERSONAS,
    TODAY,
    ScriptedPlanModel,
    create_plan,
    create_request,
    get_steps,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seed_directory")]

CASE_COUNT = int(os.environ.get("PLAN_RULE_CASE_COUNT", "200"))
# Most of the catalog's date conditions lie within a few months of the release date.
DAY_RANGES = [(-3650, 1825), (-500, 500), (-100, 100), (-5, 25)]


def create_random_answers(generator, county, today):
    def choose_value(values, *extra_values):
        return generator.choice([*values, *extra_values])

    def choose_subset(values, min_count=0):
        return generator.sample(list(values), generator.randint(min_count, len(values)))

    return build_answers(
        today,
        days_until_release=generator.randint(*choose_value(DAY_RANGES)),
        subject_type=choose_value(choices.SubjectType),
        transition_type=choose_value(choices.TransitionType, "incarceration"),
        county=county,
        needs=choose_subset(Category, choose_value([1, 1, 8]))[: choose_value([1, 3, 8])],
        has_housing=choose_value(choices.YesNoUnknown),
        takes_medication=choose_value(choices.YesNoUnknown),
        has_children=choose_value(choices.YesNoUnknown),
        is_veteran=choose_value([True, False]),
        id_documents=choose_value(
            [None, [], choose_subset(choices.IdDocument), list(choices.IdDocument)]
        ),
        conviction_type=choose_value(["", "armed robbery"]),
        supervision_type=choose_value(choices.SupervisionType),
        transport_mode=choose_value(choices.TransportMode, None),
        phone_access=choose_value(choices.PhoneAccess, None),
        budget_level=choose_value(choices.BudgetLevel, None),
    )


def create_random_reply(generator, request):
    notes = ["", "You can do this.", "Call 919-555-0100.", "After the armed robbery, rest."]
    step_ids = generator.sample(list(request.steps_by_id), k=len(request.steps_by_id))
    return PlanReply(
        title=generator.choice(notes),
        summary=generator.choice(notes),
        steps=[
            StepChoice(
                id=step_id,
                day=generator.randint(*generator.choice([(0, 5), (-200, 200), (-(10**9), 10**9)])),
                resources=[generator.randint(-1, 60) for _ in range(6)],
                note=generator.choice(notes),
            )
            for step_id in [*step_ids[: generator.choice([1, 10, 100])], 0, 999]
        ],
    )


def find_random_violations(seed, *, has_random_reply):
    generator = random.Random(seed)
    today = TODAY + timedelta(days=generator.randrange(365))
    answers = create_random_answers(generator, COUNTIES[seed % len(COUNTIES)], today)
    model = ScriptedPlanModel(lambda request: create_random_reply(generator, request))
    plan = create_plan(answers, model if has_random_reply else None, today=today)
    return find_violations(plan, build_request(answers=answers, today=today))


@pytest.mark.parametrize("has_random_reply", [False, True])
def test_random_plans_break_no_rule(has_random_reply):
    violations_by_seed = {
        seed: violations
        for seed in range(CASE_COUNT)
        if (violations := find_random_violations(seed, has_random_reply=has_random_reply))
    }

    assert violations_by_seed == {}


@pytest.mark.parametrize(
    ("changes", "expected_violation"),
    [
        ({"due_date": TODAY - timedelta(days=1)}, "overdue"),
        ({"due_date": TODAY + timedelta(days=2)}, "after its deadline"),
        ({"description": "You have 72 hours."}, "forbidden phrase"),
        ({"description": "Call 919-555-0100."}, "phone number"),
        ({"resource_ids": ["unknown"]}, "not offered"),
    ],
)
def test_rule_check_detects_a_corrupted_step(changes, expected_violation):
    plan = create_plan(PERSONAS["P01"])
    step = get_steps(plan)["confirm_reporting_instructions"]
    steps = tuple(replace(step, **changes) if other is step else other for other in plan.steps)

    violations = find_violations(replace(plan, steps=steps), create_request(PERSONAS["P01"]))

    assert expected_violation in "\n".join(violations)
