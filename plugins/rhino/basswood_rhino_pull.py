"""Adds a revision to a Rhino document."""

from Rhino import DocObjects, Geometry
from System import Guid
from System.Collections.Generic import List
from System.Drawing import ColorTranslator

from basswood_objects import add_richest_form, format_tag, split_list

TAG_KEY = "Basswood"


def create_curve(points):
    # type: (list[Geometry.Point3d]) -> Geometry.PolylineCurve
    polyline = Geometry.Polyline()
    for point in points:
        polyline.Add(point)
    return polyline.ToPolylineCurve()


def create_closed_curve(points):
    # type: (list[Geometry.Point3d]) -> Geometry.PolylineCurve
    return create_curve(points + points[:1])


def require_success(has_succeeded):
    # type: (object) -> None
    """RhinoCommon reports a failure by its return value."""
    if not has_succeeded:
        raise ValueError("Rhino refused this shape.")


class RevisionBuilder(object):
    def __init__(self, document, payload, units_per_metre):
        # type: (Rhino.RhinoDoc, dict, float) -> None
        self.document = document
        self.payload = payload
        self.units_per_metre = units_per_metre

    def add_objects(self):
        # type: () -> list[str]
        """Adds every object and stroke as one undo step. Returns notes for the user."""
        builders = [("prism", self.add_extrusion), ("faces", self.add_solid), ("triangles", self.add_mesh)]
        # Returns 0 inside a command, which is already one undo record.
        undo_record = self.document.BeginUndoRecord("Pull Basswood rev %d" % self.payload["number"])
        try:
            for stroke in self.payload["strokes"]:
                curve = create_curve(self.create_points(stroke["points"]))
                self.document.Objects.AddCurve(curve, self.create_attributes(stroke))
            return [note for entry in self.payload["objects"] for note in add_richest_form(entry, builders)]
        finally:
            if undo_record:
                self.document.EndUndoRecord(undo_record)
            self.document.Views.Redraw()

    def create_point(self, coordinates):
        # type: (Sequence[float]) -> Geometry.Point3d
        return Geometry.Point3d(*[metres * self.units_per_metre for metres in coordinates])

    def create_points(self, coordinates):
        # type: (list[float]) -> list[Geometry.Point3d]
        return [self.create_point(point) for point in split_list(coordinates, 3)]

    def create_attributes(self, object_or_stroke):
        # type: (dict) -> DocObjects.ObjectAttributes
        attributes = self.document.CreateDefaultAttributes()
        attributes.ObjectColor = ColorTranslator.FromHtml(object_or_stroke["color"])
        attributes.ColorSource = DocObjects.ObjectColorSource.ColorFromObject
        if "id" in object_or_stroke:
            attributes.Name = object_or_stroke["name"]
            attributes.SetUserString(TAG_KEY, format_tag(self.payload["number"], object_or_stroke))
        return attributes

    def add_geometry(self, geometry, payload_object):
        # type: (Geometry.GeometryBase, dict) -> None
        require_success(self.document.Objects.Add(geometry, self.create_attributes(payload_object)) != Guid.Empty)

    def add_extrusion(self, payload_object):
        # type: (dict) -> None
        prism = payload_object["prism"]
        origin = self.create_point(prism["origin"])
        x_axis, y_axis = [Geometry.Vector3d(*map(float, prism[name])) for name in ("xAxis", "yAxis")]
        path = Geometry.Vector3d.CrossProduct(x_axis, y_axis) * (prism["height"] * self.units_per_metre)
        profiles = [
            create_closed_curve([self.create_point((x, y, 0)) for x, y in split_list(loop["points"], 2)])
            for loop in prism["loops"]
        ]
        extrusion = Geometry.Extrusion()
        require_success(extrusion.SetPathAndUp(origin, origin + path, y_axis))
        require_success(extrusion.SetOuterProfile(profiles[0], True))
        for profile in profiles[1:]:
            require_success(extrusion.AddInnerProfile(profile))
        self.add_geometry(extrusion, payload_object)

    def add_solid(self, payload_object):
        # type: (dict) -> None
        points = self.create_points(payload_object["vertices"])
        tolerance = self.document.ModelAbsoluteTolerance
        surfaces = List[Geometry.Brep]()
        for face in payload_object["faces"]:
            curves = List[Geometry.Curve]()
            for loop in face["loops"]:
                curves.Add(create_closed_curve([points[index] for index in loop["indices"]]))
            planar_breps = Geometry.Brep.CreatePlanarBreps(curves, tolerance)
            require_success(planar_breps)
            surfaces.AddRange(planar_breps)
        solids = Geometry.Brep.JoinBreps(surfaces, tolerance)
        require_success(solids and len(solids) == 1 and solids[0].IsSolid)
        self.add_geometry(solids[0], payload_object)

    def add_mesh(self, payload_object):
        # type: (dict) -> None
        mesh = Geometry.Mesh()
        mesh.Vertices.UseDoublePrecisionVertices = True
        for point in self.create_points(payload_object["vertices"]):
            mesh.Vertices.Add(point)
        for triangle in split_list(payload_object["triangles"], 3):
            mesh.Faces.AddFace(*triangle)
        # Shared vertices would be shaded as if the edges were rounded.
        mesh.Unweld(0.0, True)
        self.add_geometry(mesh, payload_object)
