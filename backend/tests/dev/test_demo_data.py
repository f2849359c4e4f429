from io import StringIO

import pytest
from django.core.management import call_command

from accounts.models import Role
from dev.demo_data import DEMO_PASSWORD
from dev.management.commands.load_demo_data import Command
from plans.models import Plan


def load_demo_data():
    output = StringIO()
    call_command(Command(), stdout=output)
    return output.getvalue()


def list_plans(client, email):
    response = client.post("/auth/signin", {"email": email, "password": DEMO_PASSWORD})
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {response.json()['token']}")
    return client.get("/plans").json()


def test_every_printed_login_has_plans_in_progress(anonymous_client):
    emails = [word for word in load_demo_data().split() if "@" in word]

    plan_lists = [list_plans(anonymous_client, email) for email in emails]

    assert len([plans for plans in plan_lists if plans]) == len(Role)
    assert all(0 < plan["percentDone"] < 100 for plans in plan_lists for plan in plans)


@pytest.mark.django_db
def test_second_run_adds_nothing():
    load_demo_data()
    plan_ids = set(Plan.objects.values_list("id"))

    load_demo_data()

    assert set(Plan.objects.values_list("id")) == plan_ids
