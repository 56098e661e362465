# frozen_string_literal: true

require 'json'

module Basswood
  # An error whose message is written for the user.
  class PluginError < StandardError; end

  def self.report_errors
    yield
  rescue PluginError => e
    UI.messagebox(e.message)
  end

  # The revision API. Each call is asynchronous, and yields the parsed response.
  class Client
    PAYLOAD_SCHEMA = 1
    KEY_PATTERN = %r{\A(https?://[^\s#]+/revisions)#([0-9a-f]{64})\z}.freeze
    # SketchUp silently cancels a request that is garbage collected.
    PENDING_REQUESTS = []

    # @param key [String]
    def initialize(key)
      @url, @secret = KEY_PATTERN.match(key.strip)&.captures
      raise PluginError, 'That is not a whole Basswood key. Copy one from Plugins in the scene menu.' unless @url
    end

    def list_revisions
      send_request(Sketchup::Http::GET, '') { |response| yield response['revisions'] }
    end

    # @param number [Integer]
    def get_revision(number, &on_success)
      send_request(Sketchup::Http::GET, "/#{number}", &on_success)
    end

    # @param objects [Array<Hash>]
    # @param strokes [Array<Hash>]
    def post_revision(objects, strokes, &on_success)
      payload = { schema: PAYLOAD_SCHEMA, host: 'SketchUp', objects: objects, strokes: strokes }
      send_request(Sketchup::Http::POST, '', JSON.generate(payload), &on_success)
    end

    private

    def send_request(method, path, body = nil, &on_success)
      request = Sketchup::Http::Request.new(@url + path, method)
      request.headers = { 'Authorization' => "Bearer #{@secret}", 'Content-Type' => 'application/json' }
      request.body = body if body
      PENDING_REQUESTS << request
      request.start do |_request, response|
        PENDING_REQUESTS.delete(request)
        Basswood.report_errors { on_success.call(parse_response(response)) }
      end
    end

    def parse_response(response)
      status = response.status_code
      raise PluginError, 'Could not reach the Basswood server. Check your connection.' if status.zero?

      body = parse_json(response.body)
      raise PluginError, body.fetch('message', "The server answered with status #{status}.") unless body['schema']
      return body if body['schema'] == PAYLOAD_SCHEMA

      raise PluginError, 'This plugin does not match the server. Download it again from the app.'
    end

    def parse_json(text)
      JSON.parse(text)
    rescue JSON::ParserError
      {}
    end
  end
end
