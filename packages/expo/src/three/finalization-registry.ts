/** The standard permits a registry that never calls back. three uses it only for objects that were not disposed. */
class InertFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/** The Hermes of React Native 0.86 has no `FinalizationRegistry`, which `WebGLRenderer` constructs. */
export function installFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= InertFinalizationRegistry;
}
