from dataclasses import dataclass

from directory.search.synonyms import Need, Synonyms, load_synonyms
from directory.search.words import correct_spelling, split_words, stem_words

# Bounds the size of the SQL statement.
MAX_SEARCH_WORDS = 6


@dataclass(frozen=True)
class ParsedQuery:
    needs: list[Need]
    # Stop words and filler words are in neither list.
    need_words: list[str]
    other_words: list[str]


def _correct_words(words: list[str], synonyms: Synonyms) -> list[str]:
    corrections = {
        word: correct_spelling(word=word, synonym_words=synonyms.words)
        for word, stem in stem_words(set(words)).items()
        if stem and stem not in synonyms.stems and word not in synonyms.filler_words
    }
    return [corrections.get(word, word) for word in words]


def _match_phrases(stems: list[str], synonyms: Synonyms) -> tuple[list[Need], set[int]]:
    """Return the needs that `stems` name and the indexes that they use, longest phrase first."""
    needs: list[Need] = []
    used_indexes: set[int] = set()
    for length in range(len(stems), 0, -1):
        for start in range(len(stems) - length + 1):
            indexes = range(start, start + length)
            need = synonyms.needs_by_stems.get(tuple(stems[start : start + length]))
            if need and (need.is_urgent or used_indexes.isdisjoint(indexes)):
                needs.append(need)
                used_indexes.update(indexes)
    return list(dict.fromkeys(needs)), used_indexes


def parse_query(text: str) -> ParsedQuery:
    synonyms = load_synonyms()
    words = _correct_words(split_words(text), synonyms)
    stems_by_word = stem_words(set(words))
    needs, used_indexes = _match_phrases([stems_by_word[word] or word for word in words], synonyms)
    need_words: list[str] = []
    other_words: list[str] = []
    for index, word in enumerate(words):
        if stems_by_word[word] and word not in synonyms.filler_words:
            (need_words if index in used_indexes else other_words).append(word)
    return ParsedQuery(needs, need_words[:MAX_SEARCH_WORDS], other_words[:MAX_SEARCH_WORDS])
