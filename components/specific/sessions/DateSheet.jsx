import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatDate, getWeekdayNames } from '../../../utils/dates.js';
import AppText from '../../AppText.jsx';
import BottomSheet from '../../BottomSheet.jsx';
import IconButton from '../../IconButton.jsx';
import Touchable from '../../Touchable.jsx';

/** Replaces the library's header, which has small arrows and takes its names from a global locale. */
function MonthHeader({ month, addMonth }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  return (
    <View>
      <View style={tw`flex-row items-center justify-between px-3.5`}>
        <IconButton
          icon="chevron-back"
          variant="soft"
          label={t('editor.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="subheading" aria-live="polite" style={tw`shrink text-center`}>
          {formatDate(month.toString('yyyy-MM-dd'), t('editor.monthPattern'), locale)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="soft"
          label={t('editor.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={tw`flex-row pt-3 pb-1`}>
        {getWeekdayNames(locale).map((name) => (
          <AppText key={name} variant="small" color="textMuted" style={tw`flex-1 text-center`}>
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function DayButton({ date, state, marking, onPress }) {
  const { tw } = useTheme();
  const { locale } = useTranslation();
  const isSelected = Boolean(marking?.selected);
  const isToday = state === 'today';
  const unselectedColor = state === 'disabled' ? 'textMuted' : 'text';
  return (
    <Touchable
      label={formatDate(date.dateString, 'LL', locale)}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={[
        tw`items-center justify-center rounded-full`,
        isToday && tw`bg-accentSoft`,
        isSelected && tw`bg-primary`,
      ]}
    >
      <AppText
        variant={state === 'disabled' ? 'body' : 'strong'}
        color={isSelected ? 'onPrimary' : unselectedColor}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

export default function DateSheet({ date, onSelect }) {
  const { tw, colors, scheme } = useTheme();
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();

  function selectDay({ dateString }) {
    onSelect(dateString);
    closeSheet();
  }

  return (
    <BottomSheet title={t('editor.date')}>
      <Calendar
        key={scheme}
        showSixWeeks
        initialDate={date}
        markedDates={{ [date]: { selected: true } }}
        customHeader={MonthHeader}
        dayComponent={DayButton}
        onDayPress={selectDay}
        theme={{ calendarBackground: colors.surface, weekVerticalMargin: 1 }}
        style={tw`-mx-5`}
      />
    </BottomSheet>
  );
}
