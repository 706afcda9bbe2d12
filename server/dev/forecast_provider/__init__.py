"""A fake forecast provider that speaks the real wire format."""
