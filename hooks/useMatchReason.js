import { useTranslation } from '../context/TranslationContext.jsx';
import { formatMatchReason } from '../domain/text/matchReason.js';

import { useSession } from './useAppStore.js';
import { useRotationContext } from './useRotationContext.js';

export function useMatchReason(match) {
  const { t } = useTranslation();
  const context = useRotationContext();
  return useSession((data) => formatMatchReason(t, data, match, context));
}
