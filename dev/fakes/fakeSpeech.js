/** `calls` records every call in order; `spokenTexts` only the texts for which a voice existed. */
export function createFakeSpeech() {
  const calls = [];
  const spokenTexts = [];
  let hasVoice = true;
  return {
    calls,
    spokenTexts,
    async speak(text, { locale, rate }) {
      calls.push({ method: 'speak', text, locale, rate });
      if (hasVoice) {
        spokenTexts.push(text);
      }
      return hasVoice;
    },
    async stop() {
      calls.push({ method: 'stop' });
    },
    setHasVoice(value) {
      hasVoice = value;
    },
  };
}
