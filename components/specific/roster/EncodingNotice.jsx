import { useTranslation } from '../../../context/TranslationContext.jsx';
import Chip from '../../Chip.jsx';
import Notice from '../../Notice.jsx';

const ENCODINGS = ['big5', 'windows-1252'];

export default function EncodingNotice({ encoding, hasUndecodableText, onChange }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={hasUndecodableText ? 'warning' : 'neutral'}
      icon="language"
      message={t(hasUndecodableText ? 'roster.undecodable' : 'roster.checkEncoding')}
    >
      {ENCODINGS.map((value) => (
        <Chip
          key={value}
          label={t(`roster.encodings.${value}`)}
          isSelected={value === encoding}
          onPress={() => onChange(value)}
        />
      ))}
    </Notice>
  );
}
