"""Send the selection to Basswood as a new revision."""

import basswood_rhino
from basswood_commands import push_selection, run_command

__commandname__ = "BasswoodPush"


def RunCommand(is_interactive):
    # type: (bool) -> int
    run_command(push_selection, basswood_rhino)
    return 0


if __name__ == "__main__":
    RunCommand(True)
