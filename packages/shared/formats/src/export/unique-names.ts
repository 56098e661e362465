/** Returns a function that numbers repeated names: `Wall`, `Wall 2`, `Wall 3`. */
export function createNameAllocator(separator: string): (baseName: string) => string {
  const lastNumbers = new Map<string, number>();
  return function allocateName(baseName) {
    let number = lastNumbers.get(baseName) ?? 1;
    let name = baseName;
    while (lastNumbers.has(name)) name = `${baseName}${separator}${++number}`;
    lastNumbers.set(name, 1).set(baseName, number);
    return name;
  };
}
