"""Runs sync_cases.json, which the app's reducers and its fake server also run."""

import json
from datetime import UTC, datetime, timedelta
from itertools import permutations
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import PlanFactory, StepFactory, TaskFactory

CASES = json.loads(Path(__file__).with_name("sync_cases.json").read_text())
START_TIME = datetime(2025, 1, 1, tzinfo=UTC)


def deliver_edits(client, user, edits):
    """Apply `edits` in the listed order to a new step, and return its state."""
    step = StepFactory(plan__user=user, due_date=CASES["initialStep"]["dueDate"])
    tasks = [TaskFactory(step=step, due_date=day) for day in CASES["initialStep"]["taskDueDates"]]
    for edit in edits:
        path = (
            f"/tasks/{tasks[edit['taskIndex']].id}" if "taskIndex" in edit else f"/steps/{step.id}"
        )
        edited_at = START_TIME + timedelta(seconds=edit["second"])
        response = client.patch(path, {**edit["changes"], "editedAt": edited_at})
    [body] = response.json()["steps"]
    return {
        **{name: body[name] for name in ("done", "doneAt", "notes", "dueDate")},
        "tasksDone": [task["done"] for task in body["tasks"]],
        "taskDueDates": [task["dueDate"] for task in body["tasks"]],
    }


@pytest.mark.parametrize("case", CASES["percentDone"], ids=str)
def test_percent_done_rounds_half_up(client, user, case):
    plan = PlanFactory(user=user)
    for index in range(case["stepCount"]):
        StepFactory(plan=plan, done=index < case["doneStepCount"])

    assert client.get("/plans").json()[0]["percentDone"] == case["expected"]
    assert client.get(f"/plans/{plan.id}").json()["percentDone"] == case["expected"]


@pytest.mark.parametrize("case", CASES["edits"], ids=lambda case: case["name"])
def test_edits_give_the_expected_step_in_every_order_and_with_a_redelivery(client, user, case):
    edits = case["edits"]
    for order in [edits] if case.get("dependsOnDeliveryOrder") else permutations(edits):
        state = deliver_edits(client, user, [*order, order[0]])

        assert {name: state[name] for name in case["expected"]} == case["expected"]


SECONDS = st.integers(1, 6)
TICK = st.fixed_dictionaries({"done": st.booleans()})
STEP_CHANGES = (
    TICK
    | st.fixed_dictionaries({"notes": st.sampled_from(["", "a", "b"])})
    | st.fixed_dictionaries({"dueDate": st.sampled_from(["2027-03-01", "2027-04-01"])})
)
EDIT = st.fixed_dictionaries(
    {"second": SECONDS, "changes": TICK, "taskIndex": st.integers(0, 1)}
) | st.fixed_dictionaries({"second": SECONDS, "changes": STEP_CHANGES})


@settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(edits=st.lists(EDIT, min_size=4, max_size=6), data=st.data())
def test_delivery_order_changes_nothing_but_task_dates(client, user, edits, data):
    shuffled_edits = data.draw(st.permutations([*edits, edits[0]]))
    expected_state = deliver_edits(client, user, sorted(edits, key=lambda edit: edit["second"]))

    state = deliver_edits(client, user, shuffled_edits)

    assert state | {"taskDueDates": None} == expected_state | {"taskDueDates": None}
