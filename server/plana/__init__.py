"""Plana's API server."""
