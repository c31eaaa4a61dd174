import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Section } from '@/components';
import { SegmentedField, TextField } from '@/forms';
import { useTranslation } from '@/i18n';

import { formatPlate } from '../plate';
import type { DocumentForm } from './documentSchema';

const transports = ['driver', 'carrier'] as const;

export function ShipmentFields({ control }: Pick<DocumentForm, 'control'>) {
  const { t } = useTranslation();
  const transport = useWatch({ control, name: 'shipment.transport' });
  const nameProps = { control, autoCapitalize: 'words' } as const;
  const numberProps = { control, inputMode: 'numeric', isMonospaced: true } as const;

  return (
    <Section label={t('documents.shipment.section')}>
      <Card>
        <TextField {...nameProps} name="shipment.address" label={t('documents.shipment.address')} />
        <View className="flex-row gap-2">
          <TextField
            {...nameProps}
            name="shipment.district"
            label={t('documents.shipment.district')}
            className="flex-1"
          />
          <TextField
            {...nameProps}
            name="shipment.city"
            label={t('documents.shipment.city')}
            className="flex-1"
          />
        </View>
        <TextField
          {...numberProps}
          name="shipment.postal_code"
          label={t('documents.shipment.postalCode')}
        />
      </Card>
      <Card>
        <SegmentedField
          control={control}
          name="shipment.transport"
          label={t('documents.shipment.transport')}
          options={transports.map((value) => ({ value, label: t(`documents.shipment.${value}`) }))}
        />
        {transport === 'driver' && (
          <>
            <View className="flex-row gap-2">
              <TextField
                {...nameProps}
                name="shipment.driver.first_name"
                label={t('documents.shipment.firstName')}
                className="flex-1"
              />
              <TextField
                {...nameProps}
                name="shipment.driver.last_name"
                label={t('documents.shipment.lastName')}
                className="flex-1"
              />
            </View>
            <TextField
              {...numberProps}
              name="shipment.driver.national_id"
              label={t('documents.shipment.nationalId')}
            />
            <TextField
              control={control}
              name="shipment.driver.plate"
              label={t('documents.shipment.plate')}
              autoCapitalize="characters"
              formatText={formatPlate}
              isMonospaced
            />
          </>
        )}
        {transport === 'carrier' && (
          <>
            <TextField
              {...nameProps}
              name="shipment.carrier.name"
              label={t('documents.shipment.carrierName')}
            />
            <TextField
              {...numberProps}
              name="shipment.carrier.tax_id"
              label={t('documents.shipment.carrierTaxId')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
