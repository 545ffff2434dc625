import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useSession } from '../../../hooks/useAppStore.js';
import BottomSheet from '../../BottomSheet.jsx';
import ListMessage from '../../ListMessage.jsx';

import GroupSwitches from './GroupSwitches.jsx';

export default function SessionGroupsSheet() {
  const { t } = useTranslation();
  const isDoubles = useSession((data) => data.session.defaultType === 'doubles');
  return (
    <BottomSheet
      title={t('groups.title')}
      subtitle={t(isDoubles ? 'groups.sessionHint' : 'groups.doublesOnly')}
    >
      <GroupSwitches emptyElement={<ListMessage message={t('groups.noneInSession')} />} />
    </BottomSheet>
  );
}
