"""Creates a loadable family for one object."""

import os
import re

import clr
from pyrevit import DB, forms
from System.Collections.Generic import IList, List

from basswood_client import PluginError
from basswood_objects import split_list
from basswood_revit_api import Transaction, append_polygon, convert_to_feet, create_point, list_elements

TEMPLATE_NAMES = ("Metric Generic Model.rft", "Generic Model.rft")
# Stairs are a system family, so they stay generic models.
CATEGORIES = {
    "door": DB.BuiltInCategory.OST_Doors,
    "window": DB.BuiltInCategory.OST_Windows,
    "column": DB.BuiltInCategory.OST_Columns,
    "furniture": DB.BuiltInCategory.OST_Furniture,
}


def find_template(application):
    # type: (Application) -> str
    """Asks the user when the template has a localized name."""
    for directory, _, file_names in os.walk(application.FamilyTemplatePath):
        for name in TEMPLATE_NAMES:
            if name in file_names:
                return os.path.join(directory, name)
    path = forms.pick_file(file_ext="rft", title="Choose the Generic Model family template")
    if not path:
        raise PluginError("Nothing was pulled: Basswood needs the Generic Model family template.")
    return path


def add_extrusion(family_document, payload_object, base_point):
    # type: (DB.Document, dict, DB.XYZ) -> None
    prism = payload_object["prism"]
    origin = create_point(prism["origin"]) - base_point
    x_axis, y_axis = DB.XYZ(*prism["xAxis"]), DB.XYZ(*prism["yAxis"])
    profile = DB.CurveArrArray()
    for loop in prism["loops"]:
        corners = split_list([convert_to_feet(metres) for metres in loop["points"]], 2)
        profile.Append(append_polygon(DB.CurveArray(), [origin + x_axis * x + y_axis * y for x, y in corners]))
    plane = DB.SketchPlane.Create(family_document, DB.Plane.CreateByOriginAndBasis(origin, x_axis, y_axis))
    family_document.FamilyCreate.NewExtrusion(True, profile, plane, convert_to_feet(prism["height"]))


def build_shape(payload_object, base_point, faces, target, fallback):
    # type: (dict, DB.XYZ, list[list[list[int]]], object, object) -> List[DB.GeometryObject]
    points = [create_point(vertex) - base_point for vertex in split_list(payload_object["vertices"], 3)]
    builder = DB.TessellatedShapeBuilder()
    builder.OpenConnectedFaceSet(target == DB.TessellatedShapeBuilderTarget.Solid)
    for face in faces:
        loops = List[IList[DB.XYZ]]()
        for indices in face:
            loops.Add(List[DB.XYZ]([points[index] for index in indices]))
        builder.AddFace(DB.TessellatedFace(loops, DB.ElementId.InvalidElementId))
    builder.CloseConnectedFaceSet()
    builder.Target, builder.Fallback = target, fallback
    builder.Build()
    return builder.GetBuildResult().GetGeometricalObjects()


def add_free_form(family_document, payload_object, base_point):
    # type: (DB.Document, dict, DB.XYZ) -> None
    faces = [[loop["indices"] for loop in face["loops"]] for face in payload_object["faces"]]
    target, fallback = DB.TessellatedShapeBuilderTarget.Solid, DB.TessellatedShapeBuilderFallback.Abort
    for solid in build_shape(payload_object, base_point, faces, target, fallback):
        DB.FreeFormElement.Create(family_document, solid)


def add_direct_shape(family_document, payload_object, base_point):
    # type: (DB.Document, dict, DB.XYZ) -> None
    faces = [[triangle] for triangle in split_list(payload_object["triangles"], 3)]
    target, fallback = DB.TessellatedShapeBuilderTarget.AnyGeometry, DB.TessellatedShapeBuilderFallback.Mesh
    shape = DB.DirectShape.CreateElement(family_document, DB.ElementId(DB.BuiltInCategory.OST_GenericModel))
    shape.SetShape(build_shape(payload_object, base_point, faces, target, fallback))


def choose_family_name(document, base_name):
    # type: (DB.Document, str) -> str
    """Returns a valid name that document lacks. Revit does not load a second family of the same name."""
    used_names = set(family.Name.lower() for family in list_elements(document, DB.Family))
    safe_name = re.sub(r'[\\/:*?"<>|{}\[\];`~]', "-", base_name)
    name, suffix = safe_name, 1
    while name.lower() in used_names:
        suffix += 1
        name = u"%s (%d)" % (safe_name, suffix)
    return name


def save_family(family_document, payload_object, add_geometry, base_point, path):
    # type: (DB.Document, dict, Callable, DB.XYZ, str) -> None
    try:
        with Transaction(family_document):
            category = CATEGORIES.get(payload_object["componentType"].split("-")[0])
            if category is not None:
                family_document.OwnerFamily.FamilyCategory = DB.Category.GetCategory(family_document, category)
            add_geometry(family_document, payload_object, base_point)
        family_document.SaveAs(path)
    finally:
        family_document.Close(False)


def place_family(document, path, base_point):
    # type: (DB.Document, str, DB.XYZ) -> DB.FamilyInstance
    """The caller holds a transaction."""
    family = clr.Reference[DB.Family]()
    document.LoadFamily(path, family)
    symbol = document.GetElement(list(family.Value.GetFamilySymbolIds())[0])
    symbol.Activate()
    return document.Create.NewFamilyInstance(base_point, symbol, DB.Structure.StructuralType.NonStructural)
