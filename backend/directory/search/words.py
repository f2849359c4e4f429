"""Splits, stems and spell-checks search words."""

import re
from collections.abc import Collection, Iterable
from difflib import get_close_matches

from django.contrib.postgres.search import TrigramSimilarity
from django.db import connection
from django.utils.text import slugify

from directory.models import SEARCHED_FIELDS, Resource, SearchWord

MIN_CORRECTED_LENGTH = 4
MIN_CORRECTION_RATIO = 0.82
MAX_CORRECTION_CANDIDATES = 10


def split_words(text: str) -> list[str]:
    """Return lowercase ASCII words without punctuation: "Can't" is "cant" and "I.D." is "id"."""
    return re.findall(r"[a-z0-9]+", slugify(re.sub(r"[/,;&+]", " ", text)))


def stem_words(words: Collection[str]) -> dict[str, str | None]:
    """Return the full-text stem of each word, or None for a stop word."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT word, (ts_lexize('english_stem', word))[1] FROM unnest(%s::text[]) AS word",
            [list(words)],
        )
        return dict(cursor.fetchall())


def add_search_words(*, resources: Iterable[Resource]) -> None:
    texts = (getattr(resource, name) for resource in resources for name in SEARCHED_FIELDS)
    words = sorted(set(split_words(" ".join(texts))))
    SearchWord.objects.bulk_create([SearchWord(word=word) for word in words], ignore_conflicts=True)


def correct_spelling(*, word: str, synonym_words: Collection[str]) -> str:
    """Return the closest word of a listing or of `synonym_words`, or `word` if none is close."""
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
        return word
    listing_words = list(
        SearchWord.objects.filter(word__trigram_similar=word)
        .order_by(TrigramSimilarity("word", word).desc(), "word")
        .values_list("word", flat=True)[:MAX_CORRECTION_CANDIDATES]
    )
    if word in listing_words:
        return word
    # Trigrams miss swapped letters in short words, so the final comparison is by matching runs.
    # Typos rarely change the first letter, and requiring it keeps "cold" from becoming "old".
    for vocabulary in (synonym_words, listing_words):
        candidates = [candidate for candidate in vocabulary if candidate[0] == word[0]]
        if matches := get_close_matches(word, candidates, n=1, cutoff=MIN_CORRECTION_RATIO):
            return matches[0]
    return word
