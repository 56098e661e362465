# frozen_string_literal: true

module Basswood
  # Reads the selection as triangle meshes and polylines, in metres.
  class SelectionReader
    STROKE_WIDTH_PIXELS = 2

    def initialize
      @objects = []
      @strokes = []
    end

    # @param model [Sketchup::Model]
    # @return [Array(Array<Hash>, Array<Hash>)] the objects and the strokes
    def read_selection(model)
      # Inside an open group, SketchUp already reports positions in world coordinates.
      read_entities(model.selection.to_a, Geom::Transformation.new, nil)
      [@objects, @strokes]
    end

    private

    def read_entities(entities, transformation, parent)
      split_faces(entities.grep(Sketchup::Face), parent).each { |faces| read_object(faces, transformation, parent) }
      loose_edges = entities.grep(Sketchup::Edge).select { |edge| edge.faces.empty? }
      loose_edges.map { |edge| edge.curve || edge }.uniq.each { |line| read_stroke(line, transformation, parent) }
      (entities.grep(Sketchup::Group) + entities.grep(Sketchup::ComponentInstance)).each do |instance|
        read_entities(instance.definition.entities.to_a, transformation * instance.transformation, instance)
      end
    end

    # A pulled group stays one object. Elsewhere, each connected set of faces is one.
    def split_faces(faces, parent)
      return [faces] if faces.any? && parent&.get_attribute(ATTRIBUTE_DICTIONARY, 'id')

      shells = []
      until faces.empty?
        shells << (faces & faces.first.all_connected)
        faces -= shells.last
      end
      shells
    end

    def read_object(faces, transformation, parent)
      points = []
      triangles = faces.map(&:mesh).flat_map do |mesh|
        first_index = points.size
        points.concat(mesh.points)
        # Indices start at 1, and a negative one marks a hidden edge.
        mesh.polygons.map { |polygon| polygon.map { |index| first_index + index.abs - 1 } }
      end
      triangles.each(&:reverse!) if mirrored?(transformation)
      @objects << describe_instance(parent).merge(vertices: convert_to_metres(points, transformation),
                                                  triangles: triangles.flatten)
    end

    def describe_instance(instance)
      return {} unless instance

      {
        name: instance.name,
        sourceId: instance.get_attribute(ATTRIBUTE_DICTIONARY, 'id', ''),
        sourceRevision: instance.get_attribute(ATTRIBUTE_DICTIONARY, 'revision', 0)
      }
    end

    def read_stroke(line, transformation, parent)
      channels = parent&.material&.color&.to_a || [0, 0, 0]
      @strokes << {
        points: convert_to_metres(line.vertices.map(&:position), transformation),
        color: format('#%02X%02X%02X', *channels.first(3)),
        width: STROKE_WIDTH_PIXELS
      }
    end

    def mirrored?(transformation)
      transformation.xaxis.cross(transformation.yaxis).dot(transformation.zaxis).negative?
    end

    def convert_to_metres(points, transformation)
      points.flat_map { |point| point.transform(transformation).to_a.map { |inches| inches.to_m.round(6) } }
    end
  end
end
