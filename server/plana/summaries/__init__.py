"""The weekly summary mail."""
