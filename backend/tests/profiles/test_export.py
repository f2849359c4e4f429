import pytest
from django.utils import timezone

from accounts.models import User
from profiles.export import EXPORTED_TABLES
from tests.factories import PlanFactory, UserFactory
from tests.user_data import USER_MODELS, create_user_data, get_export

# Staff permissions are grants by the operator, and hold nothing that a user supplied.
PERMISSION_MODELS = {User.groups.through, User.user_permissions.through}


def test_every_user_model_is_exported():
    exported_models = {User} | {model for model, _ in EXPORTED_TABLES.values()}

    assert exported_models == set(USER_MODELS) - PERMISSION_MODELS


def test_export_holds_every_row_of_the_user_and_no_other(client, user):
    create_user_data(user)
    expected_counts = {key: model.objects.count() for key, (model, _) in EXPORTED_TABLES.items()}
    create_user_data(UserFactory())

    export = get_export(client)

    assert {key: len(export[key]) for key in EXPORTED_TABLES} == expected_counts


def test_export_is_decrypted(client, user):
    create_user_data(user)

    export = get_export(client)

    assert export["account"]["email"] == user.email
    assert export["drafts"][0]["answers"] == {"county": "Wake"}
    assert export["plans"][0]["subjectLabel"] == "J. D."
    assert export["steps"][0]["notes"] == "Café at 9"


def test_plan_generating_past_its_deadline_is_exported_as_failed(client, user):
    PlanFactory(user=user, status="generating", generation_deadline=timezone.now())

    [plan] = get_export(client)["plans"]

    assert (plan["status"], plan["failureCode"]) == ("failed", "timeout")


@pytest.mark.parametrize("lookup", ["password", "tokens__digest", "passwordresetcode__digest"])
def test_export_omits_credential_hashes(client, user, lookup):
    create_user_data(user)

    export = get_export(client)

    assert User.objects.values_list(lookup, flat=True).first() not in str(export)


def test_export_is_throttled(client):
    status_codes = [client.get("/account/export").status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]


def test_export_is_gzipped(client):
    response = client.get("/account/export", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
