using System;
using System.Linq;
using System.Threading.Tasks;
using UnityEditor;
using UnityEngine;

namespace Basswood
{
    public class BasswoodWindow : EditorWindow
    {
        // Unity restores a window's private fields after recompiling, but not the request in flight.
        [NonSerialized] bool isBusy;
        [NonSerialized] string pastedKey = "";
        RevisionSummary[] revisions = { };
        int revisionIndex;
        string status = "";

        /// <summary>Editor preferences are per user, so the key stays out of version control.</summary>
        static string KeyPreferenceName => "Basswood.Key." + Application.dataPath;

        [MenuItem("Window/Basswood")]
        static void OpenWindow() => GetWindow<BasswoodWindow>("Basswood");

        static Client LoadClient()
        {
            if (!EditorPrefs.HasKey(KeyPreferenceName)) throw new PluginException("Connect to a scene first.");
            return new Client(EditorPrefs.GetString(KeyPreferenceName));
        }

        void OnEnable() => RunCommand(() => RefreshRevisions(LoadClient()));

        void OnGUI()
        {
            GUI.enabled = !isBusy;
            pastedKey = EditorGUILayout.PasswordField("Key", pastedKey);
            if (GUILayout.Button("Connect")) RunCommand(ConnectScene);

            var labels = revisions.Select(revision => $"Rev {revision.number}: {revision.title}, by {revision.authorName}");
            // A slash would start a submenu.
            revisionIndex = EditorGUILayout.Popup("Revision", revisionIndex, labels.Select(label => label.Replace('/', '-')).ToArray());
            if (GUILayout.Button("Refresh")) RunCommand(() => RefreshRevisions(LoadClient()));
            if (GUILayout.Button("Pull")) RunCommand(PullRevision);
            if (GUILayout.Button("Push")) RunCommand(PushSelection);

            GUI.enabled = true;
            EditorGUILayout.HelpBox(isBusy ? "Working..." : status, MessageType.None);
        }

        /// <summary>Unity's synchronization context resumes each await on the main thread.</summary>
        async void RunCommand(Func<Task<string>> command)
        {
            isBusy = true;
            status = "Something went wrong. See the Console.";
            try
            {
                status = await command();
            }
            catch (PluginException error)
            {
                status = error.Message;
            }
            finally
            {
                isBusy = false;
                Repaint();
            }
        }

        async Task<string> RefreshRevisions(Client client)
        {
            revisions = await client.ListRevisions();
            revisionIndex = 0;
            return "Connected.";
        }

        async Task<string> ConnectScene()
        {
            var message = await RefreshRevisions(new Client(pastedKey));
            EditorPrefs.SetString(KeyPreferenceName, pastedKey);
            return message;
        }

        async Task<string> PullRevision()
        {
            var client = LoadClient();
            if (revisions.Length == 0) await RefreshRevisions(client);
            if (revisions.Length == 0)
                throw new PluginException("This scene has no revisions yet. Publish an option in Basswood first.");
            var payload = await client.GetRevision(revisions[revisionIndex].number);
            new RevisionBuilder(payload).AddObjects();
            return $"Pulled rev {payload.number}.";
        }

        static async Task<string> PushSelection()
        {
            var report = await LoadClient().PostRevision(SelectionReader.ReadSelection());
            return $"Pushed rev {report.number}. Editable volumes: {report.volumeCount}. Reference meshes: {report.meshCount}.";
        }
    }
}
