"""A program's operating locations."""
