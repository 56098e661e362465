/** A file that the user chose, before it is read. */
export interface PickedFile {
  name: string;
  uri: string;
  /** Set only in a browser. */
  file?: File;
}
