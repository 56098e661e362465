context: zero-doc
