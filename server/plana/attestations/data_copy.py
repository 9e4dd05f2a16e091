"""Signed logs in a data copy."""

from typing import Any

Row = dict[str, Any]


def list_case_rows(attestation: Row) -> list[Row]:
    records = attestation["records"]
    names = {row["id"]: row["name"] for row in (*records["procedures"], *records["locations"])}
    return [
        {
            "attestation_id": attestation["id"],
            "date": case["surgeryDate"],
            "procedure": names[case["procedureId"]],
            "steps": "; ".join(case["stepKeys"]),
            "role": case["role"],
            "location": names[case["locationId"]],
            "attending": case["attendingName"],
        }
        for case in reversed(records["cases"])
    ]


def build_summary_row(attestation: Row) -> Row:
    totals = {
        f"{row['label']}, {role}": row[role] for row in attestation["totals"] for role in ("primary", "assisting")
    }
    return {name: value for name, value in attestation.items() if name not in ("totals", "records")} | totals


def build_attestation_tables(attestations: list[Row]) -> dict[str, list[Row]]:
    """Return the rows of the CSV files, by file name. A whole snapshot exceeds the size of a spreadsheet's cell."""
    return {
        "attestations": [build_summary_row(attestation) for attestation in attestations],
        "signed_cases": [row for attestation in attestations for row in list_case_rows(attestation)],
    }
