import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { findGroupOffer } from '../../../domain/rotation/groupOffer.js';
import { resolveGroups } from '../../../domain/rotation/groups.js';
import { selectPlayerNames } from '../../../domain/selectors/players.js';
import { formatIgnoredGroup } from '../../../domain/text/groupText.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useRotationContext } from '../../../hooks/useRotationContext.js';
import Button from '../../Button.jsx';
import Notice from '../../Notice.jsx';
import SessionGroupsSheet from '../sessions/SessionGroupsSheet.jsx';

import ManualMatchSheet from './ManualMatchSheet.jsx';

/** Says when group rules hold up play or cannot be applied, and offers the way out. */
export default function RotationNotices() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const context = useRotationContext();
  const data = useSession((openSession) => openSession);
  const offer = findGroupOffer(data, context);
  const [ignoredGroup] = resolveGroups(data, context).ignoredGroups;

  if (offer) {
    const name = selectPlayerNames(data, context.contacts).get(offer.playerId);
    return (
      <Notice icon="people" message={t(`offers.${offer.reason}`, { name })} style={tw`mx-4 mt-3`}>
        <Button
          isCompact
          variant="surface"
          label={t('offers.setUpMatch')}
          onPress={() => openSheet(<ManualMatchSheet initialLineup={offer.lineup} />)}
        />
      </Notice>
    );
  }
  if (ignoredGroup) {
    return (
      <Notice icon="people" message={formatIgnoredGroup(t, ignoredGroup)} style={tw`mx-4 mt-3`}>
        <Button
          isCompact
          variant="surface"
          label={t('groups.title')}
          onPress={() => openSheet(<SessionGroupsSheet />)}
        />
      </Notice>
    );
  }
  return null;
}
