import { useState } from 'react';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { createRange } from '../../../utils/collections.js';
import { padTwoDigits } from '../../../utils/durations.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import Field from '../../Field.jsx';
import OptionGrid from '../../OptionGrid.jsx';

const DEFAULT_END_TIME = '21:00';
const HOURS = createRange(24).map(padTwoDigits);
const MINUTES = createRange(12).map((index) => padTwoDigits(5 * index));

function TimePartPicker({ label, values, value, onChange }) {
  const options = values.map((text) => ({ value: text, text, label: `${label} ${text}` }));
  return (
    <Field label={label}>
      <OptionGrid
        label={label}
        options={options}
        columnCount={6}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

/** `onSelect` receives `HH:mm`, or null for no end time. */
export default function EndTimeSheet({ endTime, onSelect }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const [time, setTime] = useState(endTime ?? DEFAULT_END_TIME);
  const [hour, minute] = time.split(':');

  function selectTime(value) {
    onSelect(value);
    closeSheet();
  }

  return (
    <BottomSheet
      title={t('editor.endTime')}
      subtitle={t('editor.endTimeHint')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('editor.noEndTime')}
            onPress={() => selectTime(null)}
            style={tw`grow`}
          />
          <Button
            label={t('editor.endAt', { time })}
            onPress={() => selectTime(time)}
            style={tw`grow`}
          />
        </ButtonRow>
      }
    >
      <TimePartPicker
        label={t('editor.hour')}
        values={HOURS}
        value={hour}
        onChange={(value) => setTime(`${value}:${minute}`)}
      />
      <TimePartPicker
        label={t('editor.minute')}
        values={MINUTES}
        value={minute}
        onChange={(value) => setTime(`${hour}:${value}`)}
      />
    </BottomSheet>
  );
}
