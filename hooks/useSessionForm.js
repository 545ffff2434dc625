import { useState } from 'react';

import { useServices, useStoreApi } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { appendCourtDraft } from '../domain/text/courtDrafts.js';
import { toCalendarDate } from '../utils/dates.js';

import { useFormFields } from './useFormFields.js';

function createNewSessionValues(t, now) {
  return {
    name: '',
    sport: 'badminton',
    date: toCalendarDate(now),
    endTime: null,
    defaultType: 'doubles',
    rotationMode: 'standard',
    courts: appendCourtDraft(t, appendCourtDraft(t, [])),
  };
}

function toFormValues({ session, courts }) {
  return { ...session, courts: courts.map((court) => ({ ...court, key: court.id })) };
}

/** The Session editor's form, filled from the open session if `isEditing`. */
export function useSessionForm(isEditing) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useStoreApi();
  const [initialValues] = useState(() =>
    isEditing
      ? toFormValues(store.getState().openSession)
      : createNewSessionValues(t, clock.getTime()),
  );
  return useFormFields(initialValues);
}
