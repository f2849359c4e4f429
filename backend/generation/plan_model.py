"""The interface between plan generation and a planner."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Protocol

from pydantic import BaseModel, ConfigDict, ValidationError

from assessments.answers import AssessmentAnswers
from generation.blueprint import TokenUsage
from generation.candidates import CandidateStep
from generation.errors import GenerationError
from generation.resource_matching import CandidateResource
from plans.models import FailureCode, Planner


@dataclass(frozen=True, kw_only=True)
class PlanRequest:
    """Steps and resources are cited by short integer ids, which keeps a model's reply small."""

    answers: AssessmentAnswers
    today: date
    candidates: tuple[CandidateStep, ...]

    @cached_property
    def steps_by_id(self) -> dict[int, CandidateStep]:
        return dict(enumerate(self.candidates, start=1))

    @cached_property
    def resource_ids(self) -> dict[CandidateResource, int]:
        resources = dict.fromkeys(item for step in self.candidates for item in step.resources)
        return {resource: index for index, resource in enumerate(resources, start=1)}


# The request's JSON schema derives from the two classes below. It has no length limits, which some
# servers reject, and no docstrings, which pydantic would copy into it.
class StepChoice(BaseModel):
    model_config = ConfigDict(extra="forbid", strict=True)

    id: int
    day: int
    resources: list[int]
    note: str


class PlanReply(BaseModel):
    model_config = ConfigDict(extra="forbid", strict=True)

    title: str
    summary: str
    steps: list[StepChoice]


@dataclass(frozen=True, kw_only=True)
class PlanProposal:
    reply: PlanReply
    token_usage: TokenUsage | None = None


class PlanModel(Protocol):
    planner: Planner

    def propose_plan(self, request: PlanRequest, *, timeout_seconds: float) -> PlanProposal:
        """Returns an unchecked proposal, or raises GenerationError."""


def parse_reply(text: str) -> PlanReply:
    try:
        return PlanReply.model_validate_json(text)
    except ValidationError:
        # The validation error quotes the reply, so it must not reach a log.
        raise GenerationError(FailureCode.INVALID_REPLY) from None
