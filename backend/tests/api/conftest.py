import pytest

from tests.factories import DraftFactory, ResourceFactory
from tests.user_data import create_user_data


@pytest.fixture
def path_parameters(user):
    """An id for each path parameter. All but the resource belong to `user`."""
    task = create_user_data(user)
    return {
        "attachment_id": task.step.attachments.get().id,
        "draft_id": DraftFactory(user=user).id,
        "plan_id": task.step.plan_id,
        "resource_id": ResourceFactory().id,
        "step_id": task.step_id,
        "task_id": task.id,
    }
