import { type Context, use } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A context was read outside of its provider.');

  return value;
}
