using System;

// Field names are the JSON keys. Coordinates are in metres, right-handed, with Z up.
namespace Basswood
{
    [Serializable]
    public class Response
    {
        public int schema;
        public string message;
    }

    [Serializable]
    public class RevisionSummary
    {
        public int number;
        public string title;
        public string authorName;
    }

    [Serializable]
    public class RevisionList : Response
    {
        public RevisionSummary[] revisions;
    }

    [Serializable]
    public class PulledObject
    {
        public string id;
        public string name;
        public string programType;
        public string color;
        public double[] vertices;
        public int[] triangles;
    }

    [Serializable]
    public class PullPayload : Response
    {
        public int number;
        public string optionName;
        public PulledObject[] objects;
    }

    [Serializable]
    public class PushedObject
    {
        public string name;
        public string sourceId;
        public int sourceRevision;
        public double[] vertices;
        public int[] triangles;
    }

    [Serializable]
    public class PushPayload
    {
        public int schema;
        public string host;
        public PushedObject[] objects;
    }

    [Serializable]
    public class PushReport : Response
    {
        public int number;
        public int volumeCount;
        public int meshCount;
    }
}
