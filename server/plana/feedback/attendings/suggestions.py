"""Likely members for an unlinked name. A suggestion links nothing: the director decides."""

from collections.abc import Iterable, Mapping
from difflib import SequenceMatcher
from uuid import UUID

MIN_SIMILARITY = 0.75
MAX_SUGGESTIONS = 3
# Initials identify a person less reliably than a misspelled name does.
INITIALS_SIMILARITY = MIN_SIMILARITY


def compute_similarity(variant: str, known_variant: str) -> float:
    """Compare two non-empty normalized names as whole names in any word order, as surnames, and as initials."""
    words, known_words = variant.split(), known_variant.split()
    if len(known_words) > 1 and "".join(words) == "".join(word[0] for word in known_words):
        return INITIALS_SIMILARITY
    pairs = [(variant, known_variant), ("".join(sorted(words)), "".join(sorted(known_words)))]
    name_similarity = max(SequenceMatcher(None, first, second).ratio() for first, second in pairs)
    return max(name_similarity, SequenceMatcher(None, words[-1], known_words[-1]).ratio())


def suggest_members(variant: str, variants_by_member_id: Mapping[UUID, Iterable[str]]) -> list[UUID]:
    """Return the members whose known variants resemble `variant`, most similar first."""
    similarities = {
        member_id: max((compute_similarity(variant, known) for known in known_variants if known), default=0)
        for member_id, known_variants in variants_by_member_id.items()
    }
    member_ids = [member_id for member_id, similarity in similarities.items() if similarity >= MIN_SIMILARITY]
    return sorted(member_ids, key=lambda member_id: -similarities[member_id])[:MAX_SUGGESTIONS]
