# frozen_string_literal: true

require 'sketchup'
require 'extensions'

# Exchanges revisions with a Basswood scene.
module Basswood
  extension = SketchupExtension.new('Basswood', 'basswood/commands')
  extension.description = 'Pull revisions from a Basswood scene, and push geometry back.'
  extension.creator = 'Basswood'
  extension.version = '1.0.0'
  Sketchup.register_extension(extension, true)
end
