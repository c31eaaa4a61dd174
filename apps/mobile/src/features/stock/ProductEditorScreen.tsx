import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { api, invalidateResources, queryClient, type Product } from '@/api';
import { QueryFallback, RowGroup, StackScreen, SwitchRow } from '@/components';
import { showToast } from '@/feedback';
import { useFormatter } from '@/format';
import {
  DecimalField,
  FormScreen,
  SegmentedField,
  SelectField,
  TextField,
  useSchemaForm,
  type SchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import { PurityField } from './PurityField';
import { useProduct } from './queries';
import { metals, productSchema, taxTreatments, units } from './schema';
import { useStockFormatter } from './useStockFormatter';

export function NewProductScreen() {
  return <ProductEditor />;
}

export function EditProductScreen() {
  const { t } = useTranslation();
  const query = useProduct(useLocalSearchParams<{ id: string }>().id, useActiveBranch().id);

  if (query.data) return <ProductEditor product={query.data} />;
  return (
    <StackScreen title={t('stock.editProduct')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function useProductForm(product: Partial<Product> = {}) {
  const { formatNumber } = useFormatter();
  const { formatFineness } = useStockFormatter();

  return useSchemaForm(productSchema, {
    name: product.name ?? '',
    unit: product.unit ?? 'gram',
    unit_grams:
      product.unit_grams === undefined ? '' : formatNumber(product.unit_grams, { minDecimals: 2 }),
    metal: product.metal ?? 'gold',
    purity: product.purity === undefined ? '' : formatFineness(product.purity),
    tax_treatment: product.tax_treatment ?? 'special_base',
    is_archived: product.is_archived ?? false,
  });
}

function ProductEditor({ product }: { readonly product?: Product }) {
  const { t } = useTranslation();
  // A refetch must not advance the version that the typed values are based on.
  const [original] = useState(product);
  const [newId] = useState(randomUUID);
  const form = useProductForm(original);
  const { field: archivedField } = useController({ control: form.control, name: 'is_archived' });

  return (
    <FormScreen
      title={t(original ? 'stock.editProduct' : 'stock.newProduct')}
      form={form}
      onSubmit={async ({ is_archived, ...fields }, leaveScreen) => {
        if (original) {
          const body = { ...fields, is_archived, expected_version: original.version };
          await api.put('/products/{id}', { path: { id: original.id }, body });
          invalidateResources('products');
          leaveScreen();
        } else {
          await api.post('/products', { body: { ...fields, id: newId } });
          // The product's screen reads it from the catalogue.
          await queryClient.refetchQueries({ queryKey: ['products', 'list'] });
          leaveScreen(() => router.replace(`/products/${newId}`));
        }
        showToast(t('common.saved'));
      }}>
      <ProductFields control={form.control} />
      {original && (
        <RowGroup>
          <SwitchRow
            title={t('stock.fields.archive')}
            subtitle={t('stock.fields.archiveHint')}
            isOn={archivedField.value}
            onChange={archivedField.onChange}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

function ProductFields({ control }: Pick<SchemaForm<typeof productSchema>, 'control'>) {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });

  return (
    <>
      <TextField control={control} name="name" label={t('stock.fields.name')} autoComplete="off" />
      <SegmentedField
        control={control}
        name="unit"
        label={t('stock.fields.unit')}
        options={units.map((value) => ({ value, label: t(`stock.units.${value}`) }))}
      />
      {unit === 'piece' && (
        <DecimalField
          control={control}
          name="unit_grams"
          label={t('stock.fields.unitGrams')}
          suffix={t('stock.unitSymbols.gram')}
        />
      )}
      <SegmentedField
        control={control}
        name="metal"
        label={t('stock.fields.metal')}
        options={metals.map((value) => ({ value, label: t(`stock.metals.${value}`) }))}
      />
      <PurityField control={control} />
      <SelectField
        control={control}
        name="tax_treatment"
        label={t('stock.fields.taxTreatment')}
        options={taxTreatments.map((value) => ({
          value,
          label: t(`stock.taxTreatments.${value}`),
          description: t(`stock.taxTreatmentHints.${value}`),
        }))}
      />
    </>
  );
}
