# frozen_string_literal: true

SketchupExtension = Struct.new(:name, :path, :description, :creator, :version)
