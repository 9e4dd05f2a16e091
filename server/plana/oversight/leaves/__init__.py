"""The leaves that staff record for a fellow."""
