"""The test vectors that the app's tests also read."""

import json
from pathlib import Path


def load_vectors(name):
    return json.loads((Path(__file__).parents[2] / "vectors" / f"{name}.json").read_text(encoding="utf-8"))
