"""Logged activities, such as injections and didactics."""
