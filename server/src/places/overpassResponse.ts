import { z } from 'zod';

/** A response is read whole, and this is about the longest text that Node can hold. */
export const MAX_RESPONSE_BYTES = 500_000_000;

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.number(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: z.object({ lat: z.number(), lon: z.number() }).optional(),
  tags: z.record(z.string(), z.string()).default({}),
});
export type OsmElement = z.infer<typeof elementSchema>;

const responseSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

export function readOverpassResponse(bytes: Uint8Array): OsmElement[] {
  const { data: response } = responseSchema.safeParse(parseJson(bytes));
  if (!response) throw new Error('This is not an Overpass answer with a list of elements.');

  // After a timeout, Overpass still responds with 200 and the elements that it had found by then.
  if (response.remark)
    throw new Error(`The Overpass answer is incomplete: ${response.remark.trim()}`);

  return response.elements;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Error('The Overpass answer is empty, cut off, or not JSON in UTF-8.');
  }
}
