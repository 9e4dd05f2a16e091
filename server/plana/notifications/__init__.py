"""Notifications, their per-user preferences, and weekly summaries."""
