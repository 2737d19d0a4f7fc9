"""Prints the OpenAPI document: `python -m quarterbell.openapi`."""

import json

from quarterbell.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
