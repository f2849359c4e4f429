import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from tests.api.routes import ROUTES
from tests.attachments.images import encode_image
from tests.clients import create_client
from tests.factories import UserFactory
from tests.user_data import read_all_rows

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/reset-confirm",
    "POST /auth/reset-request",
    "POST /auth/signin",
    "POST /auth/signup",
}
# Resources belong to no user.
OWNED_OBJECT_ROUTES = [route for route in ROUTES if "{" in route and "{resource_id}" not in route]
PARAMETERLESS_READ_ROUTES = [route for route in ROUTES if "GET " in route and "{" not in route]


def build_body(route):
    """Return a valid body, so that a refusal can only concern access."""
    today = timezone.localdate()
    return {
        "PUT /drafts/{draft_id}": {"section": 2, "answers": {}, "updatedAt": timezone.now()},
        "PATCH /plans/{plan_id}": {"title": "Changed"},
        "POST /plans/{plan_id}/reschedule": {"releaseDate": today},
        "POST /plans/{plan_id}/steps": {"title": "New", "category": "legal", "dueDate": today},
        "PATCH /steps/{step_id}": {"done": True},
        "POST /steps/{step_id}/attachments": {"file": SimpleUploadedFile("a.jpg", encode_image())},
        "POST /steps/{step_id}/tasks": {"title": "New"},
        "PATCH /tasks/{task_id}": {"done": True},
    }.get(route, {})


def call_route(client, route, path_parameters):
    method, path = route.format(**path_parameters).split()
    body = build_body(route)
    body_format = "multipart" if "file" in body else "json"
    return getattr(client, method.lower())(path, body, format=body_format)


@pytest.mark.parametrize("authorization", ["", "Bearer unknown-token"])
def test_only_public_routes_accept_a_request_without_a_valid_token(
    anonymous_client, path_parameters, authorization
):
    anonymous_client.credentials(HTTP_AUTHORIZATION=authorization)

    accepting_routes = {
        route
        for route in ROUTES
        if call_route(anonymous_client, route, path_parameters).status_code != 401
    }

    assert accepting_routes == PUBLIC_ROUTES


@pytest.mark.parametrize("route", OWNED_OBJECT_ROUTES)
def test_owner_succeeds(client, path_parameters, route):
    assert call_route(client, route, path_parameters).status_code in (200, 201, 204)


@pytest.mark.parametrize("route", OWNED_OBJECT_ROUTES)
def test_another_user_gets_404_and_changes_nothing(path_parameters, route):
    other_client = create_client(UserFactory())
    expected_rows = read_all_rows()

    response = call_route(other_client, route, path_parameters)

    assert response.status_code == 404
    assert read_all_rows() == expected_rows


@pytest.mark.parametrize(
    ("method", "path", "field_name", "parameter_name"),
    [
        ("put", "/profile", "activePlanId", "plan_id"),
        ("post", "/plans/generate", "assessmentId", "draft_id"),
    ],
)
def test_another_users_id_in_a_body_gets_404(
    path_parameters, method, path, field_name, parameter_name
):
    send = getattr(create_client(UserFactory()), method)

    assert send(path, {field_name: path_parameters[parameter_name]}).status_code == 404


def test_no_list_mentions_another_users_id(user, path_parameters):
    other_client = create_client(UserFactory())
    owned_ids = {user.id, *path_parameters.values()} - {path_parameters["resource_id"]}

    responses = [call_route(other_client, route, {}) for route in PARAMETERLESS_READ_ROUTES]

    text = b"".join(response.getvalue() for response in responses).decode()
    assert [owned_id for owned_id in owned_ids if str(owned_id) in text] == []
