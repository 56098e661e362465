"""Connect to a Basswood scene with a pasted key."""

import basswood_revit
from basswood_commands import connect_scene, run_command

run_command(connect_scene, basswood_revit)
