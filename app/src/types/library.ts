/** `Library` describes an open-source library or font that is part of the app. */
export interface Library {
  name: string;
  licence: string;
  /** The paragraphs are the text of the library's licence and notice files. */
  paragraphs: string[];
}
