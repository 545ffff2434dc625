import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { checkLimit, createRefusal } from '../../../domain/refusals.js';
import { appendCourtDraft } from '../../../domain/text/courtDrafts.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import Field from '../../Field.jsx';
import IconButton from '../../IconButton.jsx';
import Input from '../../Input.jsx';
import Stepper from '../../Stepper.jsx';

/** The court count and a name for each court. A court draft is `{ key, name, id?, state? }`. */
export default function CourtListFields({ form }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { showRefusal } = useFeedback();
  const { courts } = form.values;
  const setCourts = (nextCourts) => form.setValue('courts', nextCourts);

  function addCourt() {
    const limitRefusal = checkLimit('courts', courts.length + 1);
    if (limitRefusal) {
      showRefusal(limitRefusal.refusal);
    } else {
      setCourts(appendCourtDraft(t, courts));
    }
  }

  function removeCourt(court) {
    if (court.state === 'playing') {
      showRefusal(createRefusal('courtInPlay', { courtName: court.name }).refusal);
    } else {
      setCourts(courts.filter((other) => other !== court));
    }
  }

  return (
    <>
      <Stepper
        label={t('editor.courtCount')}
        valueText={String(courts.length)}
        canDecrease={courts.length > 1}
        onStep={(step) => (step > 0 ? addCourt() : removeCourt(courts.at(-1)))}
      />
      <View style={tw`gap-2`}>
        {courts.map((court, index) => (
          <Field key={court.key} error={form.getError(`courts.${index}.name`)}>
            <View style={tw`flex-row items-center gap-1`}>
              <Input
                label={t('editor.courtName', { number: index + 1 })}
                value={court.name}
                hasError={Boolean(form.getError(`courts.${index}.name`))}
                onChangeText={(name) =>
                  setCourts(courts.map((other) => (other === court ? { ...court, name } : other)))
                }
                returnKeyType="done"
                style={tw`flex-1 min-w-0`}
              />
              {courts.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  label={t('common.removeItem', { name: court.name })}
                  onPress={() => removeCourt(court)}
                  style={tw`-mr-2`}
                />
              )}
            </View>
          </Field>
        ))}
      </View>
    </>
  );
}
