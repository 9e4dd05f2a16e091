"""Replication of a fellow's records between the server and their devices."""
