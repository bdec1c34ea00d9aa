"""The words, institution names and locations of the published catalogue."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from difflib import get_close_matches
from threading import Condition
from uuid import UUID

from cachetools import LRUCache, cached
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.advisor import vocabulary
from tsela.advisor.models import SEARCH_WEIGHTS
from tsela.advisor.vocabulary import normalize_text
from tsela.catalogue.enums import Province
from tsela.catalogue.models import Institution
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import build_published_filter, get_catalogue_version

HOME_COUNTRY = "South Africa"
MIN_CORRECTED_WORD_LENGTH = 5
MIN_COMPLETED_WORD_LENGTH = 4
MAX_COMPLETION_COUNT = 4
MIN_SPELLING_SIMILARITY = 0.84


@dataclass(frozen=True)
class Location:
    """A city, province or country."""

    name: str
    province: Province | None


@dataclass(frozen=True)
class Lexicon:
    institution_ids: dict[str, set[UUID]]
    locations: dict[str, Location]
    phrases: frozenset[str]
    title_words: frozenset[str]
    all_words: frozenset[str]

    def correct_spelling(self, word: str) -> str:
        if len(word) < MIN_CORRECTED_WORD_LENGTH or word in self.all_words:
            return word
        candidates = [candidate for candidate in self.title_words if candidate[0] == word[0]]
        matches = get_close_matches(word, candidates, n=1, cutoff=MIN_SPELLING_SIMILARITY)
        return matches[0] if matches else word

    def complete_word(self, prefix: str) -> list[str]:
        """Return the title words that a clipped word, such as "agric", may stand for."""
        if len(prefix) < MIN_COMPLETED_WORD_LENGTH:
            return []
        words = [word for word in self.title_words if word.startswith(prefix) and word != prefix]
        return sorted(words)[:MAX_COMPLETION_COUNT]


@cached(LRUCache(maxsize=1), key=get_catalogue_version, condition=Condition())
def load_lexicon(session: Session) -> Lexicon:
    institution_ids: dict[str, set[UUID]] = {}
    locations = {normalize_text(province): Location(province, province) for province in Province}
    for institution in session.scalars(
        select(Institution).where(build_published_filter(Institution)).order_by(Institution.key)
    ):
        for name in map(normalize_text, filter(None, [institution.title, institution.short_name])):
            if name not in vocabulary.AMBIGUOUS_SHORT_NAMES:
                institution_ids.setdefault(name, set()).add(institution.id)
        if city := institution.city:
            locations[normalize_text(city)] = Location(city, institution.province)
        if institution.country != HOME_COUNTRY:
            locations[normalize_text(institution.country)] = Location(institution.country, None)

    phrases = vocabulary.KNOWN_PHRASES.union(institution_ids, locations)
    title_words = extract_words([*phrases, *load_texts(session, weights="A")])
    all_words = title_words | vocabulary.STOP_WORDS | extract_words(load_texts(session, "BD"))
    return Lexicon(institution_ids, locations, phrases, title_words, all_words)


def load_texts(session: Session, weights: str) -> list[str]:
    """Return the distinct values of the searched columns that have one of `weights`."""
    texts: list[str] = []
    for kind, column_weights in SEARCH_WEIGHTS.items():
        model = RECORD_TYPES[kind].model
        for column_name, weight in column_weights.items():
            if weight in weights:
                statement = select(getattr(model, column_name)).where(build_published_filter(model))
                texts += filter(None, session.scalars(statement.distinct()))
    return texts


def extract_words(texts: Iterable[str]) -> frozenset[str]:
    return frozenset(re.findall("[a-z]+", " ".join(texts).lower()))
