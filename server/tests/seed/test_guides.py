import gzip
import re
from urllib.parse import urlparse

import nh3
import pytest

from tsela.catalogue.enums import RecordKind, ResourceTopic, Role
from tsela.catalogue.record_types import derive_record_id

MAX_COMPRESSED_BYTES = 55_000
REQUIRED_TITLES = {
    "artisan-routes": "Become an artisan",
    "bogus-colleges": "Spot a bogus college",
    "cao": "Apply in KwaZulu-Natal through the CAO",
    "choosing-an-mba": "Choose an MBA",
    "choosing-subjects": "Choose your Grade 10 subjects",
    "first-cv": "Write your first CV",
    "mathematics-or-maths-literacy": "Mathematics or Maths Literacy?",
    "nbts": "The National Benchmark Tests (NBTs)",
    "not-getting-a-place": "Didn't get a place? What to do now",
    "nsfas": "How to apply for NSFAS",
    "pass-types": "Matric pass types explained",
    "tvet-after-grade-9": "Go to a TVET college after Grade 9",
    "upgrading-matric": "Improve your matric results",
}
OFFICIAL_HOST_SUFFIXES = (".ac.za", ".gov.za", ".gov")
OTHER_OFFICIAL_HOSTS = {
    "sayouth.mobi",
    "www.careerhelp.org.za",
    "www.chevening.org",
    "www.daad.de",
    "www.ecsa.co.za",
    "www.hpcsa.co.za",
    "www.nsfas.org.za",
    "www.qcto.org.za",
    "www.saqa.org.za",
    "www.ucas.com",
    "www.umalusi.org.za",
    "www.yes4youth.co.za",
}


@pytest.fixture
def guides(starter_catalogue):
    return starter_catalogue.resources


@pytest.mark.parametrize("topic", ResourceTopic)
def test_topic_has_at_least_three_guides(guides, topic):
    assert sum(guide.topic == topic for guide in guides) >= 3


@pytest.mark.parametrize("role", Role)
def test_audience_has_at_least_three_guides(guides, role):
    assert sum(role in guide.audience for guide in guides) >= 3


@pytest.mark.parametrize(("key", "expected_title"), REQUIRED_TITLES.items())
def test_required_title_identifies_one_guide(guides, key, expected_title):
    """The app looks up these guides by title, so a renamed guide breaks its link."""
    matching_ids = [guide.id for guide in guides if guide.title == expected_title]

    assert matching_ids == [derive_record_id(RecordKind.RESOURCE, key)]


def test_body_has_450_to_750_words(guides):
    for guide in guides:
        word_count = len(nh3.clean(guide.body, tags=set()).split())

        assert 450 <= word_count <= 750, guide.title


def test_body_has_only_second_level_headings(guides):
    for guide in guides:
        assert set(re.findall(r"<(h\d)>", guide.body)) == {"h2"}, guide.title


def test_body_contains_no_unrendered_markdown(guides):
    for guide in guides:
        assert not re.search(r"\||\*\*|##|\]\(", guide.body), guide.title


def test_links_are_phone_numbers_or_official_https_urls(guides):
    urls = {urlparse(url) for guide in guides for url in re.findall(r'href="(.*?)"', guide.body)}
    hosts = {url.hostname for url in urls if url.hostname}
    other_hosts = {host for host in hosts if not host.endswith(OFFICIAL_HOST_SUFFIXES)}

    assert {url.scheme for url in urls} == {"https", "tel"}
    assert other_hosts <= OTHER_OFFICIAL_HOSTS


def test_source_note_states_authorship_and_what_to_confirm(guides):
    for guide in guides:
        assert re.match(r"Model-written.* Confirm ", guide.source_note), guide.title


def test_compressed_guides_fit_the_download_budget(guides):
    payload = "".join(guide.model_dump_json() for guide in guides).encode()

    assert len(gzip.compress(payload)) <= MAX_COMPRESSED_BYTES
