import type { AccessValues } from '@miyar/id-chip';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, NavigationRow, Notice, RowGroup, StepHeading } from '@/components';
import { DateField, TextField, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import type { FrameComponent } from './frame';
import { isUnusualDocumentNumber, type AccessFormState } from './schema';

interface AccessFormProps {
  readonly Frame: FrameComponent;
  readonly form: AccessFormState;
  readonly onBack: () => void;
  readonly onScan: () => void;
  readonly onSubmit: (accessValues: AccessValues) => void;
}

/** Asks for the three printed values from which the chip's key is derived. */
export function AccessForm({ Frame, form, onBack, onScan, onSubmit }: AccessFormProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const documentNumber = useWatch({ control, name: 'documentNumber' });
  const { submit } = useSubmit(form, onSubmit);
  return (
    <Frame
      onBack={onBack}
      hasChanges={isDirty}
      footer={<Button label={t('chip.access.submit')} icon={Nfc} onPress={submit} />}>
      <StepHeading title={t('chip.access.title')} message={t('chip.access.message')} />
      <RowGroup>
        <NavigationRow
          icon={ScanLine}
          tone="accent"
          title={t('chip.access.scan')}
          subtitle={t('chip.access.scanHint')}
          onPress={onScan}
        />
      </RowGroup>
      <TextField
        control={control}
        name="documentNumber"
        label={t('identity.fields.doc_no')}
        placeholder="A12B34567"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        isMonospaced
      />
      {isUnusualDocumentNumber(documentNumber) && (
        <Notice tone="warning" message={t('chip.access.unusualPattern')} />
      )}
      <DateField control={control} name="birthDate" label={t('identity.fields.birth_date')} />
      <DateField
        control={control}
        name="expiryDate"
        label={t('identity.fields.doc_expiry')}
        returnKeyType="done"
      />
    </Frame>
  );
}
