from quarterbell.core.schemas import ApiModel


class GlossaryTerm(ApiModel):
    id: str
    industry: str
    name: str
    abbreviation: str
    definition: str
    formula: str | None
