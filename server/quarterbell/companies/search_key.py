import unicodedata


def build_search_key(text: str) -> str:
    """Remove case, accents, spaces and punctuation: "Estée Lauder" becomes "esteelauder"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))
