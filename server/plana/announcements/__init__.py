"""Announcements and release notes from the app team."""
