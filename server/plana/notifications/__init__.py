"""Notifications, their per-user preferences, and logging reminders."""
