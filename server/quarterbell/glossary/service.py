from importlib.resources import files

from pydantic import TypeAdapter

from quarterbell.core.pagination import Page
from quarterbell.glossary.schemas import GlossaryTerm

# A symbolic link to the file that the app bundles.
GLOSSARY_FILE = files("quarterbell.glossary") / "glossary.json"


def list_glossary_terms() -> Page[GlossaryTerm]:
    return Page(items=TypeAdapter(list[GlossaryTerm]).validate_json(GLOSSARY_FILE.read_bytes()))
