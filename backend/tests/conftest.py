import pytest
from django.core.cache import cache

from tests.clients import JsonClient, create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def _flush_redis():
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return JsonClient()
