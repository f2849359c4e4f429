import uuid
from datetime import timedelta

from django.utils import timezone


def build_answers(**overrides):
    """Return complete answers in their JSON form. An override of None omits that answer."""
    answers = {
        "subjectType": "self",
        "transitionType": "incarceration",
        "releaseStatus": "pre_release",
        "releaseDate": (timezone.localdate() + timedelta(days=30)).isoformat(),
        "county": "Wake",
        "needs": ["housing", "employment"],
        **overrides,
    }
    return {name: value for name, value in answers.items() if value is not None}


def put_draft(client, draft_id=None, **fields):
    body = {"section": 6, "answers": build_answers(), "updatedAt": timezone.now(), **fields}
    return client.put(f"/drafts/{draft_id or uuid.uuid4()}", body)


def create_draft(client, subject_label="", **answers):
    """Save a complete draft through the API and return its id."""
    response = put_draft(client, subjectLabel=subject_label, answers=build_answers(**answers))
    return response.json()["id"]
