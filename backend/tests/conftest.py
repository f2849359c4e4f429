import pytest
from django.core.cache import caches

from directory.importing.importer import import_resources
from directory.models import Resource, SearchWord, Source
from tests.clients import JsonClient, create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture(scope="module")
def seed_directory(django_db_setup, django_db_blocker):
    """Load the real directory once for a module. A transactional test would truncate it."""
    with django_db_blocker.unblock():
        import_resources()
    yield
    with django_db_blocker.unblock():
        Resource.objects.all().delete()
        Source.objects.all().delete()
        SearchWord.objects.all().delete()
