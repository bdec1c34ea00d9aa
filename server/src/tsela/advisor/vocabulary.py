"""Loads `vocabulary.toml`, and rewrites users' text into the catalogue's spelling."""

import re
import tomllib
from collections.abc import Container, Iterator, Mapping, Sequence
from importlib.resources import files
from typing import TypeVar

from slugify import slugify

from tsela.catalogue.enums import InstitutionType, QualificationType, RecordKind

MAX_PHRASE_WORD_COUNT = 8

KeyT = TypeVar("KeyT", bound=str)


def index_by_phrase(table: Mapping[str, list[str]], key_type: type[KeyT]) -> dict[str, KeyT]:
    return {phrase: key_type(key) for key, phrases in table.items() for phrase in phrases}


TABLES = tomllib.loads(files("tsela.advisor").joinpath("vocabulary.toml").read_text("utf-8"))
STOP_WORDS: frozenset[str] = frozenset(TABLES["stop_words"].split())
SUBJECT_PHRASES = {
    f"{prefix} {subject}": [subject]
    for prefix in TABLES["phrases"]["subject_prefixes"]
    for subject in TABLES["phrases"]["subjects"]
}
DEGREE_ABBREVIATIONS: dict[str, list[str]] = TABLES["degree_abbreviations"]
SYNONYMS: dict[str, list[str]] = TABLES["synonyms"] | DEGREE_ABBREVIATIONS | SUBJECT_PHRASES
SPELLINGS = index_by_phrase(TABLES["spellings"], str)
KINDS = index_by_phrase(TABLES["kinds"], RecordKind)
QUALIFICATION_TYPES = index_by_phrase(TABLES["qualification_types"], QualificationType)
INSTITUTION_TYPES = index_by_phrase(TABLES["institution_types"], InstitutionType)
NEGATIONS: frozenset[str] = frozenset(TABLES["phrases"]["negations"])
SAVED_ITEM_PHRASES: frozenset[str] = frozenset(TABLES["phrases"]["saved_items"])
CIRCUMSTANCE_PHRASES: frozenset[str] = frozenset(
    [*TABLES["phrases"]["circumstances"], *SUBJECT_PHRASES]
)
KNOWN_PHRASES = CIRCUMSTANCE_PHRASES.union(
    SYNONYMS, KINDS, QUALIFICATION_TYPES, INSTITUTION_TYPES, SAVED_ITEM_PHRASES, NEGATIONS
)

# These abbreviations are also ordinary words, so their case or their neighbours decide.
AMBIGUOUS_ABBREVIATIONS = {
    r"\bIT\b|(?<=\bin )it\b|\bit(?= (course|diploma|degree|bursar|job|career))": (
        "information technology"
    ),
    r"\bUP\b": "university of pretoria",
    r"\bCUT\b": "central university of technology",
}
AMBIGUOUS_SHORT_NAMES = ("up", "cut")


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words separated by single spaces."""
    return slugify(re.sub("['\u2019]", "", text), separator=" ")


def normalize_question(text: str) -> list[str]:
    if text.isupper():
        text = text.lower()
    for pattern, expansion in AMBIGUOUS_ABBREVIATIONS.items():
        text = re.sub(pattern, expansion, text)
    phrases = split_phrases(normalize_text(text).split(), SPELLINGS)
    return " ".join(SPELLINGS.get(phrase, phrase) for phrase in phrases).split()


def split_phrases(words: Sequence[str], known_phrases: Container[str]) -> Iterator[str]:
    """Yield the longest known phrase at each position, or else the single word."""
    start = 0
    while start < len(words):
        ends = range(min(start + MAX_PHRASE_WORD_COUNT, len(words)), start + 1, -1)
        end = next((end for end in ends if " ".join(words[start:end]) in known_phrases), start + 1)
        yield " ".join(words[start:end])
        start = end


def is_stop_word(word: str) -> bool:
    uninflected_word = re.sub(r"(?<=\w{4})(s|ed|ing)$", "", word)
    return len(word) == 1 or word.isdigit() or not STOP_WORDS.isdisjoint([word, uninflected_word])


def expand_synonyms(phrase: str) -> list[str]:
    # The stemmer does not relate an activity to its worker, such as "plumbing" to "plumber".
    worker_noun = re.sub(r"(?<=\w{4})ing$", "er", phrase)
    return list(dict.fromkeys([phrase, worker_noun, *SYNONYMS.get(phrase, [])]))
