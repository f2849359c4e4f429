import pytest

from generation import tasks
from tests.fake_plan_model import FakePlanModel


@pytest.fixture
def model(monkeypatch):
    """The PlanModel that every task uses. Set `outcome` to change its reply."""
    fake_model = FakePlanModel()
    monkeypatch.setattr(tasks, "get_plan_model", lambda: fake_model)
    return fake_model


@pytest.fixture
def queued_tasks(monkeypatch):
    """Holds tasks as a broker without a worker does. Call an item to deliver it."""
    deliveries = []
    task = tasks.generate_plan_task
    monkeypatch.setattr(task, "delay", lambda *args: deliveries.append(lambda: task(*args)))
    return deliveries
