"""Reads the selection as triangle meshes and polylines."""

from Rhino import DocObjects, Geometry

from basswood_objects import create_pushed_object
from basswood_rhino_pull import TAG_KEY

SUBD_DENSITY = 2
CURVE_SEGMENT_COUNT = 64
STROKE_WIDTH_PIXELS = 2


def explode_blocks(rhino_objects):
    # type: (Iterable[DocObjects.RhinoObject]) -> Iterator[DocObjects.RhinoObject]
    for rhino_object in rhino_objects:
        if isinstance(rhino_object, DocObjects.InstanceObject):
            for piece in explode_blocks(rhino_object.GetSubObjects() or []):
                yield piece
        else:
            yield rhino_object


def list_meshes(geometry):
    # type: (Geometry.GeometryBase) -> list[Geometry.Mesh]
    if isinstance(geometry, Geometry.Mesh):
        return [geometry]
    if isinstance(geometry, Geometry.SubD):
        return [Geometry.Mesh.CreateFromSubD(geometry, SUBD_DENSITY)]
    if isinstance(geometry, Geometry.Extrusion):
        return list_meshes(geometry.ToBrep(True))
    if isinstance(geometry, Geometry.Brep):
        return list(Geometry.Mesh.CreateFromBrep(geometry, Geometry.MeshingParameters.FastRenderMesh) or [])
    return []


def list_curve_points(curve):
    # type: (Geometry.Curve) -> list[Geometry.Point3d]
    is_polyline, polyline = curve.TryGetPolyline()
    if is_polyline:
        return list(polyline)
    fractions = [float(index) / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1)]
    return [curve.PointAtNormalizedLength(fraction) for fraction in fractions]


def convert_to_metres(points, units_per_metre):
    # type: (Iterable[Geometry.Point3d], float) -> list[list[float]]
    return [[value / units_per_metre for value in (point.X, point.Y, point.Z)] for point in points]


def read_stroke(curve, color, units_per_metre):
    # type: (Geometry.Curve, Color, float) -> dict
    points = convert_to_metres(list_curve_points(curve), units_per_metre)
    return {
        "points": [value for point in points for value in point],
        "color": "#%02X%02X%02X" % (color.R, color.G, color.B),
        "width": STROKE_WIDTH_PIXELS,
    }


def read_selected_objects(document, units_per_metre):
    # type: (Rhino.RhinoDoc, float) -> tuple[list[dict], list[dict]]
    objects, strokes = [], []
    for rhino_object in explode_blocks(document.Objects.GetSelectedObjects(False, False)):
        geometry, attributes = rhino_object.Geometry, rhino_object.Attributes
        meshes = [
            (convert_to_metres(mesh.Vertices.ToPoint3dArray(), units_per_metre), mesh.Faces.ToIntArray(True))
            for mesh in list_meshes(geometry)
        ]
        if meshes:
            objects.append(create_pushed_object(attributes.Name, attributes.GetUserString(TAG_KEY), meshes))
        elif isinstance(geometry, Geometry.Curve):
            strokes.append(read_stroke(geometry, attributes.DrawColor(document), units_per_metre))
    return objects, strokes
