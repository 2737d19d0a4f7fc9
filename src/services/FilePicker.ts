export interface FilePicker {
  /** Resolves to a value for `FormData.append`, or to null when the user cancels. */
  pickFile(): Promise<Blob | null>;
}
