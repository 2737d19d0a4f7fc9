"""Loads the prose of the sample calls."""

import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel


class Paragraph(BaseModel):
    text: list[str] = []
    beat: list[str] = []
    miss: list[str] = []


class Exchange(BaseModel):
    question: str
    answer: str
    addition: str


class Sector(BaseModel):
    keywords: list[str]
    customers: str
    units: list[str]
    initiative: str
    highlight: str
    risk: str


class Script(BaseModel):
    remarks: dict[str, list[Paragraph]]
    questions: dict[str, list[Exchange]]
    sectors: list[Sector]
    first_names: list[str]
    last_names: list[str]
    firms: list[str]
    regions: list[str]

    def get_sector(self, industry: str) -> Sector:
        return next(
            sector
            for sector in self.sectors
            if any(keyword in industry.lower() for keyword in sector.keywords)
        )


@cache
def load_script() -> Script:
    return Script.model_validate(
        {"remarks": _read_toml("remarks"), "questions": _read_toml("questions")}
        | _read_toml("sectors")
        | _read_toml("people")
    )


def _read_toml(name: str) -> dict[str, object]:
    return tomllib.loads(Path(__file__).with_name(f"{name}.toml").read_text(encoding="utf-8"))
