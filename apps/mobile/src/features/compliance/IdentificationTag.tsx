import { Tag } from '@/components';
import { useTranslation } from '@/i18n';

import { useIdentification } from './queries';
import { stateAppearances } from './states';

export function IdentificationTag({ contactId }: { readonly contactId: string }) {
  const { t } = useTranslation();
  const state = useIdentification(contactId).data?.state;
  return state ? (
    <Tag {...stateAppearances[state]} label={t(`compliance.states.${state}`)} />
  ) : null;
}
