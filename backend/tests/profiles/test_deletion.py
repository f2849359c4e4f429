from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import transaction

from plans.models import Plan
from tests.concurrency import call_and_close_connection, wait_until_blocked
from tests.factories import PASSWORD, GenerationLogFactory, PlanFactory, StepFactory, UserFactory
from tests.user_data import ALL_MODELS, USER_MODELS, create_user_data, get_row_ids_by_model

MODELS_WITHOUT_USER_DATA = {
    "auth.Group",
    "auth.Group_permissions",
    "auth.Permission",
    "contenttypes.ContentType",
    "directory.ProblemReport",
    "directory.Resource",
    "directory.ReviewQueueItem",
    "directory.SearchWord",
    "directory.Source",
    "sessions.Session",
}


def test_every_model_refers_to_a_user_or_is_listed_as_holding_no_user_data():
    labels = {model._meta.label for model in ALL_MODELS if model not in USER_MODELS}

    assert labels == MODELS_WITHOUT_USER_DATA


def test_create_user_data_fills_every_user_model(user):
    create_user_data(user)

    assert [model for model, row_ids in get_row_ids_by_model().items() if not row_ids] == []


def test_deletion_removes_every_row_of_the_user_and_no_other(db, request):
    create_user_data(UserFactory())
    expected_row_ids = get_row_ids_by_model()
    create_user_data(request.getfixturevalue("user"))

    response = request.getfixturevalue("client").delete("/account")

    assert (response.status_code, response.json()) == (200, {"deleted": True})
    assert get_row_ids_by_model() == expected_row_ids


def test_old_credentials_are_refused_after_deletion(client, user):
    client.delete("/account")

    response = client.post("/auth/signin", {"email": user.email, "password": PASSWORD})
    assert response.status_code == 401


def test_repeated_deletion_returns_401(client):
    client.delete("/account")

    assert client.delete("/account").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_rows_that_a_generation_commits_meanwhile(client, user):
    plan = PlanFactory(user=user, status="generating")

    with ThreadPoolExecutor() as executor, transaction.atomic():
        Plan.objects.select_for_update().get(pk=plan.pk)
        deletion = executor.submit(call_and_close_connection, client.delete, "/account")
        wait_until_blocked()
        StepFactory(plan=plan)
        GenerationLogFactory(user=user, plan=plan)

    assert deletion.result().status_code == 200
    assert not any(get_row_ids_by_model().values())
