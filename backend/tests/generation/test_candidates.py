"""Each answer changes the plan."""

import pytest

from generation.evaluation.rules import get_plan_text
from tests.generation.plans import TODAY, create_answers, create_plan, get_steps

pytestmark = pytest.mark.django_db


def get_task_titles(key, **overrides):
    return [task.title for task in get_steps(create_plan(create_answers(**overrides)))[key].tasks]


@pytest.mark.parametrize(
    ("transport_mode", "expected_titles"),
    [
        ("none", ["Book a ride to DSS"]),
        ("rides", ["Line up a ride to DSS"]),
        ("bus", ["Check the bus times to get to DSS"]),
        ("car", []),
    ],
)
def test_transport_mode_selects_the_ride_task(transport_mode, expected_titles):
    assert get_task_titles("apply_medicaid", transport_mode=transport_mode)[1:-1] == expected_titles


def test_credit_report_is_ordered_by_phone_without_a_smartphone():
    titles = get_task_titles("check_credit_report", needs=["financial"], phone_access="none")

    assert titles[0] == "Order your free report by phone"


@pytest.mark.parametrize(
    ("document", "key"),
    [
        ("birth_certificate", "order_birth_certificate"),
        ("social_security_card", "get_social_security_card"),
        ("state_id", "get_state_id"),
        ("drivers_license", "get_state_id"),
        ("dd214", "order_dd214"),
    ],
)
def test_held_document_is_not_ordered(document, key):
    without_document = create_plan(create_answers(is_veteran=True, id_documents=[]))
    with_document = create_plan(create_answers(is_veteran=True, id_documents=[document]))

    assert key in set(get_steps(without_document)) - set(get_steps(with_document))


def test_call_from_custody_is_given_to_the_helper():
    titles = get_task_titles("ask_custody_lawyer", has_children="yes", subject_type="loved_one")

    assert "You: Call Legal Aid about their rights as a parent" in titles


def test_call_from_custody_is_left_out_without_a_helper():
    titles = get_task_titles("ask_custody_lawyer", has_children="yes")

    assert not any(title.startswith("Call") for title in titles)


def test_federal_supervision_points_away_from_the_state_office():
    text = get_plan_text(create_plan(create_answers(supervision_type="federal")))

    assert "Use the federal office named on your papers" in text


def test_passed_deadline_is_due_today_with_call_today():
    answers = create_answers(transition_type="military", days_until_release=-200)

    step = get_steps(create_plan(answers))["apply_va_dental"]

    assert step.due_date == TODAY
    assert "Call today" in step.description


@pytest.mark.parametrize(
    ("transition_type", "days_until_release", "key"),
    [
        ("military", 89, "file_bdd_claim"),
        ("military", -61, "replace_tricare"),
        ("military", -181, "apply_va_dental"),
        ("military", -241, "decide_on_vgli"),
        ("incarceration", -366, "notify_va_of_release"),
    ],
)
def test_passed_deadline_says_so_and_needs_no_open_office(transition_type, days_until_release, key):
    passed_step, last_day_step = (
        get_steps(
            create_plan(
                create_answers(
                    transition_type=transition_type, is_veteran=True, days_until_release=days
                )
            )
        )[key]
        for days in (days_until_release, days_until_release + 1)
    )

    assert "deadline passed" in passed_step.description
    assert not any(task.needs_business_day for task in passed_step.tasks)
    assert "deadline passed" not in last_day_step.description


def test_gun_is_moved_out_before_release():
    assert get_steps(create_plan(create_answers()))["review_firearm_rule"].is_before_release


def test_registration_step_includes_the_visit_to_the_sheriff():
    assert "go to the sheriff in person" in get_task_titles("check_registration_duty")[-1]


def test_next_dose_is_arranged_on_a_weekend_release_day():
    answers = create_answers(days_until_release=6, needs=["recovery"], takes_medication="yes")

    task = get_steps(create_plan(answers))["start_treatment"].tasks[0]

    assert "next dose" in task.title
    assert task.due_date == answers.release_date


def test_blank_answers_give_a_service_member_no_revocation_or_library_step():
    answers = create_answers(transition_type="military", transport_mode="car")

    assert not {"check_license_status", "use_library"} & set(get_steps(create_plan(answers)))


def test_default_title_and_summary_do_not_depend_on_needs_or_history():
    plans = [
        create_plan(create_answers(needs=["recovery"], has_housing="no")),
        create_plan(create_answers(needs=["education"], transition_type="military")),
    ]

    assert len({(plan.title, plan.summary) for plan in plans}) == 1


def test_summary_says_that_the_plan_is_not_advice():
    assert "not legal or medical advice" in create_plan(create_answers()).summary
