"""Registration, invitations, join requests, member changes and program administration."""
