import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useTranslation } from '@/i18n';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { BareInput } from './BareInput';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

interface SearchInputProps {
  /** Also the accessible name. "Search" replaces a placeholder that would be truncated. */
  readonly placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  readonly onSearch: (search: string) => void;
}

export function SearchInput({ placeholder, onSearch }: SearchInputProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [inputWidth, setInputWidth] = useState(Infinity);
  const [placeholderWidth, setPlaceholderWidth] = useState(0);
  const reportSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(newText: string) {
    setText(newText);
    reportSearch(newText.trim());
    if (newText === '') reportSearch.flush();
  }

  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-control bg-surfaceMuted pl-3.5">
      <Text
        aria-hidden
        variant="control"
        weight="regular"
        numberOfLines={1}
        className="pointer-events-none absolute opacity-0"
        onLayout={({ nativeEvent }) => setPlaceholderWidth(nativeEvent.layout.width)}>
        {placeholder}
      </Text>
      <Icon icon={Search} size={18} color="textTertiary" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholderWidth > inputWidth ? t('common.search') : placeholder}
        value={text}
        onChangeText={changeText}
        onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          variant="subtle"
          label={t('common.clear')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}
