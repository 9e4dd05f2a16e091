"""Deterministic demo data, dated relative to today."""
