export interface NamedFile {
  /** With its extension and without a directory. */
  name: string;
  content: Uint8Array;
}
