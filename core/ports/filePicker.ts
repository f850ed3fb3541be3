/** A plaintext copy that belongs to the app. The importer deletes it. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Both methods return an empty array if the user cancels. */
export interface FilePicker {
  pickFiles(): Promise<PickedFile[]>;
  pickPhotos(): Promise<PickedFile[]>;
}
