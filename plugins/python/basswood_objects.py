"""Reads and builds the objects of a payload."""

import re

TAG_PATTERN = re.compile(r"basswood:(\d{1,9}):([\w-]+)")


def split_list(values, size):
    # type: (list, int) -> list[list]
    return [values[start : start + size] for start in range(0, len(values), size)]


def add_richest_form(payload_object, builders):
    # type: (dict, list[tuple[str, Callable[[dict], None]]]) -> list[str]
    """Calls the builder of each form that payload_object has until one succeeds. Returns notes for the user."""
    last_error = None
    for form, build_object in builders:
        if not payload_object.get(form):
            continue
        try:
            build_object(payload_object)
        except Exception as error:
            last_error = error
            continue
        if last_error is None:
            return []
        return [u"%s came in a simpler form: %s" % (payload_object["name"], last_error)]
    return [u"%s could not be added: %s" % (payload_object["name"], last_error)]


def format_tag(revision_number, payload_object):
    # type: (int, dict) -> str
    return "basswood:%d:%s" % (revision_number, payload_object["id"])


def create_pushed_object(name, tag, meshes, hint=""):
    # type: (str | None, str | None, Iterable[tuple[Iterable, Iterable[int]]], str) -> dict
    """Joins meshes, each of which is its (x, y, z) points in metres and its triangle indices."""
    pushed_object = {"name": name or "", "hint": hint, "vertices": [], "triangles": []}
    match = TAG_PATTERN.search(tag or "")
    if match:
        pushed_object.update(sourceRevision=int(match.group(1)), sourceId=match.group(2))
    for points, indices in meshes:
        first_index = len(pushed_object["vertices"]) // 3
        pushed_object["triangles"].extend(first_index + int(index) for index in indices)
        pushed_object["vertices"].extend(round(value, 6) for point in points for value in point)
    return pushed_object
