/** The outcome of an action that user input can make invalid. `reason` is shown to the user. */
export type Result<Value = void> = { ok: true; value: Value } | { ok: false; reason: string };
