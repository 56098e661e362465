export interface KeyPress {
  /** `KeyboardEvent.key`, in lower case. */
  key: string;
  /** Control, or Command on a Mac. */
  hasCommandKey: boolean;
  hasShiftKey: boolean;
}

/** Returns true when the key was used. */
export type KeyHandler = (press: KeyPress) => boolean;
