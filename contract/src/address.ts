import { z } from 'zod';

export const addressSchema = z.object({
  address: z.string().nullable().describe('The nearest within 3 km, if a geocoder is set'),
});
export type AddressResponse = z.infer<typeof addressSchema>;
