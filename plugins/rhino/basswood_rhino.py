"""Rhino as a host of basswood_commands."""

import Rhino
import rhinoscriptsyntax
import scriptcontext

from basswood_rhino_pull import RevisionBuilder
from basswood_rhino_push import read_selected_objects

NAME = "Rhino"
DIALOG_TITLE = "Basswood"


def get_units_per_metre():
    # type: () -> float
    return Rhino.RhinoMath.UnitScale(Rhino.UnitSystem.Meters, scriptcontext.doc.ModelUnitSystem)


def ask_text(prompt):
    # type: (str) -> str | None
    return rhinoscriptsyntax.StringBox(prompt, None, DIALOG_TITLE)


def choose_item(prompt, labels):
    # type: (str, list[str]) -> str | None
    return rhinoscriptsyntax.ListBox(labels, prompt, DIALOG_TITLE, labels[0])


def show_message(message):
    # type: (str) -> None
    rhinoscriptsyntax.MessageBox(message, 0, DIALOG_TITLE)


def add_revision(payload):
    # type: (dict) -> list[str]
    return RevisionBuilder(scriptcontext.doc, payload, get_units_per_metre()).add_objects()


def read_selection():
    # type: () -> tuple[list[dict], list[dict]]
    return read_selected_objects(scriptcontext.doc, get_units_per_metre())
