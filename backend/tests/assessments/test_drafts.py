import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from assessments.services import MAX_OPEN_DRAFT_COUNT
from plans.models import Plan
from tests.assessments.drafts import build_answers, create_draft, put_draft
from tests.factories import DraftFactory, PlanFactory


def test_partial_answers_are_listed_as_saved(client):
    answers = {"subjectType": "client", "releaseDate": "2027-03-14", "idDocuments": []}
    put_draft(client, subjectLabel="J.R.", section=2, answers=answers)

    [draft] = client.get("/drafts").json()

    assert (draft["subjectLabel"], draft["section"], draft["answers"]) == ("J.R.", 2, answers)


def test_list_has_only_own_drafts_most_recent_first(client):
    DraftFactory()
    first_id, second_id = create_draft(client), create_draft(client)

    assert [draft["id"] for draft in client.get("/drafts").json()] == [second_id, first_id]


def test_save_removes_an_omitted_answer(client):
    draft_id = create_draft(client, convictionType="test offense")

    assert "convictionType" not in put_draft(client, draft_id).json()["answers"]


def test_earlier_save_does_not_overwrite_a_later_one(client):
    draft_id = create_draft(client, county="Tyrrell")

    response = put_draft(client, draft_id, updatedAt=timezone.now() - timedelta(hours=1))

    assert response.json()["answers"]["county"] == "Tyrrell"


def test_future_updated_at_is_clamped_to_now(client):
    draft = put_draft(client, updatedAt=timezone.now() + timedelta(days=365)).json()

    assert datetime.fromisoformat(draft["updatedAt"]) <= timezone.now()


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"section": 7}, "section"),
        ({"subjectLabel": "x" * 41}, "subjectLabel"),
        ({"answers": {"county": "York"}}, "answers.county"),
        ({"answers": {"needs": ["boats"]}}, "answers.needs.0"),
        ({"answers": {"releaseDate": "2027-02-30"}}, "answers.releaseDate"),
        ({"answers": {"convictionType": "x" * 201}}, "answers.convictionType"),
    ],
)
def test_invalid_field_is_rejected_by_name(client, fields, expected_field):
    response = put_draft(client, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])


def test_out_of_range_release_date_does_not_block_autosave(client):
    assert put_draft(client, answers=build_answers(releaseDate="2099-01-01")).status_code == 200


def test_another_users_draft_cannot_be_saved(client):
    assert put_draft(client, DraftFactory().id).status_code == 404


def test_another_users_draft_cannot_be_deleted(client):
    assert client.delete(f"/drafts/{DraftFactory().id}").status_code == 404


def test_draft_with_ready_plan_refuses_changes(client, user):
    response = put_draft(client, PlanFactory(user=user).assessment_id)

    assert (response.status_code, response.json()["code"]) == (409, "draft_submitted")


def test_replay_of_the_last_save_succeeds_after_submission(client, user):
    draft = PlanFactory(user=user).assessment

    assert put_draft(client, draft.id, updatedAt=draft.updated_at).status_code == 200


def test_delete_removes_the_draft(client):
    client.delete(f"/drafts/{create_draft(client)}")

    assert client.get("/drafts").json() == []


def test_delete_of_a_draft_that_was_never_sent_succeeds(client):
    assert client.delete(f"/drafts/{uuid.uuid4()}").status_code == 204


def test_delete_never_removes_a_ready_plan(client, user):
    plan = PlanFactory(user=user)

    response = client.delete(f"/drafts/{plan.assessment_id}")

    assert response.status_code == 409
    assert Plan.objects.filter(pk=plan.id).exists()


def test_new_draft_is_refused_at_the_limit(client, user):
    DraftFactory.create_batch(MAX_OPEN_DRAFT_COUNT, user=user)

    response = put_draft(client)

    assert (response.status_code, response.json()["code"]) == (409, "draft_limit_reached")


def test_existing_draft_can_be_saved_at_the_limit(client, user):
    drafts = DraftFactory.create_batch(MAX_OPEN_DRAFT_COUNT, user=user)

    assert put_draft(client, drafts[0].id).status_code == 200
