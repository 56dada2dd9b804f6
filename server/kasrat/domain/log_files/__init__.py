"""Workout log CSV files: the exports of Strong, Hevy, FitNotes and Kasrat."""
