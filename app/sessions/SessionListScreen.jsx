import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import IconButton from '../../components/IconButton.jsx';
import List from '../../components/List.jsx';
import Screen from '../../components/Screen.jsx';
import ScreenHeader from '../../components/ScreenHeader.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import SessionCard from '../../components/specific/sessions/SessionCard.jsx';
import SessionCardMenu from '../../components/specific/sessions/SessionCardMenu.jsx';
import SportIcon from '../../components/SportIcon.jsx';
import { useActions, useOverlays, useServices } from '../../context/AppContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { partitionSessions } from '../../domain/selectors/sessions.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTabBarClearance } from '../../hooks/useTabBarClearance.js';
import { formatDate } from '../../utils/dates.js';

/** Session records, each status preceded by a title item that has only an `id`. */
function toListItems(closedSessions, openSessionRecord) {
  const records = [...closedSessions.values()].map((data) => data.session);
  return Object.entries(
    partitionSessions(openSessionRecord ? [...records, openSessionRecord] : records),
  )
    .filter(([, sessions]) => sessions.length > 0)
    .flatMap(([status, sessions]) => [
      { id: `title:${status}`, titleKey: `sessions.${status}` },
      ...sessions,
    ]);
}

export default function SessionListScreen({ navigation }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { clock } = useServices();
  const actions = useActions();
  const { openSheet, hideToast } = useOverlays();
  const paddingBottom = useTabBarClearance();
  const { closedSessions, openSessionRecord } = useAppStore((state) => ({
    closedSessions: state.closedSessions,
    openSessionRecord: state.openSession?.session,
  }));
  const items = toListItems(closedSessions, openSessionRecord);
  const currentYear = formatDate(clock.getTime(), 'YYYY', 'en');
  const openNewSessionEditor = () => navigation.navigate('SessionEditor');

  function showOpenSession() {
    // The Undo of a toast from another session would no longer apply.
    hideToast();
    navigation.navigate('SessionHome');
  }

  function openSession(sessionId) {
    actions.openSession({ sessionId });
    showOpenSession();
  }

  function openSessionMenu(session) {
    const onEdit = () => navigation.navigate('SessionEditor', { isEditing: true });
    openSheet(<SessionCardMenu session={session} onEdit={onEdit} onDuplicated={showOpenSession} />);
  }

  const header = (
    <ScreenHeader
      title={t('sessions.title')}
      icon={<SportIcon sport="badminton" size={26} color="onHeader" />}
    >
      <IconButton
        icon="add"
        variant="headerAction"
        label={t('editor.newTitle')}
        onPress={openNewSessionEditor}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {items.length === 0 ? (
        <EmptyState
          icon="calendar"
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
          bottomPadding={paddingBottom}
        >
          <Button icon="add" label={t('sessions.create')} onPress={openNewSessionEditor} />
        </EmptyState>
      ) : (
        <List
          data={items}
          keyExtractor={(item) => item.id}
          contentContainerStyle={[tw`gap-3 px-4 pt-4`, { paddingBottom }]}
          renderItem={({ item }) =>
            item.titleKey ? (
              <SectionTitle title={t(item.titleKey)} style={tw`pt-1`} />
            ) : (
              <SessionCard
                session={item}
                currentYear={currentYear}
                onOpen={openSession}
                onOpenMenu={openSessionMenu}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
