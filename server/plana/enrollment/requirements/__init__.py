"""The editor of a program's requirement targets."""
