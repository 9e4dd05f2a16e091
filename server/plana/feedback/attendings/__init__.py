"""Links between typed attending names and faculty members."""
