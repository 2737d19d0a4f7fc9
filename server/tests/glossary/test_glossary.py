import json
from collections import Counter
from pathlib import Path

APP_DATA_DIRECTORY = Path(__file__).parents[3] / "src" / "data"
TERMS = json.loads((APP_DATA_DIRECTORY / "glossary.json").read_bytes())
INDUSTRIES = json.loads((APP_DATA_DIRECTORY / "glossaryIndustries.json").read_bytes())


def test_api_serves_the_terms_that_the_app_bundles(client):
    assert client.get("/glossary").json() == {"items": TERMS, "nextCursor": None}


def test_at_least_28_industries_have_six_terms_each():
    term_counts = Counter(term["industry"] for term in TERMS)

    assert len(term_counts) >= 28
    assert min(term_counts.values()) >= 6


def test_term_ids_are_unique():
    assert len({term["id"] for term in TERMS}) == len(TERMS)


def test_industry_list_matches_the_terms():
    assert {industry["name"] for industry in INDUSTRIES} == {term["industry"] for term in TERMS}


def test_provider_industry_maps_to_one_industry():
    names = [name for industry in INDUSTRIES for name in industry["providerIndustries"]]

    assert len(set(names)) == len(names)
