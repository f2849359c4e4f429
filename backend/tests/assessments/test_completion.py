from datetime import date

import pytest
from rest_framework.exceptions import ValidationError

from assessments.completion import parse_answers
from tests.factories import DraftFactory

TODAY = date(2028, 2, 29)
REQUIRED_ANSWERS = {
    "subject_type": "self",
    "transition_type": "incarceration",
    "release_status": "pre_release",
    "release_date": "2028-04-01",
    "county": "Wake",
    "needs": ["housing"],
}


def parse_draft(*, subject_label="", is_profile_veteran=False, **overrides):
    draft = DraftFactory.build(
        user__is_veteran=is_profile_veteran,
        subject_label=subject_label,
        answers=REQUIRED_ANSWERS | overrides,
    )
    return parse_answers(draft=draft, today=TODAY)


def test_missing_optional_answers_are_unknown():
    answers = parse_draft()

    assert (answers.has_housing, answers.id_documents, answers.phone_access) == (
        "unknown",
        None,
        None,
    )


def test_empty_id_documents_means_none_held():
    assert parse_draft(id_documents=[]).id_documents == frozenset()


def test_at_least_one_need_is_required():
    with pytest.raises(ValidationError, match=r"answers\.needs"):
        parse_draft(needs=[])


def test_label_is_required_for_someone_else():
    with pytest.raises(ValidationError, match="subjectLabel"):
        parse_draft(subject_type="client")


@pytest.mark.parametrize(
    ("release_status", "release_date"),
    [("pre_release", "2028-02-29"), ("released", "2028-02-29"), ("pre_release", "2033-02-28")],
)
def test_release_date_at_a_boundary_is_accepted(release_status, release_date):
    answers = parse_draft(release_status=release_status, release_date=release_date)

    assert answers.release_date == date.fromisoformat(release_date)


@pytest.mark.parametrize(
    ("release_status", "release_date", "expected_message"),
    [
        ("pre_release", "2033-03-01", "5 years ahead"),
        ("pre_release", "2028-02-28", "before today"),
        ("released", "2028-03-01", "after today"),
        ("released", "0001-01-01", "80 years ago"),
    ],
)
def test_release_date_past_a_boundary_is_rejected(release_status, release_date, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        parse_draft(release_status=release_status, release_date=release_date)


def test_military_transition_implies_veteran():
    assert parse_draft(transition_type="military", is_veteran=False).is_veteran is True


def test_military_transition_discards_conviction_and_supervision():
    answers = parse_draft(
        transition_type="military", conviction_type="test", supervision_type="parole"
    )

    assert (answers.conviction_type, answers.supervision_type) == ("", "none")


def test_own_plan_takes_unanswered_veteran_status_from_the_profile():
    assert parse_draft(is_profile_veteran=True).is_veteran is True


def test_plan_for_someone_else_takes_nothing_from_the_profile():
    answers = parse_draft(subject_type="loved_one", subject_label="J.R.", is_profile_veteran=True)

    assert answers.is_veteran is False
