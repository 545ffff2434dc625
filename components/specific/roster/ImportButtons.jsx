import { MAX_ROSTER_BYTES } from '../../../constants/limits.js';
import { useOverlays, useServices } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { parsePastedRoster, parseRosterFile } from '../../../domain/roster/parseRoster.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useFilePicker } from '../../../hooks/useFilePicker.js';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';

import ImportSheet from './ImportSheet.jsx';

/** Starts an import into `target`, which is 'session' or 'contacts'. */
export default function ImportButtons({ target }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { openSheet } = useOverlays();
  const { showRefusal } = useFeedback();
  const pickFile = useFilePicker();

  function openImport(source, parseResult) {
    if (parseResult.refusal) {
      showRefusal(parseResult.refusal);
    } else {
      openSheet(<ImportSheet target={target} initialImport={{ ...source, ...parseResult }} />);
    }
  }

  async function importClipboard() {
    const text = await clipboard.readText();
    openImport({ text }, parsePastedRoster(text));
  }

  async function importFile() {
    const { file, refusal } = await pickFile(MAX_ROSTER_BYTES);
    if (file || refusal) {
      openImport({ file }, refusal ? { refusal } : parseRosterFile(file));
    }
  }

  return (
    <ButtonRow>
      <Button
        isCompact
        variant="soft"
        icon="clipboard-outline"
        label={t('roster.paste')}
        onPress={importClipboard}
        style={tw`grow`}
      />
      <Button
        isCompact
        variant="soft"
        icon="document-text-outline"
        label={t('roster.chooseFile')}
        onPress={importFile}
        style={tw`grow`}
      />
    </ButtonRow>
  );
}
