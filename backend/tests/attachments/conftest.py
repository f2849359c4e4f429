import pytest

from tests.factories import StepFactory


@pytest.fixture
def step(user):
    return StepFactory(plan__user=user)


@pytest.fixture
def list_files(settings):
    return lambda: list(settings.MEDIA_ROOT.glob("attachments/*"))
