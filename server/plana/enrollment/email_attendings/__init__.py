"""Attendings who answer requests from their mail. Each is a member whose user has no password."""
