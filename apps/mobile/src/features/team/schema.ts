import { z } from 'zod';

import type { Role, Sector } from '@/api';
import { createMessage, createTextSchema, phoneSchema, taxIdSchema } from '@/forms';

export const roles = ['staff', 'manager'] as const satisfies Role[];

export const sectors = [
  'jewellery',
  'real_estate',
  'car_rental',
  'lodging',
  'finance',
  'legal',
  'membership',
  'other',
] as const satisfies Sector[];

export const organisationSchema = z.object({
  name: createTextSchema(200),
  sector: z.enum(sectors),
  tax_id: taxIdSchema,
  tax_office: createTextSchema(100),
  address: createTextSchema(300),
  district: createTextSchema(100),
  city: createTextSchema(100),
});

export const branchSchema = z.object({ name: createTextSchema(60) });

export const userSchema = z.object({
  fields: z.object({
    name: createTextSchema(100),
    phone: phoneSchema,
    role: z.enum(roles),
    branch_ids: z.array(z.string()).min(1, createMessage('team.user.branchRequired')),
  }),
});
