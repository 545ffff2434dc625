import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { ignoreFailure } from '../ignoreFailure.js';

import { findBestVoice } from './voices.js';

/** Android answers only once its speech engine has started, and may never answer. */
const VOICE_LIST_TIMEOUT_MS = 5000;

/** iOS speeds up far more steeply than Android above a rate of 1. */
const IOS_RATE_COMPRESSION = 0.3;

function toPlatformRate(rate) {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_RATE_COMPRESSION : rate;
}

/** Resolves to an empty list on failure or timeout. */
function listVoices() {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createSpeech() {
  // A missing voice is looked up again on each call, since the host may have just installed one.
  const voicesByLocale = new Map();
  let previousCall = Promise.resolve();
  let stopCount = 0;

  async function resolveVoice(locale) {
    const voice =
      voicesByLocale.get(locale) ??
      findBestVoice(await listVoices(), locale, getLocales()[0].regionCode);
    if (voice) {
      voicesByLocale.set(locale, voice);
    }
    return voice;
  }

  async function speakAfter(earlierCall, text, { locale, rate }) {
    const initialStopCount = stopCount;
    const [voice] = await Promise.all([resolveVoice(locale), earlierCall]);
    if (voice && stopCount === initialStopCount) {
      Speech.speak(text, {
        language: locale,
        voice: voice.identifier,
        rate: toPlatformRate(rate),
        onError: () => voicesByLocale.delete(locale),
      });
    }
    return voice !== undefined;
  }

  return {
    /** Queues `text` behind earlier calls. Resolves to whether a voice was found; never rejects. */
    speak(text, options) {
      previousCall = speakAfter(previousCall, text, options).catch(() => false);
      return previousCall;
    },
    /** Stops the current and queued speech, including calls still waiting for the voice list. */
    stop: ignoreFailure(() => {
      stopCount += 1;
      previousCall = Promise.resolve();
      return Speech.stop();
    }),
  };
}
