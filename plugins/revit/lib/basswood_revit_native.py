"""Creates walls, openings and floors. The caller holds a transaction."""

from pyrevit import DB
from System.Collections.Generic import List

from basswood_objects import split_list
from basswood_revit_api import append_polygon, convert_to_feet, create_point, list_elements

LEVEL_TOLERANCE_FEET = 0.003


def find_level(document, elevation):
    # type: (DB.Document, float) -> tuple[DB.Level, float]
    """Returns the highest level at or below elevation (metres), or else the lowest, and the offset in feet."""
    feet = convert_to_feet(elevation)
    levels = sorted(list_elements(document, DB.Level), key=lambda level: level.ProjectElevation)
    levels_below = [level for level in levels if level.ProjectElevation <= feet + LEVEL_TOLERANCE_FEET]
    base_level = levels_below[-1] if levels_below else levels[0]
    return base_level, feet - base_level.ProjectElevation


def find_or_create_type(existing_types, thickness):
    # type: (list[DB.HostObjAttributes], float) -> DB.HostObjAttributes
    name = "Basswood %g mm" % round(thickness * 1000, 1)
    for existing_type in existing_types:
        # IronPython cannot read ElementType.Name, which overrides only the setter.
        if existing_type.get_Parameter(DB.BuiltInParameter.ALL_MODEL_TYPE_NAME).AsString() == name:
            return existing_type
    new_type = existing_types[0].Duplicate(name)
    structure = DB.CompoundStructure.CreateSingleLayerCompoundStructure(
        DB.MaterialFunctionAssignment.Structure, convert_to_feet(thickness), DB.ElementId.InvalidElementId
    )
    if isinstance(new_type, DB.FloorType):
        structure.EndCap = DB.EndCapCondition.NoEndCap
    new_type.SetCompoundStructure(structure)
    return new_type


def create_wall(document, wall_form):
    # type: (DB.Document, dict) -> DB.Wall
    basic_types = [entry for entry in list_elements(document, DB.WallType) if entry.Kind == DB.WallKind.Basic]
    wall_type = find_or_create_type(basic_types, wall_form["thickness"])
    level, offset = find_level(document, wall_form["start"][2])
    start, end = [create_point(wall_form[name]) - DB.XYZ(0, 0, offset) for name in ("start", "end")]
    center_line = DB.Line.CreateBound(start, end)
    height = convert_to_feet(wall_form["height"])
    wall = DB.Wall.Create(document, center_line, wall_type.Id, level.Id, height, offset, False, False)
    # A join would change the wall's length.
    for end_index in (0, 1):
        DB.WallUtils.DisallowWallJoinAtEnd(wall, end_index)
    document.Regenerate()
    for opening in wall_form["openings"]:
        document.Create.NewOpening(wall, create_point(opening["from"]), create_point(opening["to"]))
    return wall


def create_floor(document, floor_form):
    # type: (DB.Document, dict) -> DB.Floor
    floor_types = [entry for entry in list_elements(document, DB.FloorType) if not entry.IsFoundationSlab]
    floor_type = find_or_create_type(floor_types, floor_form["thickness"])
    level, offset = find_level(document, floor_form["top"])
    curve_loops = List[DB.CurveLoop]()
    for loop in floor_form["loops"]:
        points = [create_point((x, y, 0)) for x, y in split_list(loop["points"], 2)]
        curve_loops.Add(append_polygon(DB.CurveLoop(), points))
    floor = DB.Floor.Create(document, curve_loops, floor_type.Id, level.Id)
    floor.get_Parameter(DB.BuiltInParameter.FLOOR_HEIGHTABOVELEVEL_PARAM).Set(offset)
    return floor
