import type { Part } from '../../types/part';
import { parseNumber, type TypedNumber } from '../typedNumber';

const QUANTITY_RANGE = { min: 0.001, max: 99_999 };

/** The form holds the quantity as it is typed. */
export interface PartInput extends Omit<Part, 'quantity'> {
  quantity: string;
}

interface ParsedPart {
  part: Part | null;
  problem: 'name' | 'quantity' | null;
}

export function blankPart(id: string): Part {
  return {
    id,
    quantity: 1,
    unit: 'piece',
    name: '',
    articleNumber: '',
    oldSerialNumber: '',
    newSerialNumber: '',
  };
}

export function parseQuantity(text: string): TypedNumber {
  return parseNumber(text, QUANTITY_RANGE);
}

/** Returns null if the step would leave the range, or overwrite a text that needs correcting. */
export function stepQuantity(text: string, step: 1 | -1): number | null {
  const quantity = text.trim() === '' ? 0 : parseQuantity(text).value;
  if (quantity === null) return null;

  const stepped = quantity + step;

  return stepped >= QUANTITY_RANGE.min && stepped <= QUANTITY_RANGE.max ? stepped : null;
}

/** A part needs a name or an article number. While its quantity is bad, it keeps the former one. */
export function parsePart(input: PartInput, formerQuantity: number): ParsedPart {
  const quantity = parseQuantity(input.quantity).value;
  const part: Part = {
    id: input.id,
    quantity: quantity ?? formerQuantity,
    unit: input.unit,
    name: input.name.trim(),
    articleNumber: input.articleNumber.trim(),
    oldSerialNumber: input.oldSerialNumber.trim(),
    newSerialNumber: input.newSerialNumber.trim(),
  };

  if (part.name === '' && part.articleNumber === '') {
    return { part: null, problem: hasSerialNumber(part) ? 'name' : null };
  }

  return { part, problem: quantity === null ? 'quantity' : null };
}

export function hasSerialNumber(part: Part | PartInput): boolean {
  return part.oldSerialNumber !== '' || part.newSerialNumber !== '';
}
