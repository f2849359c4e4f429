import json

import pytest

from tests.assessments.drafts import put_draft


def put_profile(client, body, **headers):
    return client.put("/profile", body, content_type="application/json", **headers)


def test_lone_surrogate_in_a_choice_returns_400(client):
    assert put_profile(client, json.dumps({"role": "\ud800"})).status_code == 400


def test_nul_character_is_refused_by_field_name(client):
    assert list(put_draft(client, subjectLabel="J.\0").json()["fields"]) == ["subjectLabel"]


def test_nesting_near_the_recursion_limit_returns_400(client, path_parameters):
    path = f"/drafts/{path_parameters['draft_id']}"
    arrays = ["[" * depth + "]" * depth for depth in range(800, 1000)]
    bodies = ['{"answers": {"needs": ' + array + "}}" for array in arrays]

    responses = [client.put(path, body, content_type="application/json") for body in bodies]

    assert {response.status_code for response in responses} == {400}


@pytest.mark.parametrize(
    "timestamp",
    ["9999-12-31T23:59:59", "9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00Z"],
)
def test_timestamp_out_of_range_is_refused_by_field_name(client, path_parameters, timestamp):
    responses = [
        put_draft(client, updatedAt=timestamp),
        client.patch(f"/tasks/{path_parameters['task_id']}", {"editedAt": timestamp}),
    ]

    field_names = [list(response.json()["fields"]) for response in responses]
    assert field_names == [["updatedAt"], ["editedAt"]]


def test_content_length_past_the_integer_conversion_limit_returns_413(client):
    assert put_profile(client, "{}", CONTENT_LENGTH="9" * 5000).status_code == 413
