import type { Shipment } from '@/api';
import { Card, LabeledValue } from '@/components';
import { useTranslation } from '@/i18n';

import { formatPlate } from '../plate';

export function ShipmentCard({ shipment }: { readonly shipment: Shipment }) {
  const { t } = useTranslation();
  const { address, postal_code, district, city, driver, carrier } = shipment;
  return (
    <Card>
      <LabeledValue
        label={t('documents.shipment.address')}
        value={`${address}, ${postal_code} ${district} / ${city}`}
      />
      {driver && (
        <LabeledValue
          label={t('documents.shipment.driver')}
          value={`${driver.first_name} ${driver.last_name} · ${formatPlate(driver.plate)}`}
        />
      )}
      {carrier && (
        <LabeledValue
          label={t('documents.shipment.carrier')}
          value={`${carrier.name} · ${carrier.tax_id}`}
        />
      )}
    </Card>
  );
}
