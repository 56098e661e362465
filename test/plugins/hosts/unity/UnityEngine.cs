// A stand-in for the parts of UnityEngine that the package calls.
using System.Collections.Generic;
using System.IO;
using System.Linq;
using System.Runtime.Serialization.Json;
using System.Text;
using Math = System.Math;

namespace UnityEngine
{
    public struct Vector3
    {
        public float x, y, z;
        public Vector3(float x, float y, float z) { this.x = x; this.y = y; this.z = z; }
        public static Vector3 operator +(Vector3 a, Vector3 b) => new Vector3(a.x + b.x, a.y + b.y, a.z + b.z);
        public static Vector3 operator -(Vector3 a, Vector3 b) => new Vector3(a.x - b.x, a.y - b.y, a.z - b.z);
        public static Vector3 Min(Vector3 a, Vector3 b) =>
            new Vector3(Math.Min(a.x, b.x), Math.Min(a.y, b.y), Math.Min(a.z, b.z));
    }

    public struct Matrix4x4 { public float determinant => 1; }
    public struct Color { public string Hex; }
    public class Object { public string name; }
    public class Shader : Object { public static Shader Find(string name) => new Shader { name = name }; }

    public class Material : Object
    {
        public Shader shader;
        public Color color;
        public Material(Shader shader) { this.shader = shader; }
    }

    public class Mesh : Object
    {
        int[] indices;
        public Rendering.IndexFormat indexFormat;
        public Vector3[] vertices;
        public int[] triangles { get { return indices.ToArray(); } set { indices = value; } }
        public void RecalculateNormals() { }
    }

    public class Component : Object
    {
        public GameObject gameObject;
        public Transform transform => gameObject.transform;
        public T GetComponent<T>() => gameObject.Components.OfType<T>().FirstOrDefault();
    }

    public class MonoBehaviour : Component { }
    public class MeshFilter : Component { public Mesh sharedMesh; }
    public class MeshCollider : Component { public Mesh sharedMesh; }
    public class MeshRenderer : Component { public Material sharedMaterial; }

    /// <summary>Translates only.</summary>
    public class Transform : Component
    {
        Transform parent;
        public readonly List<Transform> Children = new List<Transform>();
        public Vector3 localPosition;
        public Matrix4x4 localToWorldMatrix => new Matrix4x4();
        public Vector3 TransformPoint(Vector3 point) => parent?.TransformPoint(point + localPosition) ?? point + localPosition;

        public void SetParent(Transform parent, bool worldPositionStays)
        {
            this.parent = parent;
            parent.Children.Add(this);
        }
    }

    public class GameObject : Object
    {
        public readonly List<Component> Components = new List<Component>();
        public readonly Transform transform;

        public GameObject(string name)
        {
            this.name = name;
            transform = AddComponent<Transform>();
        }

        public T AddComponent<T>() where T : Component, new()
        {
            Components.Add(new T { gameObject = this });
            return (T)Components.Last();
        }

        public T[] GetComponentsInChildren<T>() =>
            Components.OfType<T>()
                .Concat(transform.Children.SelectMany(child => child.gameObject.GetComponentsInChildren<T>()))
                .ToArray();
    }

    public static class ColorUtility
    {
        public static bool TryParseHtmlString(string text, out Color color)
        {
            color = new Color { Hex = text };
            return true;
        }
    }

    public static class Application { public static string dataPath => "Project/Assets"; }
    public static class GUI { public static bool enabled; }

    public static class GUILayout
    {
        public static string PressedButton;
        public static bool Button(string text) => GUI.enabled && text == PressedButton;
    }

    public static class JsonUtility
    {
        public static string ToJson(object value)
        {
            var stream = new MemoryStream();
            new DataContractJsonSerializer(value.GetType()).WriteObject(stream, value);
            return Encoding.UTF8.GetString(stream.ToArray());
        }

        public static T FromJson<T>(string json)
        {
            var document = new System.Xml.XmlDocument();
            var quotas = System.Xml.XmlDictionaryReaderQuotas.Max;
            document.Load(JsonReaderWriterFactory.CreateJsonReader(Encoding.UTF8.GetBytes(json), quotas));
            return (T)ReadValue(document.DocumentElement, typeof(T));
        }

        static object ReadValue(System.Xml.XmlNode node, System.Type type)
        {
            if (type.IsPrimitive || type == typeof(string))
                return System.Convert.ChangeType(node.InnerText, type, System.Globalization.CultureInfo.InvariantCulture);
            if (type.IsArray)
            {
                var array = System.Array.CreateInstance(type.GetElementType(), node.ChildNodes.Count);
                for (var index = 0; index < array.Length; index++)
                    array.SetValue(ReadValue(node.ChildNodes[index], type.GetElementType()), index);
                return array;
            }
            var result = System.Activator.CreateInstance(type);
            foreach (var field in type.GetFields().Where(field => node[field.Name] != null))
                field.SetValue(result, ReadValue(node[field.Name], field.FieldType));
            return result;
        }
    }
}

namespace UnityEngine.Rendering
{
    public enum IndexFormat { UInt16, UInt32 }
    public class RenderPipelineAsset { public Material defaultMaterial; }
    public static class GraphicsSettings { public static RenderPipelineAsset currentRenderPipeline; }
}
