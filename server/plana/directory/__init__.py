"""The models of users, programs, memberships and faculty names."""
