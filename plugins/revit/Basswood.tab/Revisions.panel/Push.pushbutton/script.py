"""Send the selection to Basswood as a new revision."""

import basswood_revit
from basswood_commands import push_selection, run_command

run_command(push_selection, basswood_revit)
