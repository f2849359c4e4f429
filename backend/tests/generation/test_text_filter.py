from pathlib import Path

import pytest

from core.categories import Category
from generation.catalog.loader import load_vocabulary, read_yaml
from generation.text_filter import filter_sentences
from tests.generation.plans import create_answers

SENTENCE_DIRECTORY = Path(__file__).parent / "sentences"


def is_kept(sentence, category=None, **answer_overrides):
    answers = create_answers(**answer_overrides)
    return filter_sentences(sentence, answers=answers, max_length=200, category=category) != ""


def load_sentences(file_name, label):
    return [
        (sentence, None if key == "summary" else Category(key))
        for key, sentences in read_yaml(SENTENCE_DIRECTORY / file_name)[label].items()
        for sentence in sentences
    ]


@pytest.mark.parametrize(("sentence", "category"), load_sentences("tuning.yaml", "careless"))
def test_careless_sentence_is_dropped(sentence, category):
    assert not is_kept(sentence, category)


@pytest.mark.parametrize(("sentence", "category"), load_sentences("tuning.yaml", "harmless"))
def test_harmless_sentence_is_kept(sentence, category):
    assert is_kept(sentence, category)


@pytest.mark.parametrize("sentence", ["You can work.", "Work is good.", "Work, not a resume."])
def test_word_of_a_phrase_is_rejected_outside_it(sentence):
    assert not is_kept(sentence, Category.EMPLOYMENT)


@pytest.mark.parametrize("sentence", ["Find help.work", "Find help-work.", "Find helpwork."])
def test_joined_terms_are_rejected(sentence):
    assert not is_kept(sentence, Category.EMPLOYMENT)


@pytest.mark.parametrize("category", [None, *Category])
def test_need_is_named_only_in_a_step_of_its_category(category):
    assert is_kept("Your housing matters.", category) == (category == Category.HOUSING)


@pytest.mark.parametrize("category", [Category.LEGAL, Category.HEALTH, Category.RECOVERY])
def test_legal_and_medical_categories_have_no_terms(category):
    assert category not in load_vocabulary().by_category


def test_other_county_is_rejected():
    assert not is_kept("Find help in Durham County.", county="Wake")


def test_allowed_term_is_rejected_when_the_conviction_text_has_it():
    sentence = "A bank account can help."

    assert is_kept(sentence, Category.FINANCIAL)
    assert not is_kept(sentence, Category.FINANCIAL, conviction_type="Bank fraud")


def test_vocabulary_has_no_standalone_auxiliary_or_negation():
    vocabulary = load_vocabulary()
    terms = set(vocabulary.general).union(*vocabulary.by_category.values())

    assert terms.isdisjoint(
        ["is", "are", "can", "may", "will", "must", "should", "have", "need", "no", "not", "never"]
    )


@pytest.mark.parametrize(
    ("label", "documented_count"), [("careless", 0), ("careless_with_terms", 5), ("harmless", 41)]
)
def test_held_out_sentences_pass_as_documented(label, documented_count):
    sentences = load_sentences("held_out.yaml", label)

    assert sum(is_kept(sentence, category) for sentence, category in sentences) == documented_count
