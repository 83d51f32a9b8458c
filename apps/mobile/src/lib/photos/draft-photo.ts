/** A photo on this device. It is plain data, so it can sit in a stored draft. */
export interface DraftPhoto {
  id: string;
  /** A name from `keepFile`. */
  file: string;
}
