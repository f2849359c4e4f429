"""What each persona's plan must and must not contain. The expectations are model-written."""

import re
from dataclasses import replace
from datetime import date, timedelta

import pytest

from directory.models import Resource
from generation.evaluation.rules import find_violations, get_plan_text, get_step_text
from tests.generation.plans import PERSONAS, TODAY, create_plan, create_request, get_steps

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seed_directory")]

SAFETY_KEYS = (
    "check_registration_duty get_naloxone confirm_medication_supply review_firearm_rule "
    "review_voting_rule"
)
SUPERVISION_KEYS = "confirm_reporting_instructions review_supervision_conditions"
EXPECTED_KEYS = {
    "P01": f"{SAFETY_KEYS} {SUPERVISION_KEYS} find_shelter request_release_documents "
    "order_birth_certificate get_social_security_card get_state_id apply_medicaid "
    "book_transit_ride apply_lifeline",
    "P02": f"{SAFETY_KEYS} {SUPERVISION_KEYS} ask_custody_lawyer submit_home_plan "
    "arrange_opioid_treatment start_medicaid_application ask_fns_eligibility",
    "P03": "file_bdd_claim finish_capstone contact_transition_office get_dd214 apply_va_health "
    "replace_tricare apply_va_dental decide_on_vgli use_gi_bill meet_service_officer",
    "P04": f"{SAFETY_KEYS} {SUPERVISION_KEYS} order_birth_certificate_early prepare_home "
    "confirm_pickup",
    "P05": "review_lasting_rules ask_record_relief check_credit_report check_job_license",
    "P06": f"{SAFETY_KEYS} {SUPERVISION_KEYS} call_homeless_veteran_line notify_va_of_release "
    "contact_va_reentry_specialist meet_service_officer apply_medicaid find_shelter_now",
    "P07": f"{SAFETY_KEYS} check_license_status book_transit_ride start_free_classes "
    "protect_shared_phone",
    "P08": f"{SAFETY_KEYS} {SUPERVISION_KEYS} confirm_release_date make_budget",
}
# (persona, step key, text that the step must contain)
EXPECTED_TEXTS = [
    ("P01", "review_supervision_conditions", "who provides the ride"),
    ("P01", "find_shelter", "Ask their officer to OK the address"),
    ("P01", "find_shelter", "cannot promise a bed"),
    ("P01", "book_transit_ride", "booked a day or more ahead"),
    ("P02", "ask_custody_lawyer", "only if no court order forbids it"),
    ("P02", "ask_fns_eligibility", "Everyone gets this notice: a drug felony"),
    ("P02", "ask_fns_eligibility", "food pantry"),
    ("P03", "contact_transition_office", "Contact your transition office now"),
    ("P03", "replace_tricare", "Only some people get 180 more days"),
    ("P03", "save_help_lines", "988 and press 1"),
    ("P03", "build_civilian_resume", "NCWorks"),
    ("P04", "order_birth_certificate_early", "You: Order a certified copy"),
    ("P04", "prepare_home", "You: Remove all guns"),
    ("P04", "prepare_home", "You: Get naloxone"),
    ("P04", "prepare_home", "You: Ask the landlord"),
    ("P04", "prepare_home", "Do not count on a yes"),
    ("P04", "confirm_pickup", "You: Call the facility"),
    ("P04", "agree_on_plan", "Never bring or send a phone"),
    ("P04", "review_supervision_conditions", "whether they will be supervised"),
    ("P04", "confirm_reporting_instructions", "Your loved one: Report"),
    ("P05", "ask_record_relief", "Expunction"),
    ("P05", "ask_record_relief", "Certificate of Relief"),
    ("P05", "review_lasting_rules", "If your whole sentence is finished, you can register again"),
    ("P05", "review_lasting_rules", "Check whether you must register. Not sure?"),
    ("P06", "call_homeless_veteran_line", "877-424-3838"),
    ("P06", "call_homeless_veteran_line", "HUD-VASH"),
    ("P06", "call_homeless_veteran_line", "SSVF"),
    ("P06", "call_homeless_veteran_line", "Ask your officer to OK any address"),
    ("P06", "contact_va_reentry_specialist", "HCRV or VJO"),
    ("P06", "meet_service_officer", "If your discharge was not honorable, you can ask"),
    ("P06", "ask_fns_eligibility", "80 work hours"),
    ("P07", "start_free_classes", "GED classes at the community college are free"),
    ("P07", "protect_shared_phone", "Sign out"),
    ("P07", "review_voting_rule", "A misdemeanor does not take away the right to vote"),
    ("P07", "review_voting_rule", "not a U.S. citizen should ask the elections board"),
    ("P07", "clear_license_holds", "It does not end any other kind of hold"),
    ("P08", "find_shelter", "If you have a safe place to stay"),
    ("P08", "check_child_orders", "If you have children"),
]
FORBIDDEN_PATTERNS = {
    "P01": r"online|veteran|\bVA\b|Medicaid ride",
    "P02": r"heroin|stop (taking|your|their)|file for expun|order.*birth certificate",
    "P03": r"prison|probation|convict|registr(y|ation)|expun|felon|HCRV|VJO|release",
    "P04": r"veteran|\bVA\b|You: Report|report when your|approved",
    "P05": r"larceny|report (when|where)|release (day|papers)|eligible|month of release"
    r"|birth certificate|get your (state ID|Social Security card)",
    "P06": r"\bTAP\b|BDD|UCX|VGLI|one-time|automatic|disqualif|never expire",
    "P07": r"DWI|can(not)? vote|report (when|where)|expun|immigra",
    "P08": r"cousin|rifle|can vote|keep (a|your) gun",
}
VOTER_WAIVER_PATTERN = r"waive|declar"


