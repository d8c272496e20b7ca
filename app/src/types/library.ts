/** An open-source library or font that is part of the app. */
export interface Library {
  name: string;
  licence: string;
  /** Its licence and notice files. */
  paragraphs: string[];
}
