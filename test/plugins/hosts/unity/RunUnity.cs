using System.Collections.Generic;
using System.Linq;
using System.Reflection;
using UnityEditor;
using UnityEngine;

/// <summary>Usage: RunUnity KEY STEP... Presses the window's buttons, and prints a JSON report.</summary>
static class RunUnity
{
    [System.Serializable]
    class HostObject { public string form; public float[] coordinates; }

    [System.Serializable]
    class Report { public List<string> messages; public int undoStepCount; public HostObject[] objects; }

    static readonly Basswood.BasswoodWindow Window = new Basswood.BasswoodWindow();

    static void Main(string[] arguments)
    {
        EditorGUILayout.PastedText = arguments[0];
        var messages = new List<string>();
        foreach (var step in arguments.Skip(1))
        {
            if (step == "Edit") EditModel();
            else messages.Add(PressButton(step));
        }
        var filters = Selection.gameObjects.SelectMany(root => root.GetComponentsInChildren<MeshFilter>());
        var objects = filters.Select(DescribeObject).ToArray();
        System.Console.Write(JsonUtility.ToJson(new Report { messages = messages, undoStepCount = Undo.StepCount, objects = objects }));
    }

    static void DrawWindow(string pressedButton)
    {
        GUILayout.PressedButton = pressedButton;
        Window.GetType().GetMethod("OnGUI", BindingFlags.Instance | BindingFlags.NonPublic).Invoke(Window, null);
    }

    static string PressButton(string label)
    {
        DrawWindow(label);
        Window.Repaints.Wait();
        DrawWindow(null);
        return EditorGUILayout.HelpText;
    }

    static void EditModel()
    {
        var root = Selection.activeGameObject.transform;
        root.Children.Single(child => child.gameObject.name == "Sofa").localPosition += new Vector3(1.5f, 0, 0.25f);
        var box = new GameObject("Annexe à l’est");
        box.transform.SetParent(root, false);
        box.transform.localPosition = new Vector3(20, 1, 5);
        box.AddComponent<MeshFilter>().sharedMesh = new Mesh
        {
            vertices = (from x in new[] { 0, 2 } from y in new[] { 0, 4 } from z in new[] { 0, 3 } select new Vector3(x, y, z)).ToArray(),
            triangles = new[] { 0, 1, 3, 0, 3, 2, 4, 6, 7, 4, 7, 5, 0, 4, 5, 0, 5, 1, 2, 3, 7, 2, 7, 6, 0, 2, 6, 0, 6, 4, 1, 5, 7, 1, 7, 3 },
        };
    }

    static HostObject DescribeObject(MeshFilter filter)
    {
        var mesh = filter.sharedMesh;
        var assets = new Object[] { mesh, filter.GetComponent<MeshCollider>()?.sharedMesh, filter.GetComponent<MeshRenderer>()?.sharedMaterial };
        var corners = mesh.triangles.Select(index => filter.transform.TransformPoint(mesh.vertices[index]));
        return new HostObject
        {
            form = filter.gameObject.name + (assets.All(AssetDatabase.Assets.Contains) ? " with saved mesh, collider and material" : ""),
            coordinates = corners.SelectMany(corner => new[] { corner.x, corner.y, corner.z }).ToArray(),
        };
    }
}
