/** Ignores case and accents, so that `toolo` finds `Töölö`. */
function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the scenes whose name contains every word of `query`. */
export function searchScenes<Scene extends { name: string }>(scenes: Scene[], query: string): Scene[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return scenes;
  return scenes.filter((scene) => {
    const name = foldText(scene.name);
    return words.every((word) => name.includes(word));
  });
}
