import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { SanctionsEntity, SanctionsHit } from '@/api';
import { IconTile, LabeledValue, RowGroup, Section, Sheet, ValueRow } from '@/components';
import { getCountryName } from '@/features/identity';
import { useTranslation } from '@/i18n';

import { formatAddress, formatListedBirthDate, formatScore } from './labels';

interface HitSheetProps {
  /** The sheet is closed while this is undefined. */
  readonly hit: SanctionsHit | undefined;
  readonly onClose: () => void;
}

export function HitSheet({ hit, onClose }: HitSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={hit !== undefined}
      onClose={onClose}
      title={hit?.entity.name ?? ''}
      subtitle={hit && t(`sanctions.listTitles.${hit.list}`)}
      leading={<IconTile icon={ShieldAlert} tone="warning" size="large" />}>
      {hit && (
        <>
          <RowGroup>
            <ValueRow label={t('sanctions.hit.scoreLabel')} value={formatScore(hit.score, t)} />
            <ValueRow
              label={t('sanctions.hit.reason')}
              value={t(`sanctions.hit.reasons.${hit.reason}`)}
            />
            <ValueRow label={t('sanctions.hit.matchedText')} value={hit.matched_text} />
          </RowGroup>
          <EntityDetails entity={hit.entity} />
        </>
      )}
    </Sheet>
  );
}

function EntityDetails({ entity }: { readonly entity: SanctionsEntity }) {
  const { t, language } = useTranslation();
  const shortFields = [
    { name: 'id', values: [entity.id] },
    {
      name: 'type',
      values: entity.type === 'unknown' ? [] : [t(`sanctions.entity.types.${entity.type}`)],
    },
    { name: 'birthDates', values: entity.birth_dates.map(formatListedBirthDate) },
    {
      name: 'nationalities',
      values: entity.nationalities.map((code) => getCountryName(code, language)),
    },
    { name: 'identifiers', values: entity.identifiers.map(({ value }) => value) },
    { name: 'programs', values: entity.programs },
  ] as const;
  const longFields = [
    { name: 'name', values: [entity.name] },
    { name: 'aliases', values: [...entity.aliases, ...entity.weak_aliases] },
    {
      name: 'addresses',
      values: entity.addresses.map((address) => formatAddress(address, language)),
    },
    { name: 'remarks', values: [entity.remarks] },
  ] as const;

  return (
    <Section label={t('sanctions.entity.title')}>
      <RowGroup>
        {shortFields.filter(hasValue).map(({ name, values }) => (
          <ValueRow
            key={name}
            label={t(`sanctions.entity.${name}`)}
            value={values.join('\n')}
            isMonospaced={name === 'id' || name === 'identifiers'}
          />
        ))}
        {longFields.filter(hasValue).map(({ name, values }) => (
          <LabeledValue
            key={name}
            label={t(`sanctions.entity.${name}`)}
            value={values.join('\n')}
            className="px-4 py-3"
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function hasValue({ values }: { readonly values: readonly string[] }): boolean {
  return values.some((value) => value !== '');
}
