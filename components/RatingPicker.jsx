import { MAX_RATING, MIN_RATING } from '../constants/limits.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { createRange } from '../utils/collections.js';

import Field from './Field.jsx';
import OptionGrid from './OptionGrid.jsx';

const RATINGS = createRange(MAX_RATING - MIN_RATING + 1).map((index) => MIN_RATING + index);

export default function RatingPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = RATINGS.map((rating) => ({
    value: rating,
    text: String(rating),
    label: t('common.rating', { rating }),
  }));
  return (
    <Field label={t('contactForm.rating')}>
      <OptionGrid
        label={t('contactForm.rating')}
        options={options}
        columnCount={5}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
