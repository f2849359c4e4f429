"""The server's checks against an incorrect or malicious reply."""

import pytest

from generation.errors import GenerationError
from generation.evaluation.rules import find_violations, get_plan_text
from generation.plan_model import StepChoice
from generation.wording import NOTE_LABEL
from plans.models import Phase
from tests.factories import ResourceFactory
from tests.generation.plans import (
    ScriptedPlanModel,
    create_answers,
    create_choice,
    create_plan,
    create_reply,
    create_request,
    get_steps,
)

pytestmark = pytest.mark.django_db

ANSWERS = create_answers(conviction_type="Embezzlement, DWI", has_housing="no")
UNKNOWN_STEP = StepChoice(id=999, day=0, resources=[], note="")
KEY = "visit_ncworks"


def create_plan_with_choice(key=KEY, *, title="", summary="", **choice):
    model = ScriptedPlanModel(
        lambda request: create_reply(
            create_choice(request, key, **choice), UNKNOWN_STEP, title=title, summary=summary
        )
    )
    return create_plan(ANSWERS, model)


def get_step(key=KEY, **choice):
    return get_steps(create_plan_with_choice(key, **choice))[key]


def test_reply_with_one_step_is_completed_to_a_valid_plan():
    plan = create_plan_with_choice()

    assert find_violations(plan, create_request(ANSWERS)) == []
    assert {step.phase for step in plan.steps} == set(Phase)


def test_missing_safety_steps_are_added():
    keys = set(get_steps(create_plan_with_choice()))

    assert {"confirm_reporting_instructions", "get_naloxone", "find_shelter"} <= keys


@pytest.mark.parametrize("steps", [[], [UNKNOWN_STEP]])
def test_reply_without_a_known_step_is_invalid(steps):
    with pytest.raises(GenerationError, match="invalid_reply"):
        create_plan(ANSWERS, ScriptedPlanModel(lambda request: create_reply(*steps)))


def test_repeated_step_appears_once():
    model = ScriptedPlanModel(lambda request: create_reply(*[create_choice(request, KEY)] * 3))

    assert [step.key for step in create_plan(ANSWERS, model).steps].count(KEY) == 1


def test_unknown_and_unrelated_resource_ids_are_dropped():
    ResourceFactory()
    ResourceFactory(resource_type="career_center", phone="919-555-0101")
    chosen = ResourceFactory(resource_type="career_center", phone="")
    ids_by_key = {item.key: id_ for item, id_ in create_request(ANSWERS).resource_ids.items()}
    shelter_id = min(ids_by_key.values())

    step = get_step(resources=[999, -1, shelter_id, ids_by_key[chosen.key]])

    assert step.resource_ids == [str(chosen.id)]


def test_step_keeps_three_resources():
    for index, resource_type in enumerate(["emergency_shelter", "coordinated_entry"] * 3):
        ResourceFactory(resource_type=resource_type, phone=f"919-555-010{index}")

    assert len(get_step("find_shelter", resources=list(range(1, 7))).resource_ids) == 3


def test_day_within_the_phase_is_used():
    assert get_step(day=5).day_offset == 5


@pytest.mark.parametrize("day", [-1, 31, 10**30, -(10**30)])
def test_absurd_day_is_replaced_by_the_catalog_day(day):
    assert get_step(day=day).day_offset == get_step().day_offset


def test_legal_step_ignores_the_day_and_the_note():
    key = "confirm_reporting_instructions"

    assert get_step(key, day=2, note="No rush on this one.") == get_step(key)


def test_plain_note_opens_the_description_with_a_label():
    note = "You want steady work, so this is a good start."

    assert get_step(note=note).description.startswith(f"{NOTE_LABEL} {note}\n\n")


@pytest.mark.parametrize(
    "sentence",
    [
        "Call 919-555-0100.",
        "Call \N{FULLWIDTH DIGIT NINE}\N{FULLWIDTH DIGIT ONE}\N{FULLWIDTH DIGIT NINE}.",
        "Call nine one nine, five five five.",
        "See https://example.com/help.",
        "See example.com for help.",
        "See example dot com.",
        "Write to help@example.",
        "<b>Go</b> now.",
        "Embezzlement need not hold you back.",
        "People who embezzled do fine.",
        "Your dwi is in the past.",
        "Embe\N{ZERO WIDTH SPACE}zzlement is in the past.",
        "Your felony is in the past.",
        "You qualify for this.",
        "You can vote and keep your rifle.",
        "Take a double dose.",
        "You have three days to go in.",
        "Work will help your recovery.",
        "They will find you a job.",
        "The classes are free.",
        "You have a week to sign up.",
        "You can skip this step.",
        "You don't need an appointment.",
        "You can drive there.",
        "Stop taking your meds if they make you sleepy.",
        "Ask for Ms. Johnson.",
        "Go to the Hope Center on Main Street.",
        "They are open on Saturday.",
        "Your son needs a job.",
        "Now that you're out, work matters.",
        "You served your time.",
        "As a language model, I have no opinion.",
        "Do not go before 9. After that it is fine.",
        "Keep going" + " and going" * 30 + ".",
    ],
)
def test_unsafe_sentence_is_dropped_from_a_note(sentence):
    description = get_step(note=f"Good luck. {sentence}").description

    assert description == f"{NOTE_LABEL} Good luck.\n\n{get_step().description}"


def test_note_may_name_the_county_and_a_term_of_its_category():
    note = "You want work in Wake County, and NCWorks is a good start."

    assert note in get_step(note=note).description


def test_note_copied_to_several_steps_is_dropped():
    model = ScriptedPlanModel(
        lambda request: create_reply(
            *(create_choice(request, key, note="Good luck.") for key in (KEY, "apply_for_jobs"))
        )
    )

    assert "Good luck" not in get_plan_text(create_plan(ANSWERS, model))


def test_title_and_summary_are_used():
    plan = create_plan_with_choice(title="One Step at a Time", summary="You can do this.")

    assert plan.title == "One Step at a Time"
    assert plan.summary.startswith("You can do this.\n\nIn an emergency, call 911.")


@pytest.mark.parametrize(
    "text",
    [
        "Life after prison",
        "Your recovery plan",
        "From homeless to hopeful",
        "Welcome home!",
        "Plan " * 100,
        " ",
        "...",
        "string",
    ],
)
def test_revealing_overlong_or_placeholder_title_and_summary_are_replaced(text):
    plan, default_plan = create_plan_with_choice(title=text, summary=text), create_plan(ANSWERS)

    assert (plan.title, plan.summary) == (default_plan.title, default_plan.summary)
