"""The rules on which steps a plan holds. They apply to every planner."""

from collections.abc import Iterable, Sequence

from core.categories import Category
from generation.candidates import CandidateStep
from generation.catalog.schema import Priority
from plans.models import Phase

MIN_STEP_COUNT = 12
TYPICAL_MAX_STEP_COUNT = 25
MAX_STEP_COUNT = 35


class StepSelection:
    """A growing set of steps that always holds the required ones and every prerequisite."""

    def __init__(self, candidates: Sequence[CandidateStep]) -> None:
        self._candidates_by_key = {step.key: step for step in candidates}
        self.steps_by_key: dict[str, CandidateStep] = {}
        for step in candidates:
            if step.entry.priority == Priority.REQUIRED:
                self._add_step(step)

    def add_steps(self, steps: Iterable[CandidateStep], *, max_count: int) -> None:
        for step in steps:
            if len(self.steps_by_key | self._get_dependencies(step)) <= max_count:
                self._add_step(step)

    def cover_needs_and_phases(
        self, needs: Iterable[Category], preferred_steps: Sequence[CandidateStep]
    ) -> None:
        """Adds one step for each uncovered need and phase, from preferred_steps if possible."""
        ranked_steps = [*preferred_steps, *rank_by_priority(self._candidates_by_key.values())]
        for need in sorted(needs):
            self._add_first_if_uncovered(
                [step for step in ranked_steps if need in step.entry.needs]
            )
        for phase in Phase:
            self._add_first_if_uncovered([step for step in ranked_steps if step.phase == phase])

    def _add_first_if_uncovered(self, steps: Sequence[CandidateStep]) -> None:
        if steps and not any(step.key in self.steps_by_key for step in steps):
            self._add_step(steps[0])

    def _add_step(self, step: CandidateStep) -> None:
        self.steps_by_key |= self._get_dependencies(step)

    def _get_dependencies(self, step: CandidateStep) -> dict[str, CandidateStep]:
        """Returns step and its transitive prerequisites that apply to this plan."""
        steps_by_key: dict[str, CandidateStep] = {}
        for key in step.entry.prerequisites:
            if key in self._candidates_by_key:
                steps_by_key |= self._get_dependencies(self._candidates_by_key[key])
        return steps_by_key | {step.key: step}


def rank_by_priority(steps: Iterable[CandidateStep]) -> list[CandidateStep]:
    return sorted(steps, key=lambda step: list(Priority).index(step.entry.priority))
