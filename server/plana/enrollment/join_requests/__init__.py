"""Joining a program, and the staff's answers to join requests."""
