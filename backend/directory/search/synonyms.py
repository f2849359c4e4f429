from dataclasses import dataclass
from functools import cache

import yaml

from directory.resource_types import DATA_DIRECTORY, RESOURCE_TYPES
from directory.search.words import split_words, stem_words

SYNONYMS_PATH = DATA_DIRECTORY / "search_synonyms.yaml"


@dataclass(frozen=True)
class Need:
    # The most relevant type is first.
    resource_types: tuple[str, ...]
    # Words that mark a listing of those types as more relevant.
    preferred_words: tuple[str, ...] = ()
    # An urgent need outranks every other match in the same query.
    is_urgent: bool = False


@dataclass(frozen=True)
class Synonyms:
    needs_by_stems: dict[tuple[str, ...], Need]
    filler_words: frozenset[str]
    words: frozenset[str]
    stems: frozenset[str]


@cache
def load_synonyms() -> Synonyms:
    content = yaml.safe_load(SYNONYMS_PATH.read_bytes())
    needs_by_phrase = {value.label: Need((key,)) for key, value in RESOURCE_TYPES.items()}
    for entry in content["needs"]:
        need = Need(tuple(entry["types"]), tuple(entry.get("prefer", ())), "urgent" in entry)
        needs_by_phrase |= dict.fromkeys(entry["phrases"].split(","), need)

    words = frozenset(split_words(" ".join(needs_by_phrase)))
    stems_by_word = {word: stem or word for word, stem in stem_words(words).items()}
    return Synonyms(
        needs_by_stems={
            tuple(stems_by_word[word] for word in split_words(phrase)): need
            for phrase, need in needs_by_phrase.items()
        },
        filler_words=frozenset(split_words(content["filler_words"])),
        words=words,
        stems=frozenset(stems_by_word.values()),
    )
