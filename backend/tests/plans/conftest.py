import pytest

from tests.factories import PlanFactory, StepFactory, TaskFactory


@pytest.fixture
def plan(user):
    return PlanFactory(user=user)


@pytest.fixture
def step(plan):
    return StepFactory(plan=plan)


@pytest.fixture
def task(step):
    return TaskFactory(step=step)
