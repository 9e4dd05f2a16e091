"""The cases.csv of a data copy. It has the columns and words of js/domain/cases/caseCsv.js, so the app imports it."""

from collections.abc import Callable
from typing import Any

# Both languages are tested against vectors/case_labels.json.
CATEGORY_LABELS = {"PPV": "PPV", "SB": "SB", "injection": "Injection", "laser": "Laser", "other": "Other"}
ROLE_LABELS = {"primary": "Primary", "assisting": "Assisting"}
EYE_LABELS = {"right": "Right eye", "left": "Left eye", "both": "Both eyes"}
STEP_LABELS = {
    "scleral_buckle": "Buckle",
    "phaco_iol": "Phaco + IOL",
    "lensectomy": "Lensectomy",
    "secondary_iol": "Secondary IOL",
    "iol_exchange": "IOL exchange",
    "oil_removal": "Oil removal",
    "erm_peel": "ERM peel",
    "ilm_peel": "ILM peel",
    "membrane_peel": "Membrane peel",
    "retinectomy": "Retinectomy",
    "pfo": "PFO",
    "drainage": "Drainage",
    "endolaser": "Endolaser",
    "cryopexy": "Cryo",
    "fluid_air_exchange": "Fluid-air exchange",
    "gas": "Gas",
    "sf6": "SF6",
    "c3f8": "C3F8",
    "silicone_oil": "Oil",
    "injection": "Injection",
}
COMPLICATION_LABELS = {
    "iatrogenic_tear": "Iatrogenic tear",
    "lens_touch": "Lens touch",
    "capsule_rupture": "Capsule rupture",
    "retinal_touch": "Retinal touch",
    "choroidal_hemorrhage": "Choroidal hemorrhage",
    "dropped_lens_fragment": "Dropped lens fragment",
    "misplaced_infusion": "Misplaced infusion",
    "retinal_hemorrhage": "Retinal or subretinal hemorrhage",
    "other": "Other complication",
}
GROUP_LABELS = {
    "detachment": "Detachment",
    "complex_detachment": "Complex detachment",
    "buckle_alone": "Buckle alone",
    "macula": "Macula",
    "vitreous": "Vitreous and diabetic",
    "lens": "Lens",
    "laser": "Laser",
    "injection": "Injection",
    "other": "Other",
}
CREDIT_LABELS = {
    "vitrectomy": "Vitrectomy",
    "scleral_buckle": "Scleral buckle",
    "laser": "Lasers",
    "injection": "Injections",
    "rd_repair": "RD repair",
    "complex_rd_repair": "Complex RD repair",
    "macular_surgery": "Macular surgery",
    "endolaser_vitrectomy": "Vitrectomy with endolaser",
    "lens_surgery": "Lens and IOL surgery",
}


def join_labels(labels: dict[str, str], keys: list[str]) -> str:
    return "; ".join(label for key, label in labels.items() if key in keys)


def format_credits(requirement_keys: list[str]) -> str:
    return join_labels(CREDIT_LABELS, requirement_keys) or "Nothing"


# Each function reads a row of the "cases" data set.
COLUMNS: dict[str, Callable[[dict[str, Any]], str | None]] = {
    "Date": lambda case: case["surgery_date"],
    "Procedure": lambda case: case["procedure_name"],
    "Category": lambda case: CATEGORY_LABELS[case["category"]],
    "CPT": lambda case: case["cpt_code"],
    "Diagnosis": lambda case: case["diagnosis"],
    "Role": lambda case: ROLE_LABELS[case["role"]],
    "Location": lambda case: case["location_name"],
    "Attending": lambda case: case["attending_name"],
    "Patient code": lambda case: case["patient_code"],
    "Steps": lambda case: join_labels(STEP_LABELS, case["step_keys"]),
    "Eye": lambda case: EYE_LABELS.get(case["eye"]),
    "Complications": lambda case: join_labels(COMPLICATION_LABELS, case["complication_keys"]),
    "Private note": lambda case: case["private_note"],
    "Custom procedure group": lambda case: GROUP_LABELS[case["group"]] if case["custom"] else None,
    "Custom procedure counts toward": lambda case: format_credits(case["requirement_keys"]) if case["custom"] else None,
}


def build_case_rows(cases: list[dict[str, Any]]) -> list[dict[str, Any]]:
    return [{header: get_cell(case) for header, get_cell in COLUMNS.items()} for case in cases]


def build_case_tables(cases: list[dict[str, Any]]) -> dict[str, list[dict[str, Any]]]:
    """Return the rows of each case file, by the file's name."""
    return {
        "cases": build_case_rows([case for case in cases if case["deleted_at"] is None]),
        "deleted_cases": build_case_rows([case for case in cases if case["deleted_at"] is not None]),
    }
