"""Logged surgical cases."""
