import pytest

from tests.factories import ResourceFactory
from tests.generation.plans import create_answers, create_plan, get_steps

pytestmark = pytest.mark.django_db


def get_linked_ids(key="find_shelter", **overrides):
    return get_steps(create_plan(create_answers(**overrides)))[key].resource_ids


def test_local_resource_excludes_one_that_only_serves_the_county():
    local = ResourceFactory()
    ResourceFactory(county="Durham", service_counties=["Wake"], phone="919-555-0101")

    assert get_linked_ids() == [str(local.id)]


def test_serving_resource_is_used_when_the_county_has_none_of_the_type():
    serving = ResourceFactory(county="Durham", service_counties=["Wake"])

    assert get_linked_ids() == [str(serving.id)]


@pytest.mark.parametrize(
    "fields",
    [
        {"active": False},
        {"county": "Durham"},
        {"resource_type": "housing_authority"},
        {"veteran_focused": True},
        {"eligibility": "Families with children"},
    ],
)
def test_unsuitable_resource_is_not_linked(fields):
    ResourceFactory(**fields)

    assert get_linked_ids(has_children="no") == []


def test_resource_with_a_phone_ranks_first():
    without_phone, with_phone = ResourceFactory(phone=""), ResourceFactory()

    assert get_linked_ids() == [str(with_phone.id), str(without_phone.id)]


def test_each_type_gets_a_link_before_any_gets_a_second():
    for index in range(4):
        ResourceFactory(resource_type="coordinated_entry", phone=f"919-555-010{index}")
    shelter = ResourceFactory(phone="919-555-0199")

    assert get_linked_ids()[1] == str(shelter.id)


def test_branches_with_one_phone_number_are_linked_once():
    ResourceFactory.create_batch(2)

    assert len(get_linked_ids()) == 1


@pytest.mark.parametrize("name", ["Test License Clinic", "Test Law Clinic (Expunction)"])
def test_single_purpose_clinic_is_not_linked_to_a_custody_step(name):
    ResourceFactory(resource_type="legal_aid", name=name, eligibility="Low income")

    assert get_linked_ids("ask_custody_lawyer", has_children="yes") == []


@pytest.mark.parametrize("key", ["arrange_opioid_treatment", "start_treatment"])
def test_dwi_center_is_not_linked_to_a_treatment_step(key):
    ResourceFactory(resource_type="substance_use_treatment", name="Test DWI Center")

    assert get_linked_ids(key, needs=["recovery"]) == []


def test_federal_supervision_does_not_link_the_state_probation_office():
    ResourceFactory(resource_type="probation_office")

    assert get_linked_ids("confirm_reporting_instructions", supervision_type="federal") == []


def test_military_plan_links_no_resource_that_mentions_prison():
    ResourceFactory(resource_type="food_pantry", eligibility="ID needed (prison ID accepted)")

    assert get_linked_ids("ask_fns_eligibility", transition_type="military") == []


def test_plan_is_built_with_one_query(django_assert_num_queries):
    with django_assert_num_queries(1):
        create_plan(create_answers())
