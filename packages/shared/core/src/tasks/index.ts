/** A computation that the caller can pause between short steps. Each step yields the fraction done. */
export type Task<Value> = Generator<number, Value, void>;

export function completeTask<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the part from `start` to `end` of a larger task. */
export function* scaleProgress<Value>(task: Task<Value>, start: number, end: number): Task<Value> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
