"""The rules that the app also implements, tested against the same vector files."""

import pytest

from plana.core.deidentification import find_identifier
from plana.directory.names import normalize_name
from tests.vectors import load_vectors


@pytest.mark.parametrize("text", load_vectors("deidentification")["accepted"])
def test_retina_shorthand_is_not_an_identifier(text):
    assert not find_identifier(text)


@pytest.mark.parametrize("text", load_vectors("deidentification")["rejected"])
def test_dates_and_record_numbers_are_identifiers(text):
    assert find_identifier(text)


@pytest.mark.parametrize("vector", load_vectors("attending_names"), ids=lambda vector: vector["input"])
def test_attending_name_is_normalized(vector):
    assert normalize_name(vector["input"]) == vector["expected"]
