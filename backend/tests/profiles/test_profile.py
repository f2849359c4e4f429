import time_machine

from tests.clients import create_client
from tests.factories import GenerationLogFactory, PlanFactory


def test_update_leaves_omitted_fields_unchanged(client):
    client.put("/profile", {"county": "Wake"})

    profile = client.put("/profile", {"role": "self"}).json()

    assert (profile["role"], profile["county"]) == ("self", "Wake")


def test_veteran_role_sets_is_veteran(client):
    assert client.put("/profile", {"role": "veteran"}).json()["isVeteran"] is True


def test_county_outside_north_carolina_is_rejected(client):
    assert client.put("/profile", {"county": "York"}).status_code == 400


def test_another_users_plan_cannot_be_made_active(client):
    assert client.put("/profile", {"activePlanId": PlanFactory().id}).status_code == 404


def test_failed_generations_are_not_counted(client, user):
    GenerationLogFactory(user=user, outcome="ok")
    GenerationLogFactory(user=user, outcome="failed")

    assert client.get("/profile").json()["plansThisMonth"] == 1


def test_quota_month_is_the_month_in_new_york(user):
    with time_machine.travel("2027-02-01T03:00:00+00:00"):
        assert create_client(user).get("/profile").json()["quotaMonth"] == "2027-01"
