using UnityEngine;

namespace Basswood
{
    /// <summary>The volume that a game object was pulled from, which a push restores.</summary>
    public class BasswoodSource : MonoBehaviour
    {
        public string id;
        public int revision;
        public string programType;
    }
}
