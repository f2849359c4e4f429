import re

import pyphen

WORD_PATTERN = re.compile(r"[A-Za-z][A-Za-z']*")
SENTENCE_END_PATTERN = re.compile(r"[.!?]+(?:\s|$)|\n+")
# The default margins of two letters would miss the first syllable of a word such as "about".
HYPHENATOR = pyphen.Pyphen(lang="en_US", left=1, right=2)


def get_reading_grade(text: str) -> float:
    """Returns the Flesch-Kincaid grade, with syllables estimated from hyphenation points."""
    words = WORD_PATTERN.findall(text)
    sentences = [part for part in SENTENCE_END_PATTERN.split(text) if WORD_PATTERN.search(part)]
    syllable_count = sum(len(HYPHENATOR.positions(word)) + 1 for word in words)
    return 0.39 * len(words) / len(sentences) + 11.8 * syllable_count / len(words) - 15.59
