"""Invitations to a program, and their single-use codes."""
