"""Connect to a Basswood scene with a pasted key."""

import basswood_rhino
from basswood_commands import connect_scene, run_command

__commandname__ = "BasswoodConnect"


def RunCommand(is_interactive):
    # type: (bool) -> int
    run_command(connect_scene, basswood_rhino)
    return 0


if __name__ == "__main__":
    RunCommand(True)
