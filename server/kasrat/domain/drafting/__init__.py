"""Rules of the AI drafter: what the model is told, and what is made of its reply."""
