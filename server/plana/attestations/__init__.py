"""Signed logs: a fellow's request, the director's signature on a snapshot, and its public verification."""