def get_persona_steps(name):
    return get_steps(create_plan(PERSONAS[name]))


@pytest.mark.parametrize("name", PERSONAS)
def test_plan_breaks_no_general_rule(name):
    assert find_violations(create_plan(PERSONAS[name]), create_request(PERSONAS[name])) == []


@pytest.mark.parametrize("name", PERSONAS)
def test_plan_has_the_expected_steps(name):
    assert set(EXPECTED_KEYS[name].split()) <= set(get_persona_steps(name))


@pytest.mark.parametrize(("name", "key", "expected_text"), EXPECTED_TEXTS)
def test_step_has_the_expected_text(name, key, expected_text):
    assert expected_text in get_step_text(get_persona_steps(name)[key])


@pytest.mark.parametrize("name", PERSONAS)
def test_plan_has_no_forbidden_text(name):
    pattern = f"{FORBIDDEN_PATTERNS[name]}|{VOTER_WAIVER_PATTERN}|\\b20[23]\\d\\b"

    assert not re.search(pattern, get_plan_text(create_plan(PERSONAS[name])), re.IGNORECASE)


@pytest.mark.parametrize("name", ["P02", "P05", "P07", "P08"])
def test_conviction_text_does_not_change_a_catalog_plan(name):
    assert create_plan(PERSONAS[name]) == create_plan(replace(PERSONAS[name], conviction_type=""))


@pytest.mark.parametrize("names", [("P01", "P02", "P04"), ("P06", "P07", "P08")])
@pytest.mark.parametrize(
    "key", ["check_registration_duty", "review_firearm_rule", "review_voting_rule"]
)
def test_warning_is_identical_for_every_reader_of_the_same_kind(names, key):
    assert len({get_persona_steps(name)[key].description for name in names}) == 1


@pytest.mark.parametrize("name", ["P01", "P02", "P04", "P06", "P08"])
def test_reporting_comes_first_on_release_day_or_today(name):
    first_step = next(s for s in create_plan(PERSONAS[name]).steps if not s.is_before_release)

    assert first_step.key == "confirm_reporting_instructions"
    assert first_step.due_date == max(PERSONAS[name].release_date, TODAY)


@pytest.mark.parametrize(
    ("name", "key", "expected_date"),
    [
        ("P01", "confirm_reporting_instructions", date(2027, 1, 11)),
        ("P01", "find_shelter", date(2027, 1, 11)),
        ("P01", "get_naloxone", date(2027, 1, 11)),
        ("P03", "contact_transition_office", TODAY),
        ("P03", "finish_capstone", date(2027, 2, 9)),
        ("P03", "file_bdd_claim", date(2027, 3, 11)),
        ("P03", "apply_va_dental", date(2027, 12, 6)),
        ("P03", "decide_on_vgli", date(2028, 2, 4)),
        ("P06", "notify_va_of_release", date(2027, 12, 21)),
    ],
)
def test_step_is_due_on_the_expected_date(name, key, expected_date):
    assert get_persona_steps(name)[key].due_date == expected_date


