import { View } from 'react-native';

import { useTranslation } from '../../../context/TranslationContext.jsx';
import { resolveGroups } from '../../../domain/rotation/groups.js';
import { selectPlayerGroups, selectSessionGroups } from '../../../domain/selectors/players.js';
import { formatGroupDetail, formatIgnoredGroup } from '../../../domain/text/groupText.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useFrozenRotationContext } from '../../../hooks/useRotationContext.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import SwitchRow from '../../SwitchRow.jsx';

/** A switch for each group that applies in the session, or for those of `player` alone. */
export default function GroupSwitches({ player, emptyElement = null }) {
  const { t } = useTranslation();
  const { runAction } = useSessionActions();
  const context = useFrozenRotationContext();
  const data = useSession((openSession) => openSession);
  const groups = player
    ? selectPlayerGroups(data, player, context.groups)
    : selectSessionGroups(data, context.groups);
  const { ignoredGroups } = resolveGroups(data, context);
  if (groups.length === 0) {
    return emptyElement;
  }
  return (
    <View>
      {groups.map((group) => {
        const ignoredGroup = ignoredGroups.find((ignored) => ignored.group.id === group.id);
        return (
          <SwitchRow
            key={group.id}
            title={group.name}
            detail={
              ignoredGroup
                ? formatIgnoredGroup(t, ignoredGroup)
                : formatGroupDetail(t, group, context.contacts)
            }
            detailColor={ignoredGroup ? 'warning' : 'textMuted'}
            isOn={!data.session.disabledGroupIds.includes(group.id)}
            onChange={(isOn) =>
              runAction(isOn ? 'enableGroup' : 'disableGroup', { groupId: group.id })
            }
          />
        );
      })}
    </View>
  );
}
