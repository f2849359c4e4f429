"""Keeps the model's sentences that use only the catalog's vocabulary, and drops the others."""

import re
import unicodedata
from functools import cache

from assessments.answers import AssessmentAnswers
from core.categories import Category
from generation.catalog.loader import load_vocabulary

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])\s+")
# Two or more words. A period inside a sentence could join two terms into a domain name.
SENTENCE_PATTERN = re.compile(r"[A-Za-z]+(,? [A-Za-z]+)+[.!]?")
WORD_PATTERN = re.compile(r"[a-z]+")
STEM_LENGTH = 5
COMMON_WORDS = frozenset(
    WORD_PATTERN.findall(
        "and are but can for from had has have not one says that the this two was were will with "
        "you your"
    )
)


def filter_title(text: str, *, answers: AssessmentAnswers, max_length: int) -> str:
    """Returns the normalized text, or "" if it is not acceptable."""
    title = normalize_text(text)
    return title if len(title) <= max_length and is_acceptable(title, answers, None) else ""


def filter_sentences(
    text: str, *, answers: AssessmentAnswers, max_length: int, category: Category | None = None
) -> str:
    """Returns the leading acceptable sentences of text that fit within max_length characters.

    A sentence can refer to the one before it, so nothing after a rejected sentence is kept.
    category is that of the step that shows the text, or None for the plan's summary.
    """
    sentences: list[str] = []
    for sentence in SENTENCE_BOUNDARY_PATTERN.split(normalize_text(text)):
        is_too_long = len(" ".join([*sentences, sentence])) > max_length
        if is_too_long or not is_acceptable(sentence, answers, category):
            break
        sentences.append(sentence)
    return " ".join(sentences)


def is_acceptable(sentence: str, answers: AssessmentAnswers, category: Category | None) -> bool:
    unknown_text = compile_term_pattern(category, answers.county).sub("", sentence)
    return (
        SENTENCE_PATTERN.fullmatch(sentence) is not None
        and not unknown_text.strip(" ,.!")
        and get_stems(answers.conviction_type).isdisjoint(get_stems(sentence))
    )


@cache
def compile_term_pattern(category: Category | None, county: str) -> re.Pattern[str]:
    """Matches one allowed word or phrase, preferring the longest."""
    vocabulary = load_vocabulary()
    category_terms = vocabulary.by_category.get(category, ()) if category else ()
    terms = [*vocabulary.general, *category_terms, f"in {county} County"]
    alternatives = "|".join(map(re.escape, sorted(terms, key=len, reverse=True)))
    return re.compile(rf"\b(?:{alternatives})\b", re.IGNORECASE)


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).split())


def get_stems(text: str) -> set[str]:
    words = WORD_PATTERN.findall(normalize_text(text).lower())
    return {
        word.removesuffix("s")[:STEM_LENGTH]
        for word in words
        if len(word) >= 3 and word not in COMMON_WORDS
    }