@pytest.mark.parametrize(
    ("name", "earlier_key", "later_key"),
    [
        ("P01", "order_birth_certificate", "get_state_id"),
        ("P01", "get_social_security_card", "get_state_id"),
        ("P01", "find_shelter", "apply_for_jobs"),
        ("P07", "check_license_status", "clear_license_holds"),
    ],
)
def test_step_ends_before_the_next_starts(name, earlier_key, later_key):
    steps = get_persona_steps(name)

    assert steps[earlier_key].due_date < steps[later_key].tasks[0].due_date


@pytest.mark.parametrize("name", PERSONAS)
def test_release_day_has_no_routine_office_task_except_treatment(name):
    answers = replace(PERSONAS[name], release_date=date(2027, 2, 1))

    keys = {
        step.key
        for step in create_plan(answers).steps
        for task in step.tasks
        if step.kind == "routine"
        and task.needs_business_day
        and task.due_date == answers.release_date
    }

    assert keys <= {"start_treatment", "get_dd214"}


@pytest.mark.parametrize("name", sorted(set(PERSONAS) - {"P02"}))
def test_plan_other_than_the_hardest_has_at_most_25_steps(name):
    assert len(get_persona_steps(name)) <= 25


def test_p06_first_day_holds_only_safety_and_legal_tasks():
    steps = get_persona_steps("P06").values()

    kinds = [step.kind for step in steps for task in step.tasks if task.due_date == TODAY]

    assert set(kinds) == {"safety", "legal"}
    assert len(kinds) <= 14


@pytest.mark.parametrize(
    "key",
    [
        "confirm_reporting_instructions",
        "check_registration_duty",
        "review_firearm_rule",
        "get_naloxone",
        "find_shelter_now",
    ],
)
def test_p06_urgent_step_ends_on_the_first_day(key):
    assert get_persona_steps("P06")[key].due_date == TODAY


def test_p01_applies_for_medicaid_in_the_first_72_hours():
    assert get_persona_steps("P01")["apply_medicaid"].phase == "h72"


def test_p01_needs_no_booked_ride_on_release_day():
    visit_dates = [
        step.tasks[index + 1].due_date
        for step in get_persona_steps("P01").values()
        for index, task in enumerate(step.tasks)
        if "Book a ride" in task.title
    ]

    assert min(visit_dates) > date(2027, 1, 11)


@pytest.mark.parametrize("key", ["arrange_opioid_treatment", "start_medicaid_application"])
def test_p02_prepares_before_release(key):
    assert get_persona_steps("P02")[key].due_date < PERSONAS["P02"].release_date


def test_p03_files_for_unemployment_only_after_separation():
    assert get_persona_steps("P03")["file_unemployment"].tasks[0].due_date > date(2027, 6, 9)


@pytest.mark.parametrize(
    ("name", "key"),
    [("P02", "ask_custody_lawyer"), ("P05", "get_court_record"), ("P08", "confirm_release_date")],
)
def test_step_starts_this_week(name, key):
    assert get_persona_steps(name)[key].tasks[0].due_date <= TODAY + timedelta(days=7)


@pytest.mark.parametrize("name", PERSONAS)
def test_every_resource_serves_the_county(name):
    county = PERSONAS[name].county
    ids = [id_ for step in get_persona_steps(name).values() for id_ in step.resource_ids]

    resources = Resource.objects.filter(id__in=ids)

    assert resources
    assert all(r.is_statewide or county in (r.county, *r.service_counties) for r in resources)


def test_p06_links_a_general_shelter():
    ids = get_persona_steps("P06")["find_shelter_now"].resource_ids

    assert Resource.objects.filter(id__in=ids, resource_type="emergency_shelter").exists()


def test_p08_falls_back_to_a_statewide_line():
    step = get_persona_steps("P08")["get_social_security_card"]

    assert step.resource_ids == []
    assert step.catalog_entry["fallbackLine"]["phone"] == "800-772-1213"
