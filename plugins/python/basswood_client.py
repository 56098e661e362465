"""The revision API and the stored key. Revit and Rhino share this module, so it runs on Python 2.7 and 3."""

import json
import os
import re

from basswood_http import send_request

PAYLOAD_SCHEMA = 1
KEY_PATTERN = re.compile(r"^(https?://[^\s#]+/revisions)#([0-9a-f]{64})$")


class PluginError(Exception):
    """An error whose message is written for the user."""


class Client(object):
    def __init__(self, key):
        # type: (str) -> None
        match = KEY_PATTERN.match(key.strip())
        if not match:
            raise PluginError("That is not a whole Basswood key. Copy one from Plugins in the scene menu.")
        self.url, self.secret = match.groups()

    def list_revisions(self):
        # type: () -> list[dict]
        return self._request_json("")["revisions"]

    def get_revision(self, number):
        # type: (int) -> dict
        return self._request_json("/%d" % number)

    def post_revision(self, host_name, objects, strokes):
        # type: (str, list[dict], list[dict]) -> dict
        payload = {"schema": PAYLOAD_SCHEMA, "host": host_name, "objects": objects, "strokes": strokes}
        # IronPython 2.7 fails to escape non-ASCII text.
        return self._request_json("", json.dumps(payload, ensure_ascii=False, separators=(",", ":")))

    def _request_json(self, path, body=None):
        # type: (str, str | None) -> dict
        try:
            status, text = send_request(self.url + path, self.secret, body)
        except Exception as error:
            raise PluginError("Could not reach the Basswood server. Check your connection. (%s)" % error)
        try:
            response = json.loads(text)
        except ValueError:
            response = {}
        if "schema" not in response:
            raise PluginError(response.get("message", "The server answered with status %d." % status))
        if response["schema"] != PAYLOAD_SCHEMA:
            raise PluginError("This plugin does not match the server. Download it again from the app.")
        return response


def get_key_path(host_name):
    # type: (str) -> str
    return os.path.join(os.path.expanduser("~"), ".basswood", host_name.lower() + ".key")


def save_key(host_name, key):
    # type: (str, str) -> None
    path = get_key_path(host_name)
    if not os.path.isdir(os.path.dirname(path)):
        os.makedirs(os.path.dirname(path), 0o700)
    with open(path, "w") as key_file:
        key_file.write(key.strip())


def load_client(host_name):
    # type: (str) -> Client
    path = get_key_path(host_name)
    if not os.path.isfile(path):
        raise PluginError("Connect to a scene first.")
    with open(path) as key_file:
        return Client(key_file.read())
