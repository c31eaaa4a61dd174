import { z } from 'zod';

import type { Shipment } from '@/api';
import {
  createMessage,
  createParsedSchema,
  createTextSchema,
  nationalIdSchema,
  requiredSchema,
  taxIdSchema,
} from '@/forms';

import { parsePlate } from '../plate';
import { requireIf } from './lineSchema';

const driverSchema = z.object({
  first_name: createTextSchema(100),
  last_name: createTextSchema(100),
  national_id: nationalIdSchema,
  plate: createParsedSchema(parsePlate, 'documents.shipment.plateError'),
});

const carrierSchema = z.object({ name: createTextSchema(200), tax_id: taxIdSchema });

function createTransportSchema<Transport extends 'driver' | 'carrier'>(transport: Transport) {
  return z.object({
    transport: z.literal(transport),
    address: createTextSchema(500),
    district: createTextSchema(100),
    city: createTextSchema(100),
    postal_code: requiredSchema.regex(
      /^(0[1-9]|[1-7]\d|8[01])\d{3}$/,
      createMessage('documents.shipment.postalCodeError')
    ),
    driver: requireIf(transport === 'driver', driverSchema),
    carrier: requireIf(transport === 'carrier', carrierSchema),
  });
}

export const shipmentSchema = z
  .discriminatedUnion('transport', [
    createTransportSchema('driver'),
    createTransportSchema('carrier'),
  ])
  .transform(({ address, district, city, postal_code, driver, carrier }): Shipment => ({
    address,
    district,
    city,
    postal_code,
    driver,
    carrier,
  }));

export function buildShipmentValues(
  shipment: Shipment | undefined
): z.input<typeof shipmentSchema> {
  return {
    transport: shipment?.carrier ? 'carrier' : 'driver',
    address: '',
    district: '',
    city: '',
    postal_code: '',
    driver: { first_name: '', last_name: '', national_id: '', plate: '' },
    carrier: { name: '', tax_id: '' },
    ...shipment,
  };
}
