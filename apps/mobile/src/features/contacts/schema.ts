import { z } from 'zod';

import type { Contact } from '@/api';
import { formatPhoneInput } from '@/format';
import {
  allowEmpty,
  createTextSchema,
  emailSchema,
  phoneSchema,
  requiredSchema,
  taxIdSchema,
  useSchemaForm,
  type SchemaForm,
} from '@/forms';

/** The server gives this tax ID to a verified customer with no national ID. It fails the checksum. */
export const FOREIGN_TAX_ID = '11111111111';

const contactSchema = z.object({
  name: createTextSchema(200),
  tax_id: taxIdSchema,
  phone: allowEmpty(phoneSchema),
  email: allowEmpty(emailSchema),
  tax_office: allowEmpty(createTextSchema(100)),
  address: allowEmpty(createTextSchema(500)),
  district: allowEmpty(createTextSchema(100)),
  city: allowEmpty(createTextSchema(100)),
});

const foreignContactSchema = contactSchema.extend({ tax_id: requiredSchema });

export type ContactForm = SchemaForm<typeof contactSchema>;

export function buildContactValues(contact: Partial<Contact> = {}): z.input<typeof contactSchema> {
  const {
    name = '',
    tax_id = '',
    phone = '',
    email = '',
    tax_office = '',
    address = '',
    district = '',
    city = '',
  } = contact;
  return {
    name,
    tax_id,
    phone: formatPhoneInput(phone),
    email,
    tax_office,
    address,
    district,
    city,
  };
}

export function useContactForm(contact?: Contact): ContactForm {
  const schema = contact?.tax_id === FOREIGN_TAX_ID ? foreignContactSchema : contactSchema;
  return useSchemaForm(schema, buildContactValues(contact));
}
