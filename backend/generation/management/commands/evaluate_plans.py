from argparse import ArgumentParser
from dataclasses import replace
from datetime import date
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from assessments.answers import AssessmentAnswers
from core.counties import COUNTIES
from directory.models import Resource
from generation.blueprint import PlanBlueprint
from generation.catalog_model import CatalogPlanModel
from generation.configuration import get_plan_model
from generation.errors import GenerationError
from generation.evaluation.personas import load_personas
from generation.evaluation.report import PlanEvaluation, evaluate_plan
from generation.plan_model import PlanModel
from generation.services import GENERATION_TIMEOUT

ROW_FORMAT = "{:<9}{:>6}{:>12}{:>7}{:>14}{:>9}{:>15}{:>14}"
COLUMNS = "persona steps violations grade linked seconds prompt_tokens reply_tokens"


class Command(BaseCommand):
    help = "Runs the test personas against the configured PlanModel. Saves nothing."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("personas", nargs="*", help="Persona ids, such as P01. Default: all.")
        parser.add_argument("--show", action="store_true", help="Print each plan in full.")
        parser.add_argument(
            "--coverage",
            action="store_true",
            help="Print the share of linked steps over all counties, using the catalog planner.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if not Resource.objects.exists():
            raise CommandError("The directory is empty. Run manage.py import_resources first.")
        today = timezone.localdate()
        personas = load_personas(today)
        if unknown_names := sorted(set(options["personas"]) - set(personas)):
            raise CommandError(f"Unknown personas {unknown_names}; expected {list(personas)}.")
        personas = {name: personas[name] for name in options["personas"] or personas}
        if options["coverage"]:
            self.write_coverage(list(personas.values()), today)
            return

        model = get_plan_model()
        self.stdout.write(f"planner: {model.planner}")
        self.stdout.write(ROW_FORMAT.format(*COLUMNS.split()))
        failed_names = [
            name
            for name, answers in personas.items()
            if not self.run_persona(name, answers, today, model, is_shown=options["show"])
        ]
        if failed_names:
            raise CommandError(f"Failed or broke a rule: {', '.join(failed_names)}.")

    def run_persona(
        self,
        name: str,
        answers: AssessmentAnswers,
        today: date,
        model: PlanModel,
        *,
        is_shown: bool,
    ) -> bool:
        """Returns whether a plan was made without a violation."""
        try:
            result = evaluate_persona(answers, today, model)
        except GenerationError as error:
            self.stdout.write(f"{name:<9}failed: {error.code}")
            return False
        usage = result.plan.token_usage
        self.stdout.write(
            ROW_FORMAT.format(
                name,
                len(result.plan.steps),
                len(result.violations),
                f"{result.reading_grade:.1f}",
                format_linked_share([result]),
                f"{result.elapsed_seconds:.3f}",
                usage.prompt_token_count if usage else "-",
                usage.reply_token_count if usage else "-",
            )
        )
        for violation in result.violations:
            self.stdout.write(f"  violation: {violation}")
        if is_shown:
            self.write_plan(result.plan)
        return not result.violations

    def write_plan(self, plan: PlanBlueprint) -> None:
        self.stdout.write(f"\n# {plan.title}\n\n{plan.summary}\n")
        for step in plan.steps:
            self.stdout.write(f"\n## {step.title} ({step.phase}, {step.kind}, {step.due_date})")
            self.stdout.write(f"\n{step.description}\n\n")
            for task in step.tasks:
                self.stdout.write(f"- {task.due_date:%a %Y-%m-%d} {task.title}")
            for resource in Resource.objects.filter(id__in=step.resource_ids):
                self.stdout.write(f"- Resource: {resource.name} {resource.phone}")
        self.stdout.write("")

    def write_coverage(self, personas: list[AssessmentAnswers], today: date) -> None:
        results_by_county = {
            county: [
                evaluate_persona(replace(answers, county=county), today, CatalogPlanModel())
                for answers in personas
            ]
            for county in COUNTIES
        }
        for county, results in results_by_county.items():
            self.stdout.write(f"{county:<14}{format_linked_share(results)}")
        all_results = [result for results in results_by_county.values() for result in results]
        self.stdout.write(f"{'All counties':<14}{format_linked_share(all_results)}")


def evaluate_persona(answers: AssessmentAnswers, today: date, model: PlanModel) -> PlanEvaluation:
    timeout_seconds = GENERATION_TIMEOUT.total_seconds()
    return evaluate_plan(answers=answers, today=today, model=model, timeout_seconds=timeout_seconds)


def format_linked_share(results: list[PlanEvaluation]) -> str:
    linked_count = sum(result.linked_step_count for result in results)
    provider_count = sum(result.provider_step_count for result in results)
    return f"{linked_count}/{provider_count} {linked_count / max(provider_count, 1):.0%}"
