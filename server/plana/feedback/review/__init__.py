"""The director's review of the program's feedback."""
