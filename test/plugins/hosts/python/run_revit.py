"""Usage: run_revit.py PACKAGE_DIRECTORY KEY STEP... Presses the extension's buttons, and prints a JSON report."""

import json
import runpy
import sys
from pathlib import Path
from types import SimpleNamespace

import revit_db as DB
from dotnet import register_module
from geometry import Vector, create_box, extrude_loops, list_coordinates, translate_faces

FEET_PER_METRE = 3.280839895

package_directory, key, *steps = sys.argv[1:]
extension_directory = Path(package_directory, "Basswood.extension")
saved_families, messages = {}, []


class Document:
    def __init__(self):
        self.elements, self.is_modifiable, self.undo_step_count = [], False, 0
        self.Create = self.FamilyCreate = self

    def GetElement(self, element_id):
        return self.elements[element_id]


class FamilyDocument(Document):
    def __init__(self, template_path):
        super().__init__()
        self.OwnerFamily = SimpleNamespace(FamilyCategory="OST_GenericModel")

    def NewExtrusion(self, is_solid, profile, plane, height):
        loops = [[start for start, _ in curves] for curves in profile]
        return DB.Extrusion(self, faces=extrude_loops(loops, plane.Normal * height))

    def SaveAs(self, path):
        assert not self.is_modifiable
        Path(path).touch()
        saved_families[path] = self

    def Close(self, should_save):
        assert not self.is_modifiable


class Project(Document):
    accepts_openings = True
    Application = SimpleNamespace(FamilyTemplatePath=package_directory, NewFamilyDocument=FamilyDocument)

    def __init__(self):
        super().__init__()
        self.is_modifiable = True
        DB.Level(self, ProjectElevation=9)
        DB.Level(self, ProjectElevation=-2)
        DB.WallType(self)
        DB.FloorType(self)
        self.is_modifiable = False

    def Regenerate(self):
        assert self.is_modifiable

    def LoadFamily(self, path, reference):
        symbol = DB.FamilySymbol(self, source=saved_families[path])
        reference.Value = DB.Family(self, Name=Path(path).stem, symbol=symbol)

    def NewFamilyInstance(self, point, symbol, structural_type):
        assert symbol.is_active
        (shape,) = symbol.source.elements
        form = "%s family with %s" % (symbol.source.OwnerFamily.FamilyCategory, type(shape).__name__)
        return DB.FamilyInstance(self, form=form, faces=translate_faces(shape.faces, point))

    def NewOpening(self, wall, first_corner, second_corner):
        assert self.accepts_openings, "The opening is not valid."
        wall.openings.append((first_corner, second_corner))


def list_model_elements():
    return [element for element in project.elements if isinstance(element, (DB.Wall, DB.Floor, DB.FamilyInstance))]


def edit_model():
    project.is_modifiable = True
    sofa = next(element for element in list_model_elements() if "Furniture" in element.form)
    sofa.faces = translate_faces(sofa.faces, Vector(1.5, 0.25, 0) * FEET_PER_METRE)
    box = create_box(Vector(20, 5, 1) * FEET_PER_METRE, Vector(2, 3, 4) * FEET_PER_METRE)
    DB.FamilyInstance(project, Name="Annexe à l’est", form="Box", faces=box)
    project.is_modifiable = False


project = Project()
selection = SimpleNamespace(GetElementIds=lambda: [element.Id for element in list_model_elements()])
forms = SimpleNamespace(
    ask_for_string=lambda prompt, title: key,
    ask_for_one_item=lambda items, default, prompt, title: default,
    pick_file=lambda file_ext, title: "Allgemeines Modell.rft",
    alert=lambda message, title, warn_icon: messages.append(message),
)
revit = SimpleNamespace(doc=project, uidoc=SimpleNamespace(Selection=selection))
register_module("pyrevit", DB=DB, forms=forms, revit=revit)
sys.path.append(str(extension_directory / "lib"))

for step in steps:
    if step == "Edit":
        edit_model()
    elif step == "RefuseOpenings":
        project.accepts_openings = False
    else:
        runpy.run_path(str(next(extension_directory.glob("*.tab/*.panel/%s.pushbutton/script.py" % step))))

objects = [{"form": element.form, "coordinates": list_coordinates(element.faces)} for element in list_model_elements()]
print(json.dumps({"messages": messages, "undoStepCount": project.undo_step_count, "objects": objects}))
