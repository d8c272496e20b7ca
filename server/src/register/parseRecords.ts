import { SaxesParser } from 'saxes';

/** A record maps the name of each of its elements to that element's text. */
export type XmlRecord = Map<string, string>;

const FORBIDDEN_CHARACTER_ERROR = /(malformed character entity|disallowed character)\.$/;

/** Streams the flat records of one of the export's XML files. */
export async function* parseRecords(
  chunks: AsyncIterable<Buffer>,
  recordName: string,
): AsyncGenerator<XmlRecord> {
  const records: XmlRecord[] = [];
  const parser = createParser(recordName, (record) => records.push(record));
  const decoder = new TextDecoder('utf-16le');

  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield* records.splice(0);
  }

  // Closing the parser throws if the file is cut off.
  parser.close();
}

function createParser(recordName: string, onRecord: (record: XmlRecord) => void): SaxesParser {
  const parser = new SaxesParser();
  let hasSeenElement = false;
  let record: XmlRecord = new Map();
  let text = '';

  parser.on('opentag', ({ name }) => {
    hasSeenElement = true;
    text = '';
    if (name === recordName) record = new Map();
  });
  parser.on('text', (piece) => (text += piece));
  parser.on('cdata', (piece) => (text += piece));
  parser.on('closetag', ({ name }) => {
    if (name === recordName) onRecord(record);
    else if (text.trim() !== '') record.set(name, text.trim());
    text = '';
  });

  parser.on('error', (error) => {
    if (!hasSeenElement) throw new Error('it is not XML in UTF-16 LE, as the register writes it');
    // The register has published characters that XML forbids. They stay in the text for cleanText.
    if (!FORBIDDEN_CHARACTER_ERROR.test(error.message)) throw error;
  });

  return parser;
}
