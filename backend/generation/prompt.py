"""Fills the prompt templates. They receive neither the email address nor the subject label."""

import json
import math
from dataclasses import dataclass

from django.template.loader import render_to_string

from generation.catalog.conditions import get_flags
from generation.catalog.loader import load_vocabulary
from generation.errors import GenerationError
from generation.plan_model import PlanRequest
from generation.reply_checks import get_day_range
from generation.step_selection import MAX_STEP_COUNT, MIN_STEP_COUNT, TYPICAL_MAX_STEP_COUNT
from plans.models import MAX_STEP_RESOURCE_COUNT, FailureCode

# The model's tokenizer is unknown. This ratio overestimates; see docs/plan-generation.md.
CHARACTERS_PER_TOKEN = 3


@dataclass(frozen=True, kw_only=True)
class Prompt:
    system_message: str
    user_message: str

    @property
    def estimated_token_count(self) -> int:
        return math.ceil(len(self.system_message + self.user_message) / CHARACTERS_PER_TOKEN)


def build_prompt(request: PlanRequest, *, max_token_count: int) -> Prompt:
    """Offers fewer resources for each step until the prompt fits max_token_count."""
    for resource_count in range(2 * MAX_STEP_RESOURCE_COUNT, -1, -1):
        prompt = render_prompt(request, resource_count)
        if prompt.estimated_token_count <= max_token_count:
            return prompt
    raise GenerationError(FailureCode.TRUNCATED_PROMPT)


def render_prompt(request: PlanRequest, resource_count: int) -> Prompt:
    answers = request.answers
    offered = {item for step in request.candidates for item in step.resources[:resource_count]}
    context = {
        "min_step_count": MIN_STEP_COUNT,
        "typical_max_step_count": TYPICAL_MAX_STEP_COUNT,
        "max_step_count": MAX_STEP_COUNT,
        "max_resource_count": MAX_STEP_RESOURCE_COUNT,
        "vocabulary": load_vocabulary(),
        "county": answers.county,
        "days_until_start": (answers.release_date - request.today).days,
        "flags": sorted(get_flags(answers, request.today)),
        "conviction": quote_data(answers.conviction_type) if answers.conviction_type else "",
        "steps": [
            {
                "id": step_id,
                "title": step.title,
                "category": step.entry.category.value,
                "priority": step.entry.priority.value,
                "kind": step.entry.kind.value,
                "day": step.timing.day_offset,
                "day_range": "{}..{}".format(*get_day_range(step)),
                "resource_ids": ",".join(
                    str(request.resource_ids[item]) for item in step.resources[:resource_count]
                ),
            }
            for step_id, step in request.steps_by_id.items()
        ],
        "resources": [
            {
                "id": resource_id,
                "text": quote_data(
                    "; ".join(filter(None, [resource.name, resource.city, resource.eligibility]))
                ),
            }
            for resource, resource_id in request.resource_ids.items()
            if resource in offered
        ],
    }
    return Prompt(
        system_message=render_to_string("generation/system_message.txt", context).strip(),
        user_message=render_to_string("generation/user_message.txt", context).strip(),
    )


def quote_data(text: str) -> str:
    """Returns a one-line JSON string that cannot close a tag of the template."""
    return json.dumps(text).replace("<", "\\u003c").replace(">", "\\u003e")
