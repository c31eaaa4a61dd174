import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { SearchInput } from '@/components';

import { BranchChip } from './BranchChip';

/** The search input of a list that shows one branch, with the branch chip beside it. */
export function BranchSearchInput(props: ComponentProps<typeof SearchInput>) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchInput {...props} />
      </View>
      <BranchChip />
    </View>
  );
}
