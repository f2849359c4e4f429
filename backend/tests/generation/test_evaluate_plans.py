from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from generation.evaluation.reading_grade import get_reading_grade
from generation.management.commands import evaluate_plans
from tests.factories import ResourceFactory
from tests.fake_plan_model import FakePlanModel

pytestmark = pytest.mark.django_db


def run_command(*arguments, output=None):
    ResourceFactory(resource_type="social_services", county="Bertie")
    output = output or StringIO()
    call_command("evaluate_plans", *arguments, stdout=output)
    return output.getvalue()


def test_command_prints_a_row_without_violations_for_each_persona():
    rows = [line.split() for line in run_command().splitlines()[2:]]

    assert {row[0]: row[2] for row in rows} == {f"P0{index}": "0" for index in range(1, 9)}


def test_show_prints_the_plan():
    assert "# Next steps in Bertie County" in run_command("P01", "--show")


def test_coverage_counts_links_by_county():
    rows = dict(line.split(maxsplit=1) for line in run_command("P01", "--coverage").splitlines())

    assert (rows["Bertie"][:2], rows["Wake"][:2]) == ("3/", "0/")


def test_model_failure_is_printed_and_fails_the_command(monkeypatch):
    monkeypatch.setattr(evaluate_plans, "get_plan_model", lambda: FakePlanModel("timeout"))
    output = StringIO()

    with pytest.raises(CommandError, match="P03"):
        run_command("P03", output=output)

    assert "failed: timeout" in output.getvalue()


def test_unknown_persona_is_refused():
    with pytest.raises(CommandError, match="P99"):
        run_command("P99")


def test_reading_grade_separates_plain_text_from_jargon():
    plain_text = "Call the office. Ask what to bring."
    jargon = "Eligibility determinations necessitate comprehensive documentation of residency."

    assert get_reading_grade(plain_text) < 4 < 12 < get_reading_grade(jargon)
