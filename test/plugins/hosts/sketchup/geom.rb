# frozen_string_literal: true

# Lengths are in inches.
class Numeric
  def m = self / 0.0254
  def to_m = self * 0.0254
end

# A stand-in for SketchUp's Geom module.
module Geom
  Point3d = Struct.new(:x, :y, :z) do
    def +(other) = Point3d.new(x + other.x, y + other.y, z + other.z)
    def -(other) = self + (other * -1)
    def *(other) = Point3d.new(x * other, y * other, z * other)
    def dot(other) = (x * other.x) + (y * other.y) + (z * other.z)
    def normalize = self * (dot(self)**-0.5)
    def transform(transformation) = self + transformation.origin

    def cross(other)
      Point3d.new((y * other.z) - (z * other.y), (z * other.x) - (x * other.z), (x * other.y) - (y * other.x))
    end
  end

  PolygonMesh = Struct.new(:points, :polygons)

  # Translates only.
  class Transformation
    attr_reader :origin

    def initialize(origin = Point3d.new(0, 0, 0))
      @origin = origin
    end

    def *(other) = Transformation.new(origin + other.origin)
    def xaxis = Point3d.new(1, 0, 0)
    def yaxis = Point3d.new(0, 1, 0)
    def zaxis = Point3d.new(0, 0, 1)
  end

  # Cuts a planar face into trapezoids, which adds vertices and T-junctions.
  class Triangulation
    def initialize(loops)
      @edges = loops.flat_map { |loop| loop.zip(loop.rotate) }
      @across = (loops[0][1] - loops[0][0]).normalize
      @along = loops[0].zip(loops[0].rotate).map { |a, b| a.cross(b) }.reduce(:+).normalize.cross(@across)
    end

    def list_corners
      levels = @edges.map { |start, _| @along.dot(start) }.sort
      levels.each_cons(2).select { |low, high| high - low > 1e-4 }.flat_map { |low, high| cut_strip(low, high) }
    end

    private

    def cut_strip(low, high)
      middle = (low + high) / 2
      crossed = @edges.select { |a, b| (@along.dot(a) < middle) != (@along.dot(b) < middle) }
      crossed.sort_by { |edge| @across.dot(intersect_edge(*edge, middle)) }.each_slice(2).flat_map do |left, right|
        corners = [[left, low], [right, low], [right, high], [left, high]]
        corners.map { |edge, level| intersect_edge(*edge, level) }.values_at(0, 1, 2, 0, 2, 3)
      end
    end

    def intersect_edge(start, finish, level)
      start + ((finish - start) * ((level - @along.dot(start)) / @along.dot(finish - start)))
    end
  end
end
