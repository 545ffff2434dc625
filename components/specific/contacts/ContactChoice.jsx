import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatContact } from '../../../domain/text/contactText.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import ChoiceRow from '../../ChoiceRow.jsx';

/** A contact to tick. One who `hasJoined` the session is ticked and cannot be changed. */
export default function ContactChoice({ contact, hasJoined, isChecked, ...rowProps }) {
  const { t } = useTranslation();
  const { title, detail } = useAppStore((state) => formatContact(t, contact, state.contacts));
  return (
    <ChoiceRow
      title={title}
      detail={hasJoined ? t('roster.outcomes.inSession') : detail}
      isChecked={hasJoined || isChecked}
      isDisabled={hasJoined}
      {...rowProps}
    />
  );
}
