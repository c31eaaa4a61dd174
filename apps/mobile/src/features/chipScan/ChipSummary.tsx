import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';

import { Notice, RowGroup, StepHeading, Text, ValueRow } from '@/components';
import { OutcomeNotice } from '@/features/chip';
import { formatFullName, listFieldValues, PrivateImage } from '@/features/identity';
import { useTranslation } from '@/i18n';

import type { ChipCapture } from './capture';

/** Shows the read-only identity from a chip, and whether the chip is genuine. */
export function ChipSummary({ identity, chip: { check, portrait } }: ChipCapture) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <>
      <StepHeading
        title={t('chip.summary.title')}
        message={t(portrait ? 'chip.summary.comparePortrait' : 'chip.summary.readOnly')}
      />
      {check ? (
        <OutcomeNotice check={check} />
      ) : (
        <Notice
          icon={Clock}
          title={t('chip.summary.unchecked.title')}
          message={t('chip.summary.unchecked.message')}
        />
      )}
      {portrait === null && (
        <Notice
          icon={ImageOff}
          title={t('chip.summary.noPortrait.title')}
          message={t('chip.summary.noPortrait.message')}
        />
      )}
      <RowGroup>
        <View className="flex-row items-center gap-4 p-4">
          {portrait && (
            <View className="h-32 w-24 overflow-hidden rounded-tile bg-surfaceMuted">
              <PrivateImage bytes={portrait} label={t('chip.summary.portrait')} fit="cover" />
            </View>
          )}
          <View className="flex-1 gap-1">
            <Text variant="heading">{formatFullName(identity)}</Text>
            <Text color="textSecondary" isMonospaced>
              {identity.national_id}
            </Text>
          </View>
        </View>
        {listFieldValues(identity, ['birth_date', 'doc_no', 'doc_expiry'], translator).map(
          (row) => (
            <ValueRow key={row.label} {...row} />
          )
        )}
      </RowGroup>
    </>
  );
}
