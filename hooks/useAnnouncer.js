import { useOverlays, useServices, useStoreApi } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { formatMatchCall, formatNextMatchCall } from '../domain/text/announcements.js';
import { removeSymbols } from '../utils/text.js';

/** Shows a call in the banner, and speaks it when announcements are on. */
export function useAnnouncer() {
  const { t, locale } = useTranslation();
  const { speech } = useServices();
  const store = useStoreApi();
  const { showAnnouncement, hideAnnouncement } = useOverlays();

  function announceLines(lines) {
    const { announce, speechRate } = store.getState().preferences;
    showAnnouncement(lines);
    if (announce) {
      lines.forEach((line) => speech.speak(removeSymbols(line), { locale, rate: speechRate }));
    }
  }

  function announceMatches(matches) {
    const { openSession, contacts } = store.getState();
    announceLines(matches.map((match) => formatMatchCall(t, openSession, match, contacts)));
  }

  function repeatMatchCall(match) {
    speech.stop();
    announceMatches([match]);
  }

  function announceQueueHead() {
    const { openSession, contacts } = store.getState();
    speech.stop();
    announceLines([formatNextMatchCall(t, openSession, contacts)]);
  }

  function cancelAnnouncement() {
    speech.stop();
    hideAnnouncement();
  }

  return { announceMatches, repeatMatchCall, announceQueueHead, cancelAnnouncement };
}
