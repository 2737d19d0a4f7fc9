"""Finds the `routes`, `models` and `tasks` modules of the feature packages."""

import importlib
from pathlib import Path
from types import ModuleType

from fastapi import APIRouter


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `quarterbell.<feature>.<module_name>` for each feature that has the module."""
    paths = sorted(Path(__file__).parent.glob(f"*/{module_name}.py"))
    return [
        importlib.import_module(f"quarterbell.{path.parent.name}.{module_name}") for path in paths
    ]


def list_routers() -> list[APIRouter]:
    return [module.router for module in import_feature_modules("routes")]
