import { useIsOnline } from '@/api';
import { useTranslation } from '@/i18n';

import type { Action } from '../controls/Button';
import { RowGroup } from '../layout/Card';
import { Row } from '../rows/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  readonly description?: string;
  readonly isDestructive?: boolean;
  readonly requiresConnection?: boolean;
}

interface ActionSheetProps extends SheetProps {
  readonly actions: readonly SheetAction[];
}

/** A menu of actions. The sheet closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => {
          const isConnectionMissing = action.requiresConnection && !isOnline;
          return (
            <Row
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'error' : 'textPrimary'}
              subtitle={isConnectionMissing ? t('common.needsConnection') : action.description}
              icon={action.icon}
              tone={action.isDestructive ? 'error' : 'neutral'}
              isDisabled={isConnectionMissing}
              onPress={() => {
                sheetProps.onClose();
                return action.onPress();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
