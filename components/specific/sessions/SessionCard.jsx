import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectSessionCounts } from '../../../domain/selectors/sessions.js';
import { joinDetails, joinLabel } from '../../../domain/text/formatters.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { selectSession } from '../../../store/state.js';
import { formatDate } from '../../../utils/dates.js';
import AppText from '../../AppText.jsx';
import Badge from '../../Badge.jsx';
import Card from '../../Card.jsx';
import Icon from '../../Icon.jsx';
import IconButton from '../../IconButton.jsx';
import SportIcon from '../../SportIcon.jsx';
import Touchable from '../../Touchable.jsx';

function Detail({ icon, text }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5 max-w-full`}>
      {icon}
      <AppText variant="caption" color="textMuted" style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
}

function getStatusBadge(t, status, playingCount) {
  if (playingCount > 0) {
    return { tone: 'primary', label: t('sessions.playingCount', { count: playingCount }) };
  }
  return { tone: status === 'active' ? 'accent' : 'neutral', label: t(`sessions.${status}`) };
}

export default function SessionCard({ session, currentYear, onOpen, onOpenMenu }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { courtCount, playerCount, playingCount } = useAppStore((state) =>
    selectSessionCounts(selectSession(state, session.id)),
  );
  const badge = getStatusBadge(t, session.status, playingCount);
  const year = session.date.slice(0, 4);
  const format = joinDetails([
    t(`sports.${session.sport}`),
    t(`matchTypes.${session.defaultType}`),
    year !== currentYear && year,
  ]);
  const courts = t('common.courtCount', { count: courtCount });
  const players = t('common.playerCount', { count: playerCount });
  return (
    <Card isLive={playingCount > 0}>
      <Touchable
        label={joinLabel([
          session.name,
          formatDate(session.date, 'LL', locale),
          format,
          courts,
          players,
          badge.label,
        ])}
        onPress={() => onOpen(session.id)}
        onLongPress={() => onOpenMenu(session)}
        style={tw`gap-3 p-4 pb-3`}
      >
        <View style={tw`flex-row items-center gap-3 pr-8`}>
          <View style={tw`min-w-13 items-center px-1.5 py-1.5 rounded-xl bg-accentSurface`}>
            <AppText variant="overline" color="onAccentSoft">
              {formatDate(session.date, 'MMM', locale)}
            </AppText>
            <AppText variant="heading" color="onAccentSoft">
              {formatDate(session.date, 'D', locale)}
            </AppText>
          </View>
          <View style={tw`flex-1 gap-0.5`}>
            <AppText variant="subheading" numberOfLines={2}>
              {session.name}
            </AppText>
            <Detail icon={<SportIcon sport={session.sport} />} text={format} />
          </View>
        </View>
        <View
          style={tw`flex-row flex-wrap items-center gap-x-3.5 gap-y-1.5 pt-3 border-t border-border`}
        >
          <Detail icon={<Icon name="grid-outline" size={15} color="textMuted" />} text={courts} />
          <Detail
            icon={<Icon name="people-outline" size={16} color="textMuted" />}
            text={players}
          />
          <View style={tw`grow items-end`}>
            <Badge {...badge} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        label={t('common.optionsFor', { name: session.name })}
        onPress={() => onOpenMenu(session)}
        style={tw`absolute top-5 right-1`}
      />
    </Card>
  );
}
