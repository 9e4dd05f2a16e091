"""The built website."""
