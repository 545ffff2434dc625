import { useState } from 'react';

import { useTranslation } from '../../../context/TranslationContext.jsx';
import { parseRosterFile } from '../../../domain/roster/parseRoster.js';
import IconButton from '../../IconButton.jsx';

import EncodingNotice from './EncodingNotice.jsx';
import ImportPreviewSheet from './ImportPreviewSheet.jsx';
import PastedTextSheet from './PastedTextSheet.jsx';

/**
 * Leads from a source to its preview. `initialImport` is a parse result with its source, `text` or
 * `file`. Pasted text without players opens the text editor first.
 */
export default function ImportSheet({ target, initialImport }) {
  const { t } = useTranslation();
  const [{ text, file, roster, encoding, hasUndecodableText }, setImport] = useState(initialImport);
  const [isEditingText, setIsEditingText] = useState(!file && roster.players.length === 0);

  function previewText(parsedText) {
    setImport(parsedText);
    setIsEditingText(false);
  }

  function decodeAgain(chosenEncoding) {
    setImport({
      file,
      encoding: chosenEncoding,
      ...parseRosterFile({ ...file, encoding: chosenEncoding }),
    });
  }

  if (isEditingText) {
    return <PastedTextSheet initialText={text} onParsed={previewText} />;
  }
  return (
    <ImportPreviewSheet
      key={encoding}
      target={target}
      roster={roster}
      subtitle={file?.name}
      hasTypedText={text !== initialImport.text}
      isBlocked={hasUndecodableText && encoding === undefined}
      notice={
        initialImport.hasUndecodableText && (
          <EncodingNotice
            encoding={encoding}
            hasUndecodableText={hasUndecodableText}
            onChange={decodeAgain}
          />
        )
      }
      headerAction={
        !file && (
          <IconButton
            icon="create-outline"
            label={t('roster.editText')}
            onPress={() => setIsEditingText(true)}
          />
        )
      }
    />
  );
}
