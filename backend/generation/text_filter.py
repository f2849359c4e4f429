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
    r"|(hours|days|weeks|months|years)\b"
    r"|prison|jail|inmate|incarcer|convict|felon|misdemeanor|crim(e|inal)|offen[sc]e|offender"
    r"|charge[sd]\b|sentence|probation|parole|supervis|re-?entry|release|custody|locked up"
    r"|behind bars|drug|drunk|theft|steal|stole|assault|sex)",
    re.IGNORECASE,
)
# A need may be named only inside a step of its own category: the title shows on a shared phone,
# and the user can leave a category out of the PDF.
SENSITIVE_NEED_PATTERNS = {
    category: re.compile(rf"\b({words})", re.IGNORECASE)
    for category, words in {
        Category.RECOVERY: r"recover|sober|sobriety|addict|substance|alcohol|opioid|overdose|rehab"
        r"|treatment|relapse|craving|clean\b",
        Category.HEALTH: r"health|mental|therap|counsel|doctor|clinic|medicaid|disab|depress|ptsd",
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


def filter_sentences(
    text: str, *, answers: AssessmentAnswers, max_length: int, category: Category | None = None
) -> str:
    """Returns the acceptable sentences of text that fit within max_length characters.

    category is that of the step that shows the text, or None for the plan's title and summary.
    """
    conviction_stems = get_stems(answers.conviction_type)
    result = ""
    for sentence in SENTENCE_BOUNDARY_PATTERN.split(normalize_text(text)):
        extended = f"{result} {sentence}".strip()
        if (
            len(extended) <= max_length
            and PLAIN_TEXT_PATTERN.fullmatch(sentence)
            and not CONTACT_PATTERN.search(sentence)
            and not RESERVED_TOPIC_PATTERN.search(sentence)
            and not names_other_need(sentence, category)
            and conviction_stems.isdisjoint(get_stems(sentence))
        ):
            result = extended
    return result


def names_other_need(sentence: str, category: Category | None) -> bool:
    return any(
        need != category and pattern.search(sentence)
        for need, pattern in SENSITIVE_NEED_PATTERNS.items()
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
