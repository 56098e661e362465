"""Reads elements as triangle meshes."""

from pyrevit import DB

from basswood_objects import create_pushed_object
from basswood_revit_api import METRES_PER_FOOT


def list_meshes(geometry):
    # type: (DB.GeometryElement | None) -> Iterator[DB.Mesh]
    for entry in geometry or []:
        if isinstance(entry, DB.GeometryInstance):
            for mesh in list_meshes(entry.GetInstanceGeometry()):
                yield mesh
        elif isinstance(entry, DB.Solid):
            for face in entry.Faces:
                yield face.Triangulate()
        elif isinstance(entry, DB.Mesh):
            yield entry


def read_mesh(mesh):
    # type: (DB.Mesh) -> tuple[list, list[int]]
    points = [[feet * METRES_PER_FOOT for feet in (vertex.X, vertex.Y, vertex.Z)] for vertex in mesh.Vertices]
    triangles = [mesh.get_Triangle(index) for index in range(mesh.NumTriangles)]
    return points, [triangle.get_Index(corner) for triangle in triangles for corner in range(3)]


def get_hint(element):
    # type: (DB.Element) -> str
    if isinstance(element, DB.Wall):
        return "wall"
    return "slab" if isinstance(element, DB.Floor) else ""


def read_elements(document, element_ids):
    # type: (DB.Document, Iterable[DB.ElementId]) -> Iterator[dict]
    for element_id in element_ids:
        element = document.GetElement(element_id)
        if isinstance(element, DB.Group):
            for pushed_object in read_elements(document, element.GetMemberIds()):
                yield pushed_object
            continue
        meshes = [read_mesh(mesh) for mesh in list_meshes(element.get_Geometry(DB.Options())) if mesh]
        if meshes:
            comments = element.get_Parameter(DB.BuiltInParameter.ALL_MODEL_INSTANCE_COMMENTS)
            yield create_pushed_object(element.Name, comments and comments.AsString(), meshes, get_hint(element))
