export interface UploadFile {
  uri: string;
  name: string;
  /** The MIME type. Android fails the upload without a real one. */
  type: string;
}
