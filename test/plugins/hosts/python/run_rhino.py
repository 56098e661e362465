"""Usage: run_rhino.py PACKAGE_DIRECTORY KEY STEP... Runs commands in a millimetre document, and prints a JSON report."""

import json
import runpy
import sys
from pathlib import Path
from types import SimpleNamespace

import rhino_geometry as Geometry
from dotnet import create_enum, register_module
from geometry import Vector, create_box, list_coordinates, translate_faces

METRES_PER_UNIT = {"Meters": 1, "Millimeters": 0.001}

package_directory, key, *steps = sys.argv[1:]
(commands_directory,) = Path(package_directory).glob("Basswood {*}/dev")
messages = []


class InstanceObject:
    pass


class ObjectAttributes(dict):
    Name = None
    SetUserString, GetUserString = dict.__setitem__, dict.get

    def DrawColor(self, document):
        return self.ObjectColor


class Document:
    ModelUnitSystem, ModelAbsoluteTolerance = "Millimeters", 0.001
    CreateDefaultAttributes = ObjectAttributes
    Views = SimpleNamespace(Redraw=lambda: None)

    def __init__(self):
        self.Objects, self.rhino_objects, self.undo_step_count, self.is_recording = self, [], 0, False

    def BeginUndoRecord(self, description):
        self.is_recording = True
        return 1

    def EndUndoRecord(self, serial_number):
        self.is_recording = False
        self.undo_step_count += 1

    def Add(self, geometry, attributes):
        assert self.is_recording
        self.rhino_objects.append(SimpleNamespace(Geometry=geometry, Attributes=attributes))
        return len(self.rhino_objects)

    AddCurve = Add

    def GetSelectedObjects(self, include_lights, include_grips):
        return self.rhino_objects


def edit_model():
    sofa = next(entry for entry in document.rhino_objects if entry.Attributes.Name == "Sofa")
    sofa.Geometry = Geometry.Brep(translate_faces(sofa.Geometry.faces, Vector(1500, 250, 0)))
    attributes = ObjectAttributes()
    attributes.Name = "Annexe à l’est"
    box = Geometry.Brep(create_box(Vector(20000, 5000, 1000), Vector(2000, 3000, 4000)))
    document.rhino_objects.append(SimpleNamespace(Geometry=box, Attributes=attributes))


document = Document()
register_module("scriptcontext", doc=document)
register_module(
    "Rhino",
    Geometry=Geometry,
    DocObjects=SimpleNamespace(InstanceObject=InstanceObject, ObjectColorSource=create_enum("ColorFromObject")),
    UnitSystem=create_enum("Meters"),
    RhinoMath=SimpleNamespace(UnitScale=lambda source, target: METRES_PER_UNIT[source] / METRES_PER_UNIT[target]),
)
register_module(
    "rhinoscriptsyntax",
    StringBox=lambda message, default_value, title: key,
    ListBox=lambda items, message, title, default: default,
    MessageBox=lambda message, buttons, title: messages.append(message),
)
sys.path.append(str(commands_directory))

for step in steps:
    if step == "Edit":
        edit_model()
    else:
        runpy.run_path(str(commands_directory / ("Basswood%s_cmd.py" % step)))["RunCommand"](True)

shapes = [entry.Geometry for entry in document.rhino_objects if not isinstance(entry.Geometry, Geometry.Curve)]
objects = [{"form": type(shape).__name__, "coordinates": list_coordinates(shape.faces)} for shape in shapes]
print(json.dumps({"messages": messages, "undoStepCount": document.undo_step_count, "objects": objects}))
