import { View } from 'react-native';

import { MATCH_TYPES, SPORTS } from '../../../constants/options.js';
import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatDate } from '../../../utils/dates.js';
import ButtonRow from '../../ButtonRow.jsx';
import Chip from '../../Chip.jsx';
import Field from '../../Field.jsx';
import PickerField from '../../PickerField.jsx';
import SegmentedControl from '../../SegmentedControl.jsx';
import SportIcon from '../../SportIcon.jsx';
import TextField from '../../TextField.jsx';

import DateSheet from './DateSheet.jsx';
import EndTimeSheet from './EndTimeSheet.jsx';

export default function SessionDetailsFields({ form }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { openSheet } = useOverlays();
  const { values, setValue } = form;
  return (
    <>
      <TextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
        {...form.getInputProps('name')}
      />
      <Field label={t('editor.sport')}>
        <ButtonRow role="radiogroup" aria-label={t('editor.sport')} style={tw`gap-x-1.5 gap-y-0`}>
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              label={t(`sports.${sport}`)}
              isSelected={sport === values.sport}
              leading={
                <SportIcon
                  sport={sport}
                  color={sport === values.sport ? 'onPrimary' : 'textMuted'}
                />
              }
              onPress={() => setValue('sport', sport)}
            />
          ))}
        </ButtonRow>
      </Field>
      <View style={tw`flex-row flex-wrap gap-x-2.5 gap-y-4`}>
        <PickerField
          label={t('editor.date')}
          icon="calendar-outline"
          valueText={formatDate(values.date, 'll', locale)}
          onPress={() =>
            openSheet(<DateSheet date={values.date} onSelect={(date) => setValue('date', date)} />)
          }
          style={tw`grow`}
        />
        <PickerField
          label={t('editor.endTime')}
          icon="time-outline"
          valueText={values.endTime ?? t('editor.notSet')}
          onPress={() =>
            openSheet(
              <EndTimeSheet
                endTime={values.endTime}
                onSelect={(time) => setValue('endTime', time)}
              />,
            )
          }
          style={tw`grow`}
        />
      </View>
      <Field label={t('editor.matchType')}>
        <SegmentedControl
          label={t('editor.matchType')}
          options={MATCH_TYPES.map((value) => ({ value, label: t(`matchTypes.${value}`) }))}
          value={values.defaultType}
          onChange={(matchType) => setValue('defaultType', matchType)}
        />
      </Field>
    </>
  );
}
