"""Connect, Pull and Push for any Python host.

`host` is a module with NAME, ask_text, choose_item, show_message, add_revision and read_selection.
"""

from basswood_client import Client, PluginError, load_client, save_key

MAX_NOTE_COUNT = 10


def connect_scene(host):
    # type: (ModuleType) -> str | None
    key = host.ask_text("Paste a key from Plugins in Basswood's scene menu.")
    if not key:
        return None
    Client(key).list_revisions()
    save_key(host.NAME, key)
    return "Connected."


def pull_revision(host):
    # type: (ModuleType) -> str | None
    client = load_client(host.NAME)
    revisions = client.list_revisions()
    if not revisions:
        raise PluginError("This scene has no revisions yet. Publish an option in Basswood first.")
    labels = [u"Rev {number}: {title}, by {authorName}".format(**revision) for revision in revisions]
    label = host.choose_item("Revision to pull", labels)
    if not label:
        return None
    payload = client.get_revision(revisions[labels.index(label)]["number"])
    notes = host.add_revision(payload)
    if len(notes) > MAX_NOTE_COUNT:
        notes[MAX_NOTE_COUNT:] = ["And %d more." % (len(notes) - MAX_NOTE_COUNT)]
    return "\n".join(["Pulled rev %d." % payload["number"]] + notes)


def push_selection(host):
    # type: (ModuleType) -> str
    client = load_client(host.NAME)
    objects, strokes = host.read_selection()
    report = client.post_revision(host.NAME, objects, strokes)
    return "Pushed rev {number}. Editable volumes: {volumeCount}. Reference meshes: {meshCount}.".format(**report)


def run_command(command, host):
    # type: (Callable[[ModuleType], str | None], ModuleType) -> None
    try:
        message = command(host)
    except PluginError as error:
        message = error.args[0]
    if message:
        host.show_message(message)
