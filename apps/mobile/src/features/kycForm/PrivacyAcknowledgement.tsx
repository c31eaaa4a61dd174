import { View } from 'react-native';

import type { KycFormText, Language } from '@/api';
import { CheckboxIcon, Pressable, Text, useDisclosure } from '@/components';

import { PrivacyNoticeSheet } from './PrivacyNoticeSheet';

interface PrivacyAcknowledgementProps {
  readonly text: KycFormText;
  readonly language: Language;
  readonly isChecked: boolean;
  /** Omit on a signed form. */
  readonly onChange?: (isChecked: boolean) => void;
}

/** A checkbox whose sentence opens the privacy notice. */
export function PrivacyAcknowledgement({
  text,
  language,
  isChecked,
  onChange,
}: PrivacyAcknowledgementProps) {
  const notice = useDisclosure();
  const [textBeforeLink, textAfterLink] = text.privacy_acknowledgement.split(
    text.privacy_link_text
  );
  const boxClassName = '-ml-2.5 h-11 w-11 items-center justify-center';
  const box = <CheckboxIcon isChecked={isChecked} />;

  return (
    <View className="flex-row items-center">
      {onChange ? (
        <Pressable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={text.privacy_acknowledgement}
          onPress={() => onChange(!isChecked)}
          className={boxClassName}>
          {box}
        </Pressable>
      ) : (
        <View className={boxClassName}>{box}</View>
      )}
      <Pressable role="link" onPress={notice.open} className="min-h-11 flex-1 justify-center">
        <Text>
          {textBeforeLink}
          <Text className="underline">{text.privacy_link_text}</Text>
          {textAfterLink}
        </Text>
      </Pressable>
      <PrivacyNoticeSheet
        isOpen={notice.isOpen}
        onClose={notice.close}
        language={language}
        text={text}
      />
    </View>
  );
}
