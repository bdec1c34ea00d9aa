"""Writes the OpenAPI document: `python -m tsela.openapi OUTPUT_PATH`."""

import json
from pathlib import Path

import typer
from slowapi import Limiter
from slowapi.util import get_remote_address

from tsela.app import define_api


def write_openapi_document(output_path: Path) -> None:
    document = define_api(Limiter(get_remote_address)).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    typer.run(write_openapi_document)
