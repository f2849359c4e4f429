"""Renders catalog text for the reader of one plan."""

import re
from functools import cache

from assessments.answers import AssessmentAnswers, SubjectType
from generation.catalog.loader import load_catalog

# "They" takes the same verb forms as "you", so only the pronouns change. The catalog writes the
# object pronoun as {you}, because "you" alone cannot be told apart from the subject pronoun.
THIRD_PERSON_PRONOUNS = {
    "you": "they",
    "your": "their",
    "yours": "theirs",
    "yourself": "themselves",
}
SECOND_PERSON_PATTERN = re.compile(r"(?<!\{)\b(you|your|yours|yourself)\b", re.IGNORECASE)
SUBJECT_NAMES = {SubjectType.LOVED_ONE: "your loved one", SubjectType.CLIENT: "your client"}

# Allowed terms can still form a misleading sentence, so a note must not read as catalog text.
NOTE_LABEL = "Note from the AI, which can be wrong:"
STANDING_NOTICE = (
    "In an emergency, call 911. To talk to someone, call or text 988. "
    "For food, a bed or other local help, call 211. This plan is not legal or medical advice."
)


@cache
def render_text(text: str, *, is_third_person: bool) -> str:
    """Takes catalog text only: the cache is unbounded, and text is a format string."""
    if is_third_person:
        text = SECOND_PERSON_PATTERN.sub(replace_pronoun, text)
    phones = {key: line.phone for key, line in load_catalog().phone_lines.items()}
    return text.format(you="them" if is_third_person else "you", **phones)


def replace_pronoun(match: re.Match[str]) -> str:
    pronoun = THIRD_PERSON_PRONOUNS[match[0].lower()]
    return pronoun.capitalize() if match[0][0].isupper() else pronoun


def add_actor(task_title: str, *, answers: AssessmentAnswers, is_helper_task: bool) -> str:
    if answers.subject_type == SubjectType.SELF:
        return task_title
    actor = "you" if is_helper_task else SUBJECT_NAMES[answers.subject_type]
    return f"{actor.capitalize()}: {task_title}"


# The title and summary show on a shared phone and in every PDF, so they name no need or history.
def get_default_title(answers: AssessmentAnswers) -> str:
    return f"Next steps in {answers.county} County"


def get_default_introduction(answers: AssessmentAnswers) -> str:
    if answers.subject_type == SubjectType.SELF:
        return "You do not have to do it all at once. Start at the top, and take one day at a time."
    return "No one has to do it all at once. Start at the top, and take one day at a time."


def build_summary(introduction: str, answers: AssessmentAnswers) -> str:
    if answers.subject_type != SubjectType.SELF:
        name = SUBJECT_NAMES[answers.subject_type]
        introduction += f" This plan is for {name}. Each task says who does it."
    return f"{introduction}\n\n{STANDING_NOTICE}"
