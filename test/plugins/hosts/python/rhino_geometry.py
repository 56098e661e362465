"""A stand-in for the parts of Rhino.Geometry that the plugin calls."""

from dotnet import List, create_enum
from geometry import Vector, extrude_loops, list_edges, triangulate_face

Point3d = Vector3d = Vector
MeshingParameters = create_enum("FastRenderMesh")


class SubD:
    pass


class Curve(list):
    def TryGetPolyline(self):
        return True, list(self)

    def list_corners(self):
        assert tuple(self[0]) == tuple(self[-1]), "The curve is not closed."
        return self[:-1]


class Polyline(List):
    def ToPolylineCurve(self):
        return Curve(self)


class Brep:
    def __init__(self, faces):
        self.faces = faces

    @staticmethod
    def CreatePlanarBreps(curves, tolerance):
        return [Brep([[curve.list_corners() for curve in curves]])]

    @staticmethod
    def JoinBreps(breps, tolerance):
        return [Brep([face for brep in breps for face in brep.faces])]

    @property
    def IsSolid(self):
        edges = [(tuple(a), tuple(b)) for face in self.faces for loop in face for a, b in list_edges(loop)]
        return sorted(edges) == sorted((end, start) for start, end in edges)


class Extrusion:
    def SetPathAndUp(self, start, end, up):
        self.start, self.path, self.up = start, end - start, up
        return True

    def SetOuterProfile(self, curve, is_capped):
        self.profiles = [curve]
        return is_capped

    def AddInnerProfile(self, curve):
        self.profiles.append(curve)
        return True

    @property
    def faces(self):
        right = self.up.CrossProduct(self.path.Normalize())
        loops = [[self.start + right * p.X + self.up * p.Y for p in curve.list_corners()] for curve in self.profiles]
        return extrude_loops(loops, self.path)

    def ToBrep(self, should_split_kinks):
        return Brep(self.faces)


class MeshVertexList(List):
    def ToPoint3dArray(self):
        return list(self)


class MeshFaceList(list):
    def AddFace(self, *indices):
        self.append(indices)

    def ToIntArray(self, as_triangles):
        return [index for face in self for index in face]


class Mesh:
    def __init__(self):
        self.Vertices, self.Faces = MeshVertexList(), MeshFaceList()

    @staticmethod
    def CreateFromBrep(brep, parameters):
        return [Mesh().set_corners(triangulate_face(face)) for face in brep.faces]

    def Unweld(self, angle, should_modify_normals):
        self.set_corners([self.Vertices[index] for index in self.Faces.ToIntArray(True)])

    def set_corners(self, corners):
        self.Vertices = MeshVertexList(corners)
        self.Faces = MeshFaceList(range(start, start + 3) for start in range(0, len(corners), 3))
        return self

    @property
    def faces(self):
        return [[[self.Vertices[index] for index in face]] for face in self.Faces]
