"""Revit as a host of basswood_commands."""

from pyrevit import forms, revit

from basswood_revit_pull import RevisionBuilder
from basswood_revit_push import read_elements

NAME = "Revit"
DIALOG_TITLE = "Basswood"


def ask_text(prompt):
    # type: (str) -> str | None
    return forms.ask_for_string(prompt=prompt, title=DIALOG_TITLE)


def choose_item(prompt, labels):
    # type: (str, list[str]) -> str | None
    return forms.ask_for_one_item(labels, default=labels[0], prompt=prompt, title=DIALOG_TITLE)


def show_message(message):
    # type: (str) -> None
    forms.alert(message, title=DIALOG_TITLE, warn_icon=False)


def add_revision(payload):
    # type: (dict) -> list[str]
    return RevisionBuilder(revit.doc, payload).add_objects()


def read_selection():
    # type: () -> tuple[list[dict], list[dict]]
    return list(read_elements(revit.doc, revit.uidoc.Selection.GetElementIds())), []
