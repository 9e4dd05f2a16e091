"""Feedback requests and their answers."""
