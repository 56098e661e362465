context: doc-project
