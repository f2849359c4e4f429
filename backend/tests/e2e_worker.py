"""Loaded by the end-to-end worker, so that a test can choose the fake PlanModel for one user."""

from django.core.cache import cache

from generation import tasks
from generation.job import run_attempt
from tests.fake_plan_model import FakePlanModel


def set_fake_model_outcome(user_id, outcome):
    """Make FakePlanModel(outcome) handle the user's next generation."""
    cache.set(f"fake_model_outcome:{user_id}", outcome)


def run_attempt_with_fake_model(*, attempt, model):
    key = f"fake_model_outcome:{attempt.user_id}"
    if outcome := cache.get(key):
        cache.delete(key)
        model = FakePlanModel(outcome)
    run_attempt(attempt=attempt, model=model)


tasks.run_attempt = run_attempt_with_fake_model
