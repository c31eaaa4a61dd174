import { View } from 'react-native';

import type { KycFormText, Language } from '@/api';
import { QueryFallback, Sheet, Text, type SheetProps } from '@/components';
import { getTranslator } from '@/i18n';

import { useKycForm } from './useKycForm';

interface PrivacyNoticeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  readonly language: Language;
  /** The text of a signed form. The default is the current version. */
  readonly text?: KycFormText;
}

export function PrivacyNoticeSheet({ language, text, ...sheetProps }: PrivacyNoticeSheetProps) {
  const query = useKycForm();
  const shownText = text ?? query.data?.[language];
  return (
    <Sheet
      {...sheetProps}
      title={getTranslator(language).t('kycForm.privacyNotice')}
      subtitle={shownText?.organisation_name}>
      {shownText ? (
        shownText.privacy_notice.map(({ heading, body }) => (
          <View key={heading} className="gap-1">
            <Text role="heading" weight="semibold">
              {heading}
            </Text>
            <Text color="textSecondary">{body}</Text>
          </View>
        ))
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
