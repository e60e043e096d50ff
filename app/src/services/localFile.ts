/** A file on the device, or in a browser's memory, that is ready to be sent. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size?: number;
}
