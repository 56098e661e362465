using System.Collections.Generic;
using System.Linq;
using UnityEditor;
using UnityEngine;
using UnityEngine.Rendering;

namespace Basswood
{
    /// <summary>Adds a revision to the open scene, and saves its meshes and materials as one asset.</summary>
    class RevisionBuilder
    {
        readonly PullPayload payload;
        readonly Dictionary<string, Material> materialsByColor = new Dictionary<string, Material>();
        readonly List<Object> assets = new List<Object>();

        public RevisionBuilder(PullPayload payload)
        {
            this.payload = payload;
        }

        public void AddObjects()
        {
            if (payload.objects.Length == 0) throw new PluginException("This revision has only sketch lines.");
            var root = new GameObject($"{payload.optionName} (rev {payload.number})");
            foreach (var pulledObject in payload.objects)
                CreateGameObject(pulledObject).transform.SetParent(root.transform, false);
            SaveAssets();
            Undo.RegisterCreatedObjectUndo(root, $"Pull Basswood rev {payload.number}");
            Selection.activeGameObject = root;
        }

        GameObject CreateGameObject(PulledObject pulledObject)
        {
            var points = ConvertToUnityAxes(pulledObject.vertices);
            var pivot = points.Aggregate(Vector3.Min);
            var mesh = CreateMesh(pulledObject, points, pivot);
            assets.Add(mesh);

            var gameObject = new GameObject(pulledObject.name);
            gameObject.transform.localPosition = pivot;
            gameObject.AddComponent<MeshFilter>().sharedMesh = mesh;
            gameObject.AddComponent<MeshRenderer>().sharedMaterial = GetMaterial(pulledObject.color);
            gameObject.AddComponent<MeshCollider>().sharedMesh = mesh;
            var source = gameObject.AddComponent<BasswoodSource>();
            source.id = pulledObject.id;
            source.revision = payload.number;
            source.programType = pulledObject.programType;
            return gameObject;
        }

        static Vector3[] ConvertToUnityAxes(double[] vertices) =>
            Enumerable.Range(0, vertices.Length / 3)
                .Select(index => index * 3)
                .Select(offset => new Vector3((float)vertices[offset], (float)vertices[offset + 2], (float)vertices[offset + 1]))
                .ToArray();

        /// <summary>Swapping two axes reverses the winding. Vertices are unshared, for flat shading.</summary>
        static Mesh CreateMesh(PulledObject pulledObject, Vector3[] points, Vector3 pivot)
        {
            var mesh = new Mesh { name = pulledObject.name, indexFormat = IndexFormat.UInt32 };
            mesh.vertices = Enumerable.Reverse(pulledObject.triangles).Select(index => points[index] - pivot).ToArray();
            mesh.triangles = Enumerable.Range(0, pulledObject.triangles.Length).ToArray();
            mesh.RecalculateNormals();
            return mesh;
        }

        Material GetMaterial(string hexColor)
        {
            if (materialsByColor.ContainsKey(hexColor)) return materialsByColor[hexColor];
            var pipeline = GraphicsSettings.currentRenderPipeline;
            var shader = pipeline != null ? pipeline.defaultMaterial.shader : Shader.Find("Standard");
            Color color;
            ColorUtility.TryParseHtmlString(hexColor, out color);
            var material = new Material(shader) { name = hexColor, color = color };
            materialsByColor[hexColor] = material;
            assets.Add(material);
            return material;
        }

        void SaveAssets()
        {
            if (!AssetDatabase.IsValidFolder("Assets/Basswood")) AssetDatabase.CreateFolder("Assets", "Basswood");
            var path = AssetDatabase.GenerateUniqueAssetPath($"Assets/Basswood/Rev {payload.number} meshes.asset");
            AssetDatabase.CreateAsset(assets[0], path);
            foreach (var asset in assets.Skip(1)) AssetDatabase.AddObjectToAsset(asset, path);
            AssetDatabase.SaveAssets();
        }
    }
}
