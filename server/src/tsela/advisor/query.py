"""Turns a question and its context into search terms and preferences."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import pairwise
from uuid import UUID

from tsela.advisor import vocabulary
from tsela.advisor.lexicon import Lexicon, Location
from tsela.advisor.schemas import AdvisorRequest
from tsela.catalogue.enums import InstitutionType, QualificationType, RecordKind

MAX_TERM_COUNT = 16
HISTORY_QUESTION_COUNT = 3
CONTEXT_WEIGHT = 0.5
SAVED_ITEM_WEIGHT = 0.25
QUALIFIER_WEIGHT = 0.5
CIRCUMSTANCE_WEIGHT = 0.6

ALL_KINDS = frozenset(RecordKind)
GUIDES = frozenset({RecordKind.RESOURCE})


@dataclass(frozen=True)
class SearchTerm:
    weight: float = 1
    searched_kinds: frozenset[RecordKind] = ALL_KINDS
    is_topic: bool = False
    completions: Sequence[str] = ()


@dataclass
class SearchQuery:
    terms: dict[str, SearchTerm] = field(default_factory=dict)
    kinds: set[RecordKind] = field(default_factory=set)
    qualification_types: set[QualificationType] = field(default_factory=set)
    institution_types: set[InstitutionType] = field(default_factory=set)
    institution_ids: set[UUID] = field(default_factory=set)
    locations: set[Location] = field(default_factory=set)
    mentions_saved_items: bool = False

    def has_topic(self) -> bool:
        return any(term.is_topic for term in self.terms.values())

    def is_about_abroad(self) -> bool:
        is_location_abroad = any(location.province is None for location in self.locations)
        return is_location_abroad or InstitutionType.ABROAD in self.institution_types

    def is_full(self) -> bool:
        return len(self.terms) >= MAX_TERM_COUNT

    def add_term(self, phrase: str, term: SearchTerm) -> None:
        if not self.is_full():
            self.terms.setdefault(phrase, term)

    def add_context_terms(self, context: "SearchQuery", weight: float) -> None:
        for phrase, term in context.terms.items():
            self.add_term(phrase, replace(term, weight=term.weight * weight))


def build_query(
    request: AdvisorRequest, lexicon: Lexicon, record_title: str, saved_titles: Sequence[str]
) -> SearchQuery:
    """Parse the message, then fill in what a follow-up such as "and at wits?" leaves out."""
    query = parse_text(request.message, lexicon)
    if request.reflection:
        query = parse_text(" ".join(request.reflection.model_dump().values()), lexicon)
        query.kinds = {RecordKind.CAREER}
        return query

    query.add_context_terms(parse_text(record_title, lexicon), CONTEXT_WEIGHT)
    questions = [message.content for message in reversed(request.history) if message.role == "user"]
    for question in questions[:HISTORY_QUESTION_COUNT]:
        earlier_query = parse_text(question, lexicon)
        is_follow_up = not query.has_topic()
        query.add_context_terms(earlier_query, 1 if is_follow_up else CONTEXT_WEIGHT)
        if is_follow_up:
            query.kinds = query.kinds or earlier_query.kinds
            query.qualification_types |= earlier_query.qualification_types
        if is_follow_up and not (query.institution_ids or query.locations):
            query.institution_ids = earlier_query.institution_ids
            query.locations = earlier_query.locations
        if earlier_query.has_topic():
            break
    if not query.has_topic():
        query.add_context_terms(parse_text(" ".join(saved_titles), lexicon), SAVED_ITEM_WEIGHT)
    return query


def parse_text(text: str, lexicon: Lexicon) -> SearchQuery:
    query = SearchQuery()
    words = vocabulary.normalize_question(text)
    phrases = list(drop_negated_phrases(vocabulary.split_phrases(words, lexicon.phrases)))
    # The most frequent phrases come first, because a long text exceeds MAX_TERM_COUNT.
    for phrase, _count in Counter(phrases).most_common():
        if phrase not in lexicon.phrases and not query.is_full():
            phrase = lexicon.correct_spelling(phrase)
            phrase = vocabulary.SPELLINGS.get(phrase, phrase)
        add_preferences(query, phrase, lexicon)
        if not query.is_full() and not vocabulary.is_stop_word(phrase):
            query.add_term(phrase, classify_term(phrase, lexicon))
    # Adjacent topic words, such as "red seal", often mean more than each does alone.
    topics = {phrase for phrase, term in query.terms.items() if term.is_topic}
    for pair in filter(topics.issuperset, pairwise(phrases)):
        query.add_term(" ".join(pair), SearchTerm())
    if query.is_about_abroad():
        query.add_term("abroad", classify_term("abroad", lexicon))
    return query


def drop_negated_phrases(phrases: Iterable[str]) -> Iterator[str]:
    """Drop each negation and its object, as "accountant" in "dont want to be an accountant"."""
    is_negated = False
    for phrase in phrases:
        if phrase in vocabulary.NEGATIONS:
            is_negated = True
        elif is_negated:
            is_negated = vocabulary.is_stop_word(phrase)
        else:
            yield phrase


def add_preferences(query: SearchQuery, phrase: str, lexicon: Lexicon) -> None:
    query.institution_ids |= lexicon.institution_ids.get(phrase, set())
    query.mentions_saved_items |= phrase in vocabulary.SAVED_ITEM_PHRASES
    if location := lexicon.locations.get(phrase):
        query.locations.add(location)
    if kind := vocabulary.KINDS.get(phrase):
        query.kinds.add(kind)
    if qualification_type := vocabulary.QUALIFICATION_TYPES.get(phrase):
        query.qualification_types.add(qualification_type)
    if institution_type := vocabulary.INSTITUTION_TYPES.get(phrase):
        query.institution_types.add(institution_type)


def classify_term(phrase: str, lexicon: Lexicon) -> SearchTerm:
    """A topic is searched everywhere. A phrase that only qualifies it counts for less."""
    if phrase in lexicon.institution_ids or phrase in lexicon.locations:
        return SearchTerm(QUALIFIER_WEIGHT, GUIDES | {RecordKind.BURSARY})
    if vocabulary.INSTITUTION_TYPES.get(phrase) is InstitutionType.ABROAD:
        return SearchTerm(searched_kinds=GUIDES | {RecordKind.BURSARY})
    if phrase in vocabulary.QUALIFICATION_TYPES or phrase in vocabulary.DEGREE_ABBREVIATIONS:
        return SearchTerm(QUALIFIER_WEIGHT)
    if phrase in vocabulary.KINDS:
        return SearchTerm(QUALIFIER_WEIGHT, GUIDES)
    if phrase in vocabulary.CIRCUMSTANCE_PHRASES or phrase in vocabulary.INSTITUTION_TYPES:
        return SearchTerm(CIRCUMSTANCE_WEIGHT, GUIDES)
    if phrase in vocabulary.SAVED_ITEM_PHRASES:
        return SearchTerm(searched_kinds=frozenset())
    return SearchTerm(is_topic=True, completions=lexicon.complete_word(phrase))
