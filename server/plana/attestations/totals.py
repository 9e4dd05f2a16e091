"""The totals of a signed log. The server computes them, so no client can choose what a verification link shows."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from plana.attestations.schemas import SignedTotal
from plana.logbook.cases.models import CaseRole, StepKey
from plana.logbook.log_records import LogRecords

# js/domain/operations/steps.js has the same credits. Both are tested from vectors/step_credits.json.
STEP_CREDITS = {
    StepKey.SCLERAL_BUCKLE: "scleral_buckle",
    StepKey.PHACO_IOL: "lens_surgery",
    StepKey.LENSECTOMY: "lens_surgery",
    StepKey.SECONDARY_IOL: "lens_surgery",
    StepKey.IOL_EXCHANGE: "lens_surgery",
    StepKey.ERM_PEEL: "macular_surgery",
    StepKey.ILM_PEEL: "macular_surgery",
}
# By requirement key. The rows are the same for every program, because their readers are outside it.
TOTAL_LABELS = {
    "vitrectomy": "Vitrectomy",
    "scleral_buckle": "Scleral buckle",
    "rd_repair": "Retinal detachment repair",
    "macular_surgery": "Macular surgery",
    "lens_surgery": "Lens surgery",
}


def get_requirement_keys(procedure_keys: Iterable[str], step_keys: Iterable[StepKey]) -> set[str]:
    return {*procedure_keys, *(STEP_CREDITS[key] for key in step_keys if key in STEP_CREDITS)}


def build_total(label: str, role_counts: Counter[CaseRole]) -> SignedTotal:
    return SignedTotal(label=label, primary=role_counts[CaseRole.PRIMARY], assisting=role_counts[CaseRole.ASSISTING])


def compute_totals(records: LogRecords) -> list[SignedTotal]:
    procedure_keys = {str(procedure.id): procedure.requirement_keys for procedure in records.procedures}
    case_counts = Counter((case["procedureId"], tuple(case["stepKeys"]), case["role"]) for case in records.cases)
    role_counts: Counter[CaseRole] = Counter()
    role_counts_by_key: defaultdict[str, Counter[CaseRole]] = defaultdict(Counter)
    for (procedure_id, step_keys, role), case_count in case_counts.items():
        role_counts[role] += case_count
        for key in get_requirement_keys(procedure_keys[procedure_id], step_keys):
            role_counts_by_key[key][role] += case_count
    requirement_totals = [build_total(label, role_counts_by_key[key]) for key, label in TOTAL_LABELS.items()]
    return [build_total("All cases", role_counts), *requirement_totals]
