# frozen_string_literal: true

Sketchup.require 'basswood/client'
Sketchup.require 'basswood/revision_builder'
Sketchup.require 'basswood/selection_reader'

module Basswood
  # The items of Extensions > Basswood.
  module Commands
    TITLE = 'Basswood'
    MAX_NOTE_COUNT = 10

    module_function

    def connect_scene
      key, = UI.inputbox(['Key from Plugins in the scene menu'], [''], TITLE)
      return unless key

      Client.new(key).list_revisions do
        Sketchup.write_default(TITLE, 'key', key.strip)
        UI.messagebox('Connected.')
      end
    end

    def pull_revision
      client = load_client
      client.list_revisions do |revisions|
        number = choose_revision(revisions)
        client.get_revision(number) { |payload| add_revision(payload) } if number
      end
    end

    def push_selection
      client = load_client
      client.post_revision(*SelectionReader.new.read_selection(Sketchup.active_model)) do |report|
        UI.messagebox("Pushed rev #{report['number']}. Editable volumes: #{report['volumeCount']}. " \
                      "Reference meshes: #{report['meshCount']}.")
      end
    end

    # @return [Client]
    def load_client
      key = Sketchup.read_default(TITLE, 'key')
      raise PluginError, 'Connect to a scene first.' unless key

      Client.new(key)
    end

    # @return [Integer, nil] nil when the dialog is canceled
    def choose_revision(revisions)
      raise PluginError, 'This scene has no revisions yet. Publish an option in Basswood first.' if revisions.empty?

      # A pipe separates the choices of an input box.
      labels = revisions.map do |revision|
        "Rev #{revision['number']}: #{revision['title']}, by #{revision['authorName']}".tr('|', '/')
      end
      label, = UI.inputbox(['Revision to pull'], [labels.first], [labels.join('|')], TITLE)
      revisions[labels.index(label)]['number'] if label
    end

    def add_revision(payload)
      notes = RevisionBuilder.new(Sketchup.active_model, payload).add_objects
      notes[MAX_NOTE_COUNT..] = "And #{notes.size - MAX_NOTE_COUNT} more." if notes.size > MAX_NOTE_COUNT
      UI.messagebox(["Pulled rev #{payload['number']}.", *notes].join("\n"))
    end

    menu = UI.menu('Extensions').add_submenu(TITLE)
    menu.add_item('Connect') { Basswood.report_errors { connect_scene } }
    menu.add_item('Pull') { Basswood.report_errors { pull_revision } }
    menu.add_item('Push') { Basswood.report_errors { push_selection } }
  end
end
