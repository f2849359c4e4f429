from functools import cache
from pathlib import Path
from typing import Any

import yaml

from generation.catalog.schema import Catalog, Vocabulary

CATALOG_DIRECTORY = Path(__file__).parent


def read_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)


@cache
def load_catalog() -> Catalog:
    """Steps keep the order of the file names and of the entries in each file."""
    paths = sorted((CATALOG_DIRECTORY / "steps").glob("*.yaml"))
    return Catalog(
        phone_lines=read_yaml(CATALOG_DIRECTORY / "phone_lines.yaml"),
        notices=read_yaml(CATALOG_DIRECTORY / "notices.yaml"),
        steps=tuple(step for path in paths for step in read_yaml(path)),
    )


@cache
def load_vocabulary() -> Vocabulary:
    return Vocabulary.model_validate(read_yaml(CATALOG_DIRECTORY / "vocabulary.yaml"))
