"""The event log: the changes that a restored backup must not undo, kept outside the database."""
