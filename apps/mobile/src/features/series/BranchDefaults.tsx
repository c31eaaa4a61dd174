import type { SeriesKind } from '@/api';
import { OptionRow, RowGroup, Section } from '@/components';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { useSeriesList } from './queries';

interface BranchDefaultsProps {
  readonly seriesId: string;
  readonly kind: SeriesKind;
  readonly branchIds: readonly string[];
  readonly onChange: (branchIds: string[]) => void;
}

/** Selects the branches that use a series by default, and names the series that each uses now. */
export function BranchDefaults({ seriesId, kind, branchIds, onChange }: BranchDefaultsProps) {
  const { t } = useTranslation();
  const { branches } = useProfile();
  const otherSeries = useSeriesList().data?.filter(
    (series) => series.kind === kind && series.id !== seriesId
  );

  return (
    <Section label={t('series.defaultFor')}>
      <RowGroup>
        {branches.map(({ id, name }) => {
          const isSelected = branchIds.includes(id);
          const currentDefault = otherSeries?.find((series) =>
            series.default_for_branch_ids.includes(id)
          );
          return (
            <OptionRow
              key={id}
              role="checkbox"
              title={name}
              subtitle={
                currentDefault &&
                t(isSelected ? 'series.replacesDefault' : 'series.currentDefault', {
                  prefix: currentDefault.prefix,
                })
              }
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? branchIds.filter((branchId) => branchId !== id) : [...branchIds, id]
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
