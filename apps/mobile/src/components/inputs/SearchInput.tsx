import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useTranslation } from '@/i18n';

import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { BareInput } from './BareInput';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

interface SearchInputProps {
  /** Also the accessible name. */
  readonly placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  readonly onSearch: (search: string) => void;
}

export function SearchInput({ placeholder, onSearch }: SearchInputProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(newText: string) {
    setText(newText);
    reportSearch(newText.trim());
    if (newText === '') reportSearch.flush();
  }

  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-control bg-surfaceMuted pl-3.5">
      <Icon icon={Search} size={18} color="textTertiary" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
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
