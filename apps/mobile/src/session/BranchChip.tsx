import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import { useWindowDimensions, View } from 'react-native';

import { Chip, OptionSheet, useDisclosure } from '@/components';
import { useTranslation } from '@/i18n';

import { selectBranch, useActiveBranch, useBranchOptions } from './branch';

/** Shows the active branch and switches it. Hidden for a user with one branch. */
export function BranchChip() {
  const { t } = useTranslation();
  const branch = useActiveBranch();
  const options = useBranchOptions();
  const sheet = useDisclosure();
  // With large text, the branch name needs the icon's width.
  const icon = useWindowDimensions().fontScale > 1 ? undefined : Store;

  if (options.length < 2) return null;
  return (
    <View className="max-w-44 shrink">
      <Chip
        label={branch.name}
        accessibilityLabel={t('common.branchChip', { name: branch.name })}
        icon={icon}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('common.branch')}
        options={options}
        value={branch.id}
        onChange={selectBranch}
      />
    </View>
  );
}
