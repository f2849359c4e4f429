from generation.catalog.schema import Priority
from generation.plan_model import PlanProposal, PlanReply, PlanRequest, StepChoice
from generation.step_selection import MAX_STEP_COUNT, TYPICAL_MAX_STEP_COUNT, StepSelection
from plans.models import Planner

# Low-priority steps only round out a short plan.
LOW_PRIORITY_MAX_STEP_COUNT = TYPICAL_MAX_STEP_COUNT - 5
TYPICAL_MAX_NEED_COUNT = 3
STEP_COUNT_PER_EXTRA_NEED = 2


class CatalogPlanModel:
    """Applies the catalog's own priorities and offsets. It never reads the conviction text."""

    planner = Planner.CATALOG

    def propose_plan(self, request: PlanRequest, *, timeout_seconds: float) -> PlanProposal:
        selection = StepSelection(request.candidates)
        selection.cover_needs_and_phases(request.answers.needs, preferred_steps=())
        for priority, max_count in (
            (Priority.HIGH, MAX_STEP_COUNT),
            (Priority.MEDIUM, get_medium_priority_max_count(len(request.answers.needs))),
            (Priority.LOW, LOW_PRIORITY_MAX_STEP_COUNT),
        ):
            steps = [step for step in request.candidates if step.entry.priority == priority]
            selection.add_steps(steps, max_count=max_count)
        choices = [
            StepChoice(id=step_id, day=step.timing.day_offset, resources=[], note="")
            for step_id, step in request.steps_by_id.items()
            if step.key in selection.steps_by_key
        ]
        # An empty title, summary or resource list selects the server's default.
        return PlanProposal(reply=PlanReply(title="", summary="", steps=choices))


def get_medium_priority_max_count(need_count: int) -> int:
    extra_need_count = max(need_count - TYPICAL_MAX_NEED_COUNT, 0)
    max_count = TYPICAL_MAX_STEP_COUNT + STEP_COUNT_PER_EXTRA_NEED * extra_need_count
    return min(max_count, MAX_STEP_COUNT)
