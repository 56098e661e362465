# frozen_string_literal: true

require 'net/http'
require 'geom'

# A stand-in for the parts of SketchUp's Ruby API that the extension calls.
module Sketchup
  Vertex = Struct.new(:position)
  Curve = Struct.new(:vertices)
  Edge = Struct.new(:curve, :faces)
  ComponentInstance = Class.new

  class Face
    def initialize(entities, loops)
      @entities = entities
      @loops = loops
    end

    def all_connected = @entities.to_a

    def mesh
      corners = Geom::Triangulation.new(@loops).list_corners
      Geom::PolygonMesh.new(corners, (1..corners.size).each_slice(3).map { |a, b, c| [a, b, -c] })
    end
  end

  class Entities < Array
    def build = yield(self)
    def add_face(outer_loop, holes: []) = push(Face.new(self, [outer_loop, *holes]))
    def add_group = push(Group.new).last

    def add_curve(points)
      curve = Curve.new(points.map { |point| Vertex.new(point) })
      (points.size - 1).times { push(Edge.new(curve, [])) }
    end
  end

  class Group
    attr_accessor :name, :material, :transformation
    attr_reader :entities

    def initialize
      @name = ''
      @entities = Entities.new
      @transformation = Geom::Transformation.new
      @attributes = {}
    end

    def definition = self
    def set_attribute(dictionary, key, value) = @attributes.store([dictionary, key], value)
    def get_attribute(dictionary, key, default = nil) = @attributes.fetch([dictionary, key], default)
  end

  class Material
    attr_reader :color

    def color=(hex_color)
      @color = hex_color.scan(/\h\h/).map(&:hex) << 255
    end
  end

  class Materials < Hash
    def add(name) = store(name, Material.new)
  end

  Model = Struct.new(:entities, :materials, :undo_steps) do
    def selection = entities
    def start_operation(name, _disable_ui) = (@operation = name)
    def commit_operation = undo_steps.push(@operation)
    def abort_operation = entities.clear
  end

  module Http
    GET = 'GET'
    POST = 'POST'
    Response = Struct.new(:status_code, :body)

    Request = Struct.new(:url, :http_method, :headers, :body) do
      def start
        uri = URI(url)
        response = Net::HTTP.new(uri.host, uri.port, nil).send_request(http_method, uri.path, body, headers)
        yield self, Response.new(response.code.to_i, response.body)
      end
    end
  end

  @defaults = {}

  class << self
    def active_model = @active_model ||= Model.new(Entities.new, Materials.new, [])
    def require(path) = Kernel.require(path)
    def register_extension(extension, _load_on_start) = require(extension.path)
    def write_default(section, key, value) = @defaults.store([section, key], value)
    def read_default(section, key) = @defaults[[section, key]]
  end
end
