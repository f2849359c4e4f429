from dataclasses import replace

import pytest

from core.categories import Category
from generation.catalog.schema import Priority
from generation.catalog_model import get_medium_priority_max_count
from tests.generation.plans import PERSONAS, create_plan, create_request, get_steps

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("need_count", "expected_count"), [(1, 25), (3, 25), (4, 27), (8, 35)])
def test_medium_priority_limit_grows_after_three_needs(need_count, expected_count):
    assert get_medium_priority_max_count(need_count) == expected_count


def test_medium_priority_step_is_left_out_of_a_long_plan_only():
    long_answers = replace(PERSONAS["P02"], needs=frozenset([Category.FINANCIAL]))

    assert "open_bank_account" not in get_steps(create_plan(long_answers))
    assert "open_bank_account" in get_steps(create_plan(PERSONAS["P08"]))


def test_long_plan_keeps_every_high_priority_step():
    candidates = create_request(PERSONAS["P02"]).candidates
    expected_keys = {step.key for step in candidates if step.entry.priority == Priority.HIGH}

    assert expected_keys <= set(get_steps(create_plan(PERSONAS["P02"])))
