from generation.catalog_model import CatalogPlanModel
from generation.errors import GenerationError
from generation.plan_model import PlanProposal, parse_reply
from plans.models import FailureCode, Planner


class FakePlanModel:
    """A test double for the chat model. `outcome` is "valid", "invalid" or "timeout"."""

    planner = Planner.CHAT

    def __init__(self, outcome="valid"):
        self.outcome = outcome
        self.requests = []

    def propose_plan(self, request, *, timeout_seconds):
        self.requests.append(request)
        if self.outcome == "timeout":
            raise GenerationError(FailureCode.TIMEOUT)
        if self.outcome == "invalid":
            return PlanProposal(reply=parse_reply("Here is your plan!"))
        return CatalogPlanModel().propose_plan(request, timeout_seconds=timeout_seconds)
