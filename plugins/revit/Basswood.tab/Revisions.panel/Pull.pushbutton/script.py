"""Add a Basswood revision to this model."""

import basswood_revit
from basswood_commands import pull_revision, run_command

run_command(pull_revision, basswood_revit)
