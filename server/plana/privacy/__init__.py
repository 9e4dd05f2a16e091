"""Requests for a data copy or for account deletion."""
