"""Normalize "Last, First", "Miss" and bracketed annotations in the stored attending names.

No variation is deleted or moved. A case whose new name would match another member, or nobody, keeps its attending
through an override.
"""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

Normalizer = Callable[[str], str]

# Both rules are frozen here, because plana.directory.names can change again.
LETTER_FOLDING = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "ß": "ss", "æ": "ae", "œ": "oe"})
TITLES = "dr|doctor|prof|professor|mr|mrs|ms"
DEGREES = r"(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+"
SUFFIX = r"[, ]+(?:jr|sr|ii|iii|iv)\.?(?= ?,|$)"

SELECT_OWNERS = sa.text("SELECT variant, member_id FROM name_variations WHERE program_id = :program_id")
SELECT_SPELLINGS = sa.text("""
    SELECT attending_name FROM cases WHERE program_id = :program_id
    UNION SELECT faculty_name FROM memberships WHERE program_id = :program_id AND faculty_name IS NOT NULL
    UNION SELECT variant FROM name_variations WHERE program_id = :program_id
""")
INSERT_VARIATION = sa.text("""
    INSERT INTO name_variations (id, program_id, variant, member_id)
    VALUES (gen_random_uuid(), :program_id, :variant, :member_id)
""")
RENAME_CASES = sa.text("""
    UPDATE cases SET
        normalized_attending_name = :variant,
        has_attending_override = has_attending_override OR (attending_member_id = :unmatched_member_id) IS TRUE
    WHERE program_id = :program_id AND attending_name = :spelling
""")
SELECT_UNATTACHED_CASES = sa.text("""
    SELECT id FROM cases
    WHERE program_id = :program_id AND attending_name = :spelling
        AND attending_member_id IS NULL AND NOT has_attending_override AND deleted_at IS NULL
""")
# One statement for each case, so that each row gets its own synced_at, later than every device's cursor.
ATTACH_CASE = sa.text("""
    WITH clock AS (
        UPDATE programs
        SET last_synced_at = greatest(clock_timestamp(), last_synced_at) + interval '2 microseconds'
        WHERE id = :program_id
        RETURNING last_synced_at
    ), attached_case AS (
        UPDATE cases SET attending_member_id = :member_id, synced_at = last_synced_at - interval '1 microsecond'
        FROM clock WHERE id = :case_id
    )
    UPDATE feedback_requests SET attending_member_id = :member_id, status = 'pending', synced_at = last_synced_at
    FROM clock
    WHERE case_id = :case_id AND status = 'unrouted'
        AND NOT EXISTS (SELECT FROM faculty_admissions WHERE member_id = :member_id)
        AND EXISTS (
            SELECT FROM memberships
            WHERE id = :member_id AND user_id IS NOT NULL AND status = 'active' AND role IN ('attending', 'director')
        )
""")


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", re.sub("['‘’ʼ`´]", "", text))
    return " ".join(re.sub("[\u0300-\u036f]", "", decomposed).lower().translate(LETTER_FOLDING).split())


def normalize_with_old_rule(name: str) -> str:
    text = re.sub(f"^(?:(?:{TITLES})[. ]+)+(?=[^. ])", "", fold_text(name))
    return re.sub(r"[\W_]+", " ", re.sub(f"{DEGREES}$", "", text)).strip()


def normalize_with_new_rule(name: str) -> str:
    text = " ".join(re.sub(r"(?!^)(?:\([^()]*\)|\[[^\[\]]*\])", " ", fold_text(name)).split())
    text = re.sub(f"{DEGREES}(?= ?,|$)", "", text)
    text = re.sub(f"(^|, ?)(?:(?:{TITLES}|miss)[. ]+)+(?=[^. ])", r"\1", text)
    surname, _, given_names = re.sub(SUFFIX, "", text).partition(",")
    return re.sub(r"[\W_]+", " ", " ".join([given_names, surname, *re.findall(SUFFIX, text)])).strip()


def add_variations(program_id: UUID, owner_ids_by_variant: dict[str, set[UUID | None]]) -> None:
    """Link each variant whose spellings all had the same owner. Any other link would widen that owner's access."""
    for variant, (owner_id, *other_owner_ids) in owner_ids_by_variant.items():
        if owner_id and not other_owner_ids:
            op.execute(INSERT_VARIATION.bindparams(program_id=program_id, variant=variant, member_id=owner_id))


def load_owner_ids(program_id: UUID) -> dict[str, UUID]:
    return {row.variant: row.member_id for row in op.get_bind().execute(SELECT_OWNERS, {"program_id": program_id})}


def attach_cases(program_id: UUID, spelling: str, member_id: UUID) -> None:
    for case_id in op.get_bind().scalars(SELECT_UNATTACHED_CASES, {"program_id": program_id, "spelling": spelling}):
        op.execute(ATTACH_CASE.bindparams(program_id=program_id, case_id=case_id, member_id=member_id))


def renormalize_program(program_id: UUID, normalize_before: Normalizer, normalize_after: Normalizer) -> None:
    spellings = op.get_bind().scalars(SELECT_SPELLINGS, {"program_id": program_id}).all()
    previous_owner_ids = load_owner_ids(program_id)
    owner_ids_by_new_variant = defaultdict(set)
    for spelling in spellings:
        variant = normalize_after(spelling)
        if variant and variant not in previous_owner_ids:
            owner_ids_by_new_variant[variant].add(previous_owner_ids.get(normalize_before(spelling)))
    add_variations(program_id, owner_ids_by_new_variant)

    owner_ids = load_owner_ids(program_id)
    for spelling in spellings:
        previous_variant, variant = normalize_before(spelling), normalize_after(spelling)
        if variant == previous_variant:
            continue
        previous_owner_id, owner_id = previous_owner_ids.get(previous_variant), owner_ids.get(variant)
        op.execute(
            RENAME_CASES.bindparams(
                program_id=program_id,
                spelling=spelling,
                variant=variant,
                unmatched_member_id=None if owner_id == previous_owner_id else previous_owner_id,
            )
        )
        if owner_id:
            attach_cases(program_id, spelling, owner_id)


def renormalize_names(normalize_before: Normalizer, normalize_after: Normalizer) -> None:
    for program_id in op.get_bind().scalars(sa.text("SELECT id FROM programs ORDER BY id FOR NO KEY UPDATE")):
        renormalize_program(program_id, normalize_before, normalize_after)


def upgrade() -> None:
    renormalize_names(normalize_with_old_rule, normalize_with_new_rule)


def downgrade() -> None:
    renormalize_names(normalize_with_new_rule, normalize_with_old_rule)
