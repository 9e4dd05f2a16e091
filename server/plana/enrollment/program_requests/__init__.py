"""Requests to the app team for a program that is not listed."""
