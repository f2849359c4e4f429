"""Builds the SQL that selects and scores the listings for a parsed query."""

import operator
from collections import Counter
from collections.abc import Sequence
from functools import reduce

from django.contrib.postgres.search import SearchQuery
from django.db.models import Case, Q, When

from directory.models import SEARCH_CONFIG
from directory.search.parsing import ParsedQuery
from directory.search.synonyms import Need

MIN_PREFIX_LENGTH = 3

URGENT_NEED_SCORE = 1000
ALL_WORDS_SCORE = 150
FIRST_TYPE_SCORE = 100
# Each later type of a need scores this much less than the type before it.
TYPE_SCORE_STEP = 10
OTHER_WORD_SCORE = 25
PREFERRED_WORD_SCORE = 5
NEED_WORD_SCORE = 3
LOCATED_IN_COUNTY_SCORE = 1


def _match_words(words: Sequence[str], tsquery_operator: str = "&", *, prefix: bool = False) -> Q:
    # split_words leaves only letters and digits, so a word cannot contain tsquery syntax.
    terms = [f"{word}:*" if prefix and len(word) >= MIN_PREFIX_LENGTH else word for word in words]
    tsquery = SearchQuery(tsquery_operator.join(terms), search_type="raw", config=SEARCH_CONFIG)
    return Q(search_vector=tsquery)


def _score_types(needs: list[Need]) -> Counter[str]:
    scores: Counter[str] = Counter()
    for need in needs:
        first_score = URGENT_NEED_SCORE if need.is_urgent else FIRST_TYPE_SCORE
        for index, resource_type in enumerate(need.resource_types):
            scores[resource_type] += first_score - index * TYPE_SCORE_STEP
    return scores


def build_match_filter(query: ParsedQuery) -> Q:
    if not query.needs:
        return _match_words(query.other_words, "|", prefix=True)
    match_filter = Q(resource_type__in=list(_score_types(query.needs)))
    if words := query.need_words + query.other_words:
        match_filter |= _match_words(words)
    return match_filter


def build_relevance(query: ParsedQuery, county: str) -> Case:
    bonuses = [(Q(county=county), LOCATED_IN_COUNTY_SCORE)] if county else []
    bonuses += [(_match_words([word], prefix=True), OTHER_WORD_SCORE) for word in query.other_words]
    bonuses += [
        (_match_words([word]), PREFERRED_WORD_SCORE)
        for need in query.needs
        for word in need.preferred_words
    ]
    if query.need_words:
        bonuses.append((_match_words(query.need_words), NEED_WORD_SCORE))
    if query.other_words:
        bonuses.append((_match_words(query.need_words + query.other_words), ALL_WORDS_SCORE))

    type_cases = [
        When(resource_type=resource_type, then=score)
        for resource_type, score in _score_types(query.needs).items()
    ]
    return reduce(
        operator.add,
        [Case(When(condition, then=score), default=0) for condition, score in bonuses],
        Case(*type_cases, default=0),
    )
