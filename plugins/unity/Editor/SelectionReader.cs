using System;
using System.Linq;
using UnityEditor;
using UnityEngine;

namespace Basswood
{
    /// <summary>Reads the meshes of the selected game objects and their descendants.</summary>
    static class SelectionReader
    {
        public static PushedObject[] ReadSelection() =>
            Selection.gameObjects
                .SelectMany(gameObject => gameObject.GetComponentsInChildren<MeshFilter>())
                .Distinct()
                .Where(filter => filter.sharedMesh != null)
                .Select(ReadObject)
                .Where(pushedObject => pushedObject.triangles.Length > 0)
                .ToArray();

        static PushedObject ReadObject(MeshFilter filter)
        {
            var source = filter.GetComponent<BasswoodSource>();
            var triangles = filter.sharedMesh.triangles;
            // Swapping two axes reverses the winding, unless the transform is a mirror too.
            if (filter.transform.localToWorldMatrix.determinant > 0) Array.Reverse(triangles);
            return new PushedObject
            {
                name = filter.gameObject.name,
                sourceId = source != null ? source.id : "",
                sourceRevision = source != null ? source.revision : 0,
                vertices = filter.sharedMesh.vertices
                    .Select(vertex => filter.transform.TransformPoint(vertex))
                    .SelectMany(point => new double[] { point.x, point.z, point.y })
                    .Select(metres => Math.Round(metres, 6))
                    .ToArray(),
                triangles = triangles,
            };
        }
    }
}
