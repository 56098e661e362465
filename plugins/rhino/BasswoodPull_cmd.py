"""Add a Basswood revision to this model."""

import basswood_rhino
from basswood_commands import pull_revision, run_command

__commandname__ = "BasswoodPull"


def RunCommand(is_interactive):
    # type: (bool) -> int
    run_command(pull_revision, basswood_rhino)
    return 0


if __name__ == "__main__":
    RunCommand(True)
