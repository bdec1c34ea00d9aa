"""Directories that development tools share."""

from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
