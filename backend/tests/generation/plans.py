"""Builds plans for tests at a fixed date."""

from datetime import date

from generation.catalog_model import CatalogPlanModel
from generation.evaluation.personas import build_answers, load_personas
from generation.plan_model import PlanProposal, PlanReply, StepChoice
from generation.planning import build_plan, build_request
from plans.models import Planner

TODAY = date(2027, 1, 10)
PERSONAS = load_personas(TODAY)


class ScriptedPlanModel:
    """Replies with create_reply(request)."""

    planner = Planner.CHAT

    def __init__(self, create_reply):
        self.create_reply = create_reply

    def propose_plan(self, request, *, timeout_seconds):
        return PlanProposal(reply=self.create_reply(request))


def create_answers(**overrides):
    defaults = {
        "subject_type": "self",
        "transition_type": "incarceration",
        "days_until_release": 30,
        "county": "Wake",
        "needs": ["employment"],
    }
    return build_answers(TODAY, **{**defaults, **overrides})


def create_request(answers):
    return build_request(answers=answers, today=TODAY)


def create_plan(answers, model=None, *, today=TODAY, timeout_seconds=5):
    return build_plan(
        answers=answers,
        today=today,
        model=model or CatalogPlanModel(),
        timeout_seconds=timeout_seconds,
        on_stage=lambda stage: None,
    )


def create_choice(request, key, **overrides):
    step_id, step = next(item for item in request.steps_by_id.items() if item[1].key == key)
    defaults = {"id": step_id, "day": step.timing.day_offset, "resources": [], "note": ""}
    return StepChoice(**{**defaults, **overrides})


def create_reply(*steps, title="", summary=""):
    return PlanReply(title=title, summary=summary, steps=list(steps))


def get_steps(plan):
    return {step.key: step for step in plan.steps}
