"""Adds a revision to a project."""

import os
import shutil
import tempfile
from functools import partial

from pyrevit import DB

import basswood_revit_family as families
from basswood_objects import add_richest_form, format_tag
from basswood_revit_api import Transaction, create_point
from basswood_revit_native import create_floor, create_wall


class RevisionBuilder(object):
    def __init__(self, document, payload):
        # type: (DB.Document, dict) -> None
        self.document = document
        self.payload = payload
        self.template_path = families.find_template(document.Application)

    def add_objects(self):
        # type: () -> list[str]
        """Adds every object as one undo step. Returns notes for the user."""
        builders = [
            ("wall", self.add_wall),
            ("floor", self.add_floor),
            ("prism", partial(self.add_family, families.add_extrusion)),
            ("faces", partial(self.add_family, families.add_free_form)),
            ("triangles", partial(self.add_family, families.add_direct_shape)),
        ]
        group = DB.TransactionGroup(self.document, "Pull Basswood rev %d" % self.payload["number"])
        group.Start()
        try:
            return [note for entry in self.payload["objects"] for note in add_richest_form(entry, builders)]
        finally:
            group.Assimilate()

    def add_wall(self, payload_object):
        # type: (dict) -> None
        with Transaction(self.document):
            self.tag_element(create_wall(self.document, payload_object["wall"]), payload_object)

    def add_floor(self, payload_object):
        # type: (dict) -> None
        with Transaction(self.document):
            self.tag_element(create_floor(self.document, payload_object["floor"]), payload_object)

    def add_family(self, add_geometry, payload_object):
        # type: (Callable, dict) -> None
        base_point = create_point([min(payload_object["vertices"][axis::3]) for axis in range(3)])
        base_name = u"Basswood %s rev %d" % (payload_object["name"], self.payload["number"])
        directory = tempfile.mkdtemp()
        try:
            path = os.path.join(directory, families.choose_family_name(self.document, base_name) + ".rfa")
            family_document = self.document.Application.NewFamilyDocument(self.template_path)
            families.save_family(family_document, payload_object, add_geometry, base_point, path)
            with Transaction(self.document):
                self.tag_element(families.place_family(self.document, path, base_point), payload_object)
        finally:
            shutil.rmtree(directory, ignore_errors=True)

    def tag_element(self, element, payload_object):
        # type: (DB.Element, dict) -> None
        comments = element.get_Parameter(DB.BuiltInParameter.ALL_MODEL_INSTANCE_COMMENTS)
        comments.Set(format_tag(self.payload["number"], payload_object))
