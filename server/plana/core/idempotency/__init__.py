"""Retries of a write whose response was lost."""
