import { useMutation } from '@tanstack/react-query';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signature from 'lucide-react-native/icons/signature';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { MissingItem } from '@/api';
import {
  Button,
  ErrorNotice,
  NavigationRow,
  Notice,
  RowGroup,
  Select,
  StepHeading,
  Tag,
  ValueRow,
} from '@/components';
import {
  deriveStatus,
  formatFullName,
  formatMissingItems,
  isDocumentExpired,
  listFieldValues,
  listMissingItems,
} from '@/features/identity';
import { formatPhone } from '@/format';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

import type { IdentifiedDraft } from './draft';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';

interface ReviewStepProps {
  readonly draft: IdentifiedDraft;
  readonly canSaveOffline: boolean;
  readonly rejectionMessage?: string;
  readonly onEdit: (step: Step) => void;
  readonly onBranchChange: (branchId: string) => void;
  readonly onSave: () => Promise<void>;
}

export function ReviewStep({
  draft,
  canSaveOffline,
  rejectionMessage,
  onEdit,
  onBranchChange,
  onSave,
}: ReviewStepProps) {
  const { t } = useTranslation();
  const branchOptions = useBranchOptions();
  const saving = useMutation({ mutationFn: onSave });
  const missing = listMissingItems(draft.fields, draft.isPhoneVerified);
  const hasOtherBranch = branchOptions.some(({ value }) => value !== draft.branchId);

  return (
    <StepScreen
      step="review"
      footer={
        <>
          <ErrorNotice error={saving.error} />
          {missing.length > 0 && (
            <Notice
              tone="warning"
              title={formatMissingItems(missing, t)}
              message={t(
                deriveStatus(missing) === 'draft'
                  ? 'wizard.review.neededForSeal'
                  : 'wizard.review.addLater'
              )}
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => saving.mutate()}
            isLoading={saving.isPending || saving.isSuccess}
            requiresConnection={!canSaveOffline}
          />
        </>
      }>
      <StepHeading title={t('wizard.review.title')} message={t('wizard.review.message')} />
      {rejectionMessage !== undefined && (
        <Notice
          tone="error"
          title={t('verifications.queued.rejected')}
          message={rejectionMessage}
        />
      )}
      <IdentitySummary draft={draft} onEdit={onEdit} />
      <StepSummaries draft={draft} missing={missing} onEdit={onEdit} />
      {canSaveOffline && hasOtherBranch && (
        <Select
          label={t('common.branch')}
          options={branchOptions}
          value={draft.branchId}
          onChange={onBranchChange}
        />
      )}
    </StepScreen>
  );
}

type SummaryProps = Pick<ReviewStepProps, 'draft' | 'onEdit'>;

function IdentitySummary({ draft, onEdit }: SummaryProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { identity } = draft.fields;
  return (
    <RowGroup>
      <NavigationRow
        icon={IdCard}
        tone="success"
        title={formatFullName(identity)}
        subtitle={t(`identity.documentTypes.${identity.document_type}`)}
        trailing={
          isDocumentExpired(identity.doc_expiry, draft.capturedAt) && (
            <Tag tone="error" label={t('verifications.cardExpired')} />
          )
        }
        onPress={() => onEdit('identity')}
      />
      {listFieldValues(
        identity,
        ['national_id', 'nationality', 'birth_date', 'doc_no'],
        translator
      ).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}

function StepSummaries({
  draft,
  missing,
  onEdit,
}: SummaryProps & { readonly missing: readonly MissingItem[] }) {
  const { t } = useTranslation();
  const { address, occupation, phone, form } = draft.fields;
  const getTone = (...items: MissingItem[]) =>
    items.some((item) => missing.includes(item)) ? 'warning' : 'success';
  const phoneState = t(
    draft.isPhoneVerified ? 'identity.phoneVerified' : 'identity.phoneNotVerified'
  );
  return (
    <RowGroup>
      <NavigationRow
        icon={MapPin}
        tone={getTone('address', 'occupation')}
        title={t('wizard.steps.details')}
        subtitle={
          [address, occupation].filter(Boolean).join(' · ') || t('wizard.review.notEntered')
        }
        onPress={() => onEdit('details')}
      />
      <NavigationRow
        icon={Smartphone}
        tone={getTone('phone')}
        title={t('wizard.steps.phone')}
        subtitle={phone ? `${formatPhone(phone)} · ${phoneState}` : t('wizard.review.notEntered')}
        onPress={() => onEdit('phone')}
      />
      <NavigationRow
        icon={Signature}
        tone={getTone('signature')}
        title={t('wizard.steps.form')}
        subtitle={t(form ? 'wizard.review.signed' : 'wizard.review.notSigned')}
        onPress={() => onEdit('form')}
      />
    </RowGroup>
  );
}
