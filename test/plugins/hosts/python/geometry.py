"""Geometry for the Revit and Rhino stand-ins. A face is a list of loops of vectors, the outer loop first."""


class Vector:
    def __init__(self, x, y, z):
        self.X, self.Y, self.Z = x, y, z

    def __iter__(self):
        return iter((self.X, self.Y, self.Z))

    def __add__(self, other):
        return Vector(*[a + b for a, b in zip(self, other)])

    def __sub__(self, other):
        return self + other * -1

    def __mul__(self, factor):
        return Vector(*[value * factor for value in self])

    def DotProduct(self, other):
        return sum(a * b for a, b in zip(self, other))

    def CrossProduct(self, other):
        (ax, ay, az), (bx, by, bz) = self, other
        return Vector(ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx)

    def Normalize(self):
        return self * self.DotProduct(self) ** -0.5


ZERO, UP = Vector(0, 0, 0), Vector(0, 0, 1)


def list_edges(loop):
    return list(zip(loop, loop[1:] + loop[:1]))


def compute_normal(loop):
    return sum((start.CrossProduct(end) for start, end in list_edges(loop)), ZERO).Normalize()


def orient_loop(loop, normal):
    return loop if compute_normal(loop).DotProduct(normal) > 0 else loop[::-1]


def extrude_loops(loops, path):
    top_loops = [orient_loop(loop, path if index == 0 else path * -1) for index, loop in enumerate(loops)]
    sides = [[[a, b, b + path, a + path]] for loop in top_loops for a, b in list_edges(loop)]
    return sides + [[loop[::-1] for loop in top_loops]] + translate_faces([top_loops], path)


def create_box(corner, size):
    base = [corner + Vector(x * size.X, y * size.Y, 0) for x, y in ((0, 0), (1, 0), (1, 1), (0, 1))]
    return extrude_loops([base], UP * size.Z)


def translate_faces(faces, offset):
    return [[[point + offset for point in loop] for loop in face] for face in faces]


def triangulate_face(face):
    """Returns three corners for each triangle. It cuts trapezoids, which adds vertices and T-junctions."""
    across = (face[0][1] - face[0][0]).Normalize()
    along = compute_normal(face[0]).CrossProduct(across)
    edges = [edge for loop in face for edge in list_edges(loop)]
    levels = sorted(along.DotProduct(start) for start, _ in edges)

    def intersect_edge(edge, level):
        start, end = edge
        return start + (end - start) * ((level - along.DotProduct(start)) / along.DotProduct(end - start))

    corners = []
    for low, high in zip(levels, levels[1:]):
        if high - low < 1e-6 * (levels[-1] - levels[0]):
            continue
        middle = (low + high) / 2
        crossed = [(a, b) for a, b in edges if (along.DotProduct(a) < middle) != (along.DotProduct(b) < middle)]
        crossed.sort(key=lambda edge: across.DotProduct(intersect_edge(edge, middle)))
        for left, right in zip(crossed[::2], crossed[1::2]):
            a, b, c, d = [intersect_edge(*pair) for pair in ((left, low), (right, low), (right, high), (left, high))]
            corners += [a, b, c, a, c, d]
    return corners


def list_coordinates(faces):
    return [value for face in faces for corner in triangulate_face(face) for value in corner]
