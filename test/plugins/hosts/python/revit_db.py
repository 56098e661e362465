"""A stand-in for the parts of Autodesk.Revit.DB that the plugin calls. Lengths are in feet."""

from collections import defaultdict
from itertools import product
from types import SimpleNamespace

from dotnet import List, create_enum
from geometry import UP, Vector, extrude_loops, triangulate_face

XYZ = Vector
CurveLoop = CurveArray = CurveArrArray = List
IFailuresPreprocessor = Options = object
BuiltInCategory = create_enum("OST_Doors OST_Windows OST_Columns OST_Furniture OST_GenericModel")
BuiltInParameter = create_enum("ALL_MODEL_TYPE_NAME ALL_MODEL_INSTANCE_COMMENTS FLOOR_HEIGHTABOVELEVEL_PARAM")
EndCapCondition = create_enum("NoEndCap")
MaterialFunctionAssignment = create_enum("Structure")
TessellatedShapeBuilderFallback = create_enum("Abort Mesh")
TessellatedShapeBuilderTarget = create_enum("Solid AnyGeometry")
TransactionStatus = create_enum("Committed")
WallKind = create_enum("Basic")
Structure = SimpleNamespace(StructuralType=create_enum("NonStructural"))
Category = SimpleNamespace(GetCategory=lambda document, category: category)
Line = SimpleNamespace(CreateBound=lambda start, end: (start, end))
Plane = SimpleNamespace(CreateByOriginAndBasis=lambda origin, x, y: SimpleNamespace(Normal=x.CrossProduct(y)))
SketchPlane = SimpleNamespace(Create=lambda document, plane: plane)
CompoundStructure = SimpleNamespace(
    CreateSingleLayerCompoundStructure=lambda function, width, material: SimpleNamespace(width=width, EndCap=None)
)


class ElementId(str):
    InvalidElementId = -1


class Mesh:
    def __init__(self, face):
        self.Vertices = triangulate_face(face)
        self.NumTriangles = len(self.Vertices) // 3

    def get_Triangle(self, index):
        return SimpleNamespace(get_Index=lambda corner: 3 * index + corner)


class Solid:
    def __init__(self, faces):
        self.faces = faces
        self.Faces = [SimpleNamespace(Triangulate=lambda face=face: Mesh(face)) for face in faces]


class GeometryInstance(list):
    def GetInstanceGeometry(self):
        return list(self)


class TessellatedFace(list):
    def __init__(self, loops, material_id):
        super().__init__(loops)


class TessellatedShapeBuilder(list):
    AddFace = list.append

    def OpenConnectedFaceSet(self, is_solid):
        self.is_open = True

    def CloseConnectedFaceSet(self):
        self.is_open = False

    def Build(self):
        assert not self.is_open
        self.result = SimpleNamespace(GetGeometricalObjects=lambda: [Solid(list(self))])

    def GetBuildResult(self):
        return self.result


class Parameter:
    value = None

    def Set(self, value):
        self.value = value

    def AsString(self):
        return self.value


class Element:
    Name = ""

    def __init__(self, document, **fields):
        assert document.is_modifiable, "The document has no open transaction."
        vars(self).update(fields, document=document, Id=len(document.elements), parameters=defaultdict(Parameter))
        document.elements.append(self)

    def get_Parameter(self, name):
        return self.parameters[name]

    def get_Geometry(self, options):
        return [Solid([]), Solid(self.faces)]


class Level(Element):
    pass


class Group(Element):
    pass


class Family(Element):
    def GetFamilySymbolIds(self):
        return {self.symbol.Id}


class FamilySymbol(Element):
    is_active = False

    def Activate(self):
        self.is_active = True


class FamilyInstance(Element):
    def get_Geometry(self, options):
        return [GeometryInstance(super().get_Geometry(options))]


class Extrusion(Element):
    pass


class FreeFormElement(Element):
    @staticmethod
    def Create(document, solid):
        return FreeFormElement(document, faces=solid.faces)


class DirectShape(Element):
    @staticmethod
    def CreateElement(document, category_id):
        return DirectShape(document)

    def SetShape(self, solids):
        self.faces = solids[0].faces


