import pytest

from tests.assessments.drafts import put_draft


def put_profile(client, body, **headers):
    return client.put("/profile", body, content_type="application/json", **headers)


def test_nul_character_is_refused_by_field_name(client):
    assert list(put_draft(client, subjectLabel="J.\0").json()["fields"]) == ["subjectLabel"]


def test_nesting_near_the_recursion_limit_returns_400(client):
    arrays = ["[" * depth + "]" * depth for depth in range(800, 1000)]

    responses = [put_profile(client, '{"role": ' + array + "}") for array in arrays]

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
