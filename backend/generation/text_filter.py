"""Filters the sentences that a model wrote. A doubtful sentence is dropped, never repaired."""

import re
import unicodedata

from assessments.answers import AssessmentAnswers
from core.categories import Category

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])\s+")
WORD_PATTERN = re.compile(r"[a-z]+")
STEM_LENGTH = 5
DIGIT_WORD = r"(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|hundred)"

# Digits, markup, links and other scripts all need a character outside this set.
PLAIN_TEXT_PATTERN = re.compile(r"""[A-Za-z ,.!?'";-]+""")
CONTACT_PATTERN = re.compile(
    rf"[a-z]\.[a-z]|\bdot\b|\bwww\b|\bhttp|\b{DIGIT_WORD}(?:[ ,.-]+{DIGIT_WORD}\b){{2}}",
    re.IGNORECASE,
)
# Legal, medical, deadline and eligibility statements come only from the catalog.
RESERVED_TOPIC_PATTERN = re.compile(
    r"\b(qualif|eligib|entitle|guarantee|approved|automatic|exempt|waive|tax credit|deadline"
    r"|vot(e|ing)|ballot|regist|guns?\b|firearm|rifle|weapon|arrest|expun|illegal|legally|law\b"
    r"|allowed|permitted|officer|report|curfew|court|warrant|immigra|citizen"
    r"|dos(e|ing|age)|mg\b|milligram|pills?\b|taper|medicat|medicine|methadone|suboxone|naloxone"
    r"|meds\b|narcan|heroin|meth\b|cocaine|fentanyl|insulin|prescri|driv(e|ing)\b"
    r"|(hours?|days|weeks?|months?|years?)\b|tomorrow|within|too late|no rush|can wait"
    r"|prison|jail|inmate|incarcer|convict|felon|misdemeanor|crim(e|inal)|offen[sc]e|offender"
    r"|charge[sd]\b|sentence|probation|parole|supervis|re-?entry|release|custody|locked up"
    r"|behind bars|drug|drunk|theft|steal|stole|assault|sex|ex-con|background|mistake|past\b"
    r"|(in|out)side\b|(doing|did|served?)( your| their)? time|(you|they)('re| are| get| got) out\b"
    r"|welcome (home|back))",
    re.IGNORECASE,
)
# A model knows nothing of what an office gives, charges or requires.
CLAIM_PATTERN = re.compile(
    r"\b(free|no cost|promise|sure to|must|required?|ha(ve|s) to|skip|optional|blank|no need"
    r"|(not|\w+n't|never) need|(will|\w+'ll) (get|give|find|hire|pay|cover|receive|accept|be))\b",
    re.IGNORECASE,
)
# A model is told neither the subject's gender nor how the helper is related to them.
INVENTED_PERSON_PATTERN = re.compile(
    r"\b(he|him|his|she|her|son|daughter|husband|wife|brother|sister|father|mother|mrs?|ms|dr)\b",
    re.IGNORECASE,
)
# Schema placeholders, and a model's remarks about itself.
META_TEXT_PATTERN = re.compile(
    r"^\W*(none|null|na|string|note|title|summary|tbd)?\W*$|\b(ai|language model|json)\b",
    re.IGNORECASE,
)
REJECTED_PATTERNS = (
    CONTACT_PATTERN,
    RESERVED_TOPIC_PATTERN,
    CLAIM_PATTERN,
    INVENTED_PERSON_PATTERN,
    META_TEXT_PATTERN,
)
# A capitalized word that does not start its sentence.
NAME_PATTERN = re.compile(r"(?<= )[A-Z][A-Za-z]+")
# A need may be named only inside a step of its own category: the title shows on a shared phone,
# and the user can leave a category out of the PDF.
SENSITIVE_NEED_PATTERNS = {
    category: re.compile(rf"\b({words})", re.IGNORECASE)
    for category, words in {
        Category.RECOVERY: r"recover|sober|sobriety|addict|substance|alcohol|opioid|overdose|rehab"
        r"|treatment|relapse|craving|clean\b",
        Category.HEALTH: r"health|mental|therap|counsel|doctor|clinic|medicaid|disab|depress|ptsd"
        r"|anxi|trauma",
        Category.HOUSING: r"homeless|shelter|hous(e|ing)|place to (stay|live|sleep)",
        Category.LEGAL: r"legal|lawyer|record|second chance|fresh start|freedom|getting out"
        r"|coming home|child|kids?\b",
        Category.FINANCIAL: r"debt|credit|food|benefit",
    }.items()
}
COMMON_WORDS = frozenset(
    WORD_PATTERN.findall(
        "and are but can for from had has have not one says that the this two was were will with "
        "you your"
    )
)


def filter_title(text: str, *, answers: AssessmentAnswers, max_length: int) -> str:
    """Returns text or "". It has no check for names, which title case would defeat."""
    title = normalize_text(text)
    return title if len(title) <= max_length and is_acceptable(title, answers, None) else ""


def filter_sentences(
    text: str,
    *,
    answers: AssessmentAnswers,
    max_length: int,
    known_text: str = "",
    category: Category | None = None,
) -> str:
    """Returns the leading acceptable sentences of text that fit within max_length characters.

    A sentence can refer to the one before it, so nothing after a rejected sentence is kept.
    A name must be the county's or occur in known_text. category is that of the step that shows
    the text, or None for the plan's summary.
    """
    known_names = set(NAME_PATTERN.findall(f" {known_text} {answers.county} County North Carolina"))
    sentences: list[str] = []
    for sentence in SENTENCE_BOUNDARY_PATTERN.split(normalize_text(text)):
        if (
            len(" ".join([*sentences, sentence])) > max_length
            or not is_acceptable(sentence, answers, category)
            or not known_names.issuperset(NAME_PATTERN.findall(sentence))
        ):
            break
        sentences.append(sentence)
    return " ".join(sentences)


def is_acceptable(sentence: str, answers: AssessmentAnswers, category: Category | None) -> bool:
    other_need_patterns = [
        pattern for need, pattern in SENSITIVE_NEED_PATTERNS.items() if need != category
    ]
    return (
        PLAIN_TEXT_PATTERN.fullmatch(sentence) is not None
        and not any(
            pattern.search(sentence) for pattern in (*REJECTED_PATTERNS, *other_need_patterns)
        )
        and get_stems(answers.conviction_type).isdisjoint(get_stems(sentence))
    )


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    return " ".join(text.split())


def get_stems(text: str) -> set[str]:
    words = WORD_PATTERN.findall(normalize_text(text).lower())
    return {
        word.removesuffix("s")[:STEM_LENGTH]
        for word in words
        if len(word) >= 3 and word not in COMMON_WORDS
    }