class HostObjAttributes(Element):
    def Duplicate(self, name):
        duplicate = type(self)(self.document)
        duplicate.get_Parameter("ALL_MODEL_TYPE_NAME").Set(name)
        return duplicate

    def SetCompoundStructure(self, structure):
        assert (structure.EndCap == "NoEndCap") == isinstance(self, FloorType), "Wrong EndCap condition."
        self.width = structure.width


class WallType(HostObjAttributes):
    Kind = WallKind.Basic


class FloorType(HostObjAttributes):
    IsFoundationSlab = False


class Wall(Element):
    @staticmethod
    def Create(document, line, type_id, level_id, height, offset, is_flipped, is_structural):
        base = document.GetElement(level_id).ProjectElevation + offset
        width = document.GetElement(type_id).width
        return Wall(document, line=line, base=base, height=height, width=width, openings=[], joinable_ends={0, 1})

    @property
    def form(self):
        return "Wall with %d openings" % len(self.openings)

    @property
    def faces(self):
        """Divides the wall into a grid of boxes, and drops those in openings and the faces that two share."""
        assert not self.joinable_ends
        start, end = [Vector(point.X, point.Y, 0) for point in self.line]
        direction = (end - start).Normalize()
        across = UP.CrossProduct(direction) * self.width
        spans = [(start + UP * self.base, end + UP * (self.base + self.height))] + self.openings
        extents = [[(round(direction.DotProduct(p - start), 4), round(p.Z, 4)) for p in span] for span in spans]
        xs, zs = [sorted({corner[axis] for extent in extents for corner in extent}) for axis in (0, 1)]
        faces = {}
        for (x0, x1), (z0, z1) in product(zip(xs, xs[1:]), zip(zs, zs[1:])):
            if any(low[0] <= x0 < high[0] and low[1] <= z0 < high[1] for low, high in extents[1:]):
                continue
            corners = ((x0, z0), (x1, z0), (x1, z1), (x0, z1))
            for face in extrude_loops([[start + direction * x + UP * z - across * 0.5 for x, z in corners]], across):
                key = frozenset(tuple(point) for point in face[0])
                if not faces.pop(key, None):
                    faces[key] = face
        return list(faces.values())


WallUtils = SimpleNamespace(DisallowWallJoinAtEnd=lambda wall, end: wall.joinable_ends.remove(end))


class Floor(Element):
    form = "Floor"

    @staticmethod
    def Create(document, loops, type_id, level_id):
        level, floor_type = document.GetElement(level_id), document.GetElement(type_id)
        return Floor(document, loops=loops, level=level, width=floor_type.width)

    @property
    def faces(self):
        top = self.level.ProjectElevation + self.parameters["FLOOR_HEIGHTABOVELEVEL_PARAM"].value
        loops = [[Vector(start.X, start.Y, top) for start, _ in loop] for loop in self.loops]
        return extrude_loops(loops, UP * -self.width)


class FilteredElementCollector:
    def __init__(self, document):
        self.document = document

    def OfClass(self, element_class):
        return [element for element in self.document.elements if isinstance(element, element_class)]


class FailureHandlingOptions:
    def SetFailuresPreprocessor(self, preprocessor):
        return self

    def SetClearAfterRollback(self, should_clear):
        return self


class Transaction:
    GetFailureHandlingOptions = FailureHandlingOptions

    def __init__(self, document, name):
        self.document = document

    def SetFailureHandlingOptions(self, options):
        assert isinstance(options, FailureHandlingOptions)

    def Start(self):
        assert not self.document.is_modifiable, "A transaction is already open."
        self.document.is_modifiable, self.element_count = True, len(self.document.elements)

    def RollBack(self):
        self.document.is_modifiable = False
        del self.document.elements[self.element_count :]

    def Commit(self):
        self.document.is_modifiable = False
        self.document.undo_step_count += 1
        return TransactionStatus.Committed


class TransactionGroup:
    def __init__(self, document, name):
        self.document = document

    def Start(self):
        self.undo_step_count = self.document.undo_step_count

    def Assimilate(self):
        self.document.undo_step_count = self.undo_step_count + 1
