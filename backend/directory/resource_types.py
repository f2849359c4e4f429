from dataclasses import dataclass
from pathlib import Path

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class ResourceType:
    label: str
    icon: str
    description: str
    # Position in the default order; 0 is the most useful.
    rank: int
    is_regional: bool = False


def _load_resource_types() -> dict[str, ResourceType]:
    entries = yaml.safe_load((DATA_DIRECTORY / "resource_types.yaml").read_bytes())
    return {
        key: ResourceType(**fields, rank=rank) for rank, (key, fields) in enumerate(entries.items())
    }


RESOURCE_TYPES = _load_resource_types()


def get_resource_type_choices() -> list[tuple[str, str]]:
    choices = [(key, resource_type.label) for key, resource_type in RESOURCE_TYPES.items()]
    return sorted(choices, key=lambda choice: choice[1])
