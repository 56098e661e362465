# frozen_string_literal: true

# Usage: run_sketchup.rb PACKAGE_DIRECTORY KEY STEP... Chooses the extension's menu items, and prints a JSON report.
require 'json'

PACKAGE_DIRECTORY, KEY, *STEPS = ARGV
$LOAD_PATH.unshift(__dir__, PACKAGE_DIRECTORY)

# Accepts each dialog's default, and pastes the key where there is none.
module UI
  MENU_ITEMS = {}
  MESSAGES = []

  class << self
    def menu(_name) = self
    def add_submenu(_name) = self
    def add_item(name, &action) = MENU_ITEMS.store(name, action)
    def messagebox(message) = MESSAGES.push(message)
    def inputbox(_prompts, defaults, *) = defaults.first.empty? ? [KEY] : defaults
  end
end

def list_solid_groups
  Sketchup.active_model.entities.select { |group| group.entities.any?(Sketchup::Face) }
end

def create_point(*metres) = Geom::Point3d.new(*metres.map(&:m))

def edit_model
  sofa = list_solid_groups.find { |group| group.name == 'Sofa' }
  sofa.transformation = Geom::Transformation.new(create_point(1.5, 0.25, 0))
  group = Sketchup.active_model.entities.add_group
  group.name = 'Annexe à l’est'
  corners = [20, 22].product([5, 8], [1, 5]).map { |corner| create_point(*corner) }
  [[0, 1, 3, 2], [4, 6, 7, 5], [0, 4, 5, 1], [2, 3, 7, 6], [0, 2, 6, 4], [1, 5, 7, 3]].each do |indices|
    group.entities.add_face(corners.values_at(*indices))
  end
end

require 'basswood'
STEPS.each { |step| step == 'Edit' ? edit_model : UI::MENU_ITEMS.fetch(step).call }

objects = list_solid_groups.map do |group|
  coordinates = group.entities.flat_map { |face| face.mesh.points.flat_map(&:to_a) }
  { form: "#{group.name} with #{group.entities.size} faces", coordinates: coordinates }
end
puts JSON.generate(messages: UI::MESSAGES, undoStepCount: Sketchup.active_model.undo_steps.size, objects: objects)
