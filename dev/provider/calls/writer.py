"""Composes a sample call in the provider's format."""

from dev.provider.calls.figures import build_figures, is_miss
from dev.provider.calls.script import Exchange, load_script
from dev.provider.companies import SampleCompany, create_random
from dev.provider.reports import SampleReport

EXECUTIVE_TITLES = {
    "host": "Vice President, Investor Relations",
    "chief_executive": "Chief Executive Officer",
    "finance_chief": "Chief Financial Officer",
}
OPERATOR = "Operator"
REMARKS_SESSION = "management_discussion"
QUESTIONS_SESSION = "question_answer"
# Exchanges about the company, a business unit and a region in a call of normal length.
EXCHANGE_COUNTS = {"company": 8, "unit": 6, "region": 2}
QUESTIONS_PER_ANALYST = 2


class CallWriter:
    def __init__(self, company: SampleCompany, report: SampleReport) -> None:
        self._script = load_script()
        self._sector = self._script.get_sector(company.industry)
        self._random = create_random(company.issuer_symbol, "call", report.year, report.quarter)
        self._is_miss = is_miss(report)
        self._speeches: list[dict[str, object]] = []

        names = self._generate_names(company)
        self._executives = dict(zip(EXECUTIVE_TITLES, names, strict=False))
        analyst_names = names[len(EXECUTIVE_TITLES) :]
        self._analyst_firms = dict(zip(analyst_names, self._script.firms, strict=False))

        self._values = build_figures(company, report) | self._executives
        self._values |= {"company": company.name.rstrip("."), **self._sector.model_dump()}
        self._values |= {f"unit_{index}": unit for index, unit in enumerate(self._sector.units)}
        for position, name in self._executives.items():
            self._values[f"{position}_first_name"] = name.split()[0]
        self._values["highlight"] = self._sector.highlight.format_map(self._values)

    def write_call(self, *, is_extended: bool) -> dict[str, object]:
        """Return `participant` and `transcript`. An extended call has every exchange."""
        self._add_remarks(OPERATOR, "operator", REMARKS_SESSION)
        for position, name in self._executives.items():
            self._add_remarks(name, position, REMARKS_SESSION)
        self._add_questions(self._choose_exchanges(is_extended))
        self._add_remarks(self._executives["chief_executive"], "closing", QUESTIONS_SESSION)
        participants = [
            {"name": name, "description": EXECUTIVE_TITLES[position], "role": "executive"}
            for position, name in self._executives.items()
        ] + [
            {"name": name, "description": firm, "role": "analyst"}
            for name, firm in self._analyst_firms.items()
        ]
        return {"participant": participants, "transcript": self._speeches}

    def _generate_names(self, company: SampleCompany) -> list[str]:
        random = create_random(company.issuer_symbol, "people")
        name_count = len(EXECUTIVE_TITLES) + len(self._script.firms)
        first_names = random.sample(self._script.first_names, name_count)
        last_names = random.sample(self._script.last_names, name_count)
        return [" ".join(parts) for parts in zip(first_names, last_names, strict=True)]

    def _choose_exchanges(self, is_extended: bool) -> list[tuple[Exchange, str]]:
        topics = {"company": [""], "unit": self._sector.units, "region": self._script.regions}
        chosen = []
        for kind, exchanges in self._script.questions.items():
            if is_extended:
                chosen += [(exchange, topic) for exchange in exchanges for topic in topics[kind]]
            else:
                sample = self._random.sample(exchanges, EXCHANGE_COUNTS[kind])
                chosen += [(exchange, self._random.choice(topics[kind])) for exchange in sample]
        self._random.shuffle(chosen)
        return chosen

    def _add_questions(self, exchanges: list[tuple[Exchange, str]]) -> None:
        analysts = list(self._analyst_firms)
        for index, (exchange, topic) in enumerate(exchanges):
            analyst = analysts[index // QUESTIONS_PER_ANALYST % len(analysts)]
            self._values |= {
                "analyst": analyst,
                "firm": self._analyst_firms[analyst].rstrip("."),
                "topic": topic,
            }
            if index % QUESTIONS_PER_ANALYST == 0:
                self._add_remarks(OPERATOR, "introduction", QUESTIONS_SESSION)
            for name, text in (
                (analyst, exchange.question),
                (self._executives["chief_executive"], exchange.answer),
                (self._executives["finance_chief"], exchange.addition),
            ):
                self._add_speech(name, [text], QUESTIONS_SESSION)

    def _add_remarks(self, name: str, part: str, session: str) -> None:
        templates = [
            self._random.choice(
                paragraph.text or (paragraph.miss if self._is_miss else paragraph.beat)
            )
            for paragraph in self._script.remarks[part]
        ]
        self._add_speech(name, templates, session)

    def _add_speech(self, name: str, templates: list[str], session: str) -> None:
        paragraphs = [template.format_map(self._values) for template in templates]
        self._speeches.append({"name": name, "session": session, "speech": paragraphs})
