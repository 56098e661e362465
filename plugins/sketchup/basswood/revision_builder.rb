# frozen_string_literal: true

module Basswood
  ATTRIBUTE_DICTIONARY = 'Basswood'

  # Adds a revision to a model, with one group for each object and stroke.
  class RevisionBuilder
    # @param model [Sketchup::Model]
    # @param payload [Hash]
    def initialize(model, payload)
      @model = model
      @payload = payload
      @notes = []
    end

    # @return [Array<String>] notes for the user
    def add_objects
      @model.start_operation("Pull Basswood rev #{@payload['number']}", true)
      @payload['objects'].each { |object| add_object(object) }
      @payload['strokes'].each { |stroke| add_stroke(stroke) }
      @model.commit_operation
      @notes.uniq
    rescue StandardError => e
      @model.abort_operation
      raise PluginError, "Nothing was pulled: #{e.message}"
    end

    private

    def add_object(object)
      group = add_group(object['color'])
      group.name = object['name']
      group.set_attribute(ATTRIBUTE_DICTIONARY, 'id', object['id'])
      group.set_attribute(ATTRIBUTE_DICTIONARY, 'revision', @payload['number'])
      points = create_points(object['vertices'])
      object['faces'].empty? ? add_triangles(group, object, points) : add_faces(group, object, points)
    end

    def add_faces(group, object, points)
      group.entities.build do |builder|
        object['faces'].each do |face|
          outer_loop, *holes = face['loops'].map { |loop| points.values_at(*loop['indices']) }
          holes.empty? ? builder.add_face(outer_loop) : builder.add_face(outer_loop, holes: holes)
        end
      end
    rescue ArgumentError => e
      @notes << "#{object['name']} came in a simpler form: #{e.message}"
      group.entities.clear!
      add_triangles(group, object, points)
    end

    def add_triangles(group, object, points)
      group.entities.build do |builder|
        object['triangles'].each_slice(3) do |indices|
          builder.add_face(points.values_at(*indices))
        rescue ArgumentError
          @notes << "#{object['name']} has faces that are too small for SketchUp."
        end
      end
    end

    def add_stroke(stroke)
      add_group(stroke['color']).entities.add_curve(create_points(stroke['points']))
    end

    def add_group(color)
      group = @model.entities.add_group
      name = "Basswood #{color}"
      group.material = @model.materials[name] || @model.materials.add(name).tap { |material| material.color = color }
      group
    end

    def create_points(coordinates)
      coordinates.each_slice(3).map { |x, y, z| Geom::Point3d.new(x.m, y.m, z.m) }
    end
  end
end
