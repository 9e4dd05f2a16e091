"""Read-only views of a program for its directors and coordinators."""
