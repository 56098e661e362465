// A stand-in for the parts of UnityEditor that the package calls.
using System.Collections.Generic;
using UnityEngine;

namespace UnityEditor
{
    public enum MessageType { None }
    public class MenuItem : System.Attribute { public MenuItem(string path) { } }

    public class EditorWindow
    {
        public readonly System.Threading.SemaphoreSlim Repaints = new System.Threading.SemaphoreSlim(0);
        public static T GetWindow<T>(string title) where T : new() => new T();
        public void Repaint() => Repaints.Release();
    }

    public static class EditorGUILayout
    {
        public static string PastedText, HelpText;
        public static string PasswordField(string label, string text) => PastedText;
        public static int Popup(string label, int index, string[] options) => index;
        public static void HelpBox(string message, MessageType type) => HelpText = message;
    }

    public static class EditorPrefs
    {
        static readonly Dictionary<string, string> Values = new Dictionary<string, string>();
        public static bool HasKey(string key) => Values.ContainsKey(key);
        public static string GetString(string key) => Values[key];
        public static void SetString(string key, string value) => Values[key] = value;
    }

    public static class Selection
    {
        public static GameObject activeGameObject;
        public static GameObject[] gameObjects => activeGameObject == null ? new GameObject[0] : new[] { activeGameObject };
    }

    public static class Undo
    {
        public static int StepCount;
        public static void RegisterCreatedObjectUndo(Object created, string name) => StepCount++;
    }

    public static class AssetDatabase
    {
        public static readonly List<Object> Assets = new List<Object>();
        public static bool IsValidFolder(string path) => false;
        public static string CreateFolder(string parent, string name) => "";
        public static string GenerateUniqueAssetPath(string path) => path;
        public static void CreateAsset(Object asset, string path) => Assets.Add(asset);
        public static void AddObjectToAsset(Object asset, string path) => Assets.Add(asset);
        public static void SaveAssets() { }
    }
}
