"""The app team's management of programs."""
