import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from '../../services/speech/index.js';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

const VOICES = [
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  { identifier: 'en-gb-x-gba-local', language: 'en-GB' },
  { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' },
];
const ENGLISH = { locale: 'en', rate: 1 };
const CHINESE = { locale: 'zh-Hant', rate: 1 };

const getSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);
const getLastOptions = () => Speech.speak.mock.lastCall[1];

/** Makes the next voice request wait, and returns the function that resolves it. */
function deferVoiceList() {
  let resolveVoices;
  const voicesPromise = new Promise((resolve) => {
    resolveVoices = resolve;
  });
  Speech.getAvailableVoicesAsync.mockReturnValueOnce(voicesPromise);
  return () => resolveVoices(VOICES);
}

let speech;

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(Speech)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  speech = createSpeech();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('speak', () => {
  it('passes the locale and the identifier of the best voice', async () => {
    await speech.speak('3 號場', CHINESE);
    expect(Speech.speak).toHaveBeenCalledWith(
      '3 號場',
      expect.objectContaining({ language: 'zh-Hant', voice: 'cmn-tw-x-ctc-local' }),
    );
  });

  it("uses the English accent of the device's region", async () => {
    await speech.speak('Court 1', ENGLISH);
    expect(getLastOptions().voice).toBe('en-gb-x-gba-local');
  });

  it('resolves to true when a voice is found', async () => {
    await expect(speech.speak('Court 1', ENGLISH)).resolves.toBe(true);
  });

  it('resolves to false without speaking when no voice matches', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([VOICES[0]]);
    await expect(speech.speak('3 號場', CHINESE)).resolves.toBe(false);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('resolves to false when the voice list rejects', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('No speech engine'));
    await expect(speech.speak('Court 1', ENGLISH)).resolves.toBe(false);
  });

  it('resolves to false when the voice list never settles', async () => {
    deferVoiceList();
    const result = speech.speak('Court 1', ENGLISH);
    await jest.runAllTimersAsync();
    await expect(result).resolves.toBe(false);
  });

  it('resolves to false when the native module throws', async () => {
    Speech.speak.mockImplementation(() => {
      throw new Error('Invalid argument');
    });
    await expect(speech.speak('Court 1', ENGLISH)).resolves.toBe(false);
  });

  it('does not cache an empty voice list', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]);
    await speech.speak('Court 1', ENGLISH);
    await expect(speech.speak('Court 2', ENGLISH)).resolves.toBe(true);
  });

  it('finds a voice that was installed after an earlier call', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([VOICES[0]]);
    await speech.speak('1 號場', CHINESE);
    await expect(speech.speak('2 號場', CHINESE)).resolves.toBe(true);
  });

  it('caches a voice that it found', async () => {
    await speech.speak('Court 1', ENGLISH);
    await speech.speak('Court 2', ENGLISH);
    expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
  });

  it('looks the voice up again after a speech error', async () => {
    await speech.speak('Court 1', ENGLISH);
    getLastOptions().onError(new Error('Voice data is missing'));
    await speech.speak('Court 2', ENGLISH);
    expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(2);
  });

  it('keeps the call order when a later voice request resolves first', async () => {
    const resolveVoiceList = deferVoiceList();
    const results = [speech.speak('Court 1', ENGLISH), speech.speak('Court 2', ENGLISH)];
    await jest.advanceTimersByTimeAsync(0);
    resolveVoiceList();
    await Promise.all(results);
    expect(getSpokenTexts()).toEqual(['Court 1', 'Court 2']);
  });

  it('does not interrupt earlier speech', async () => {
    await Promise.all([speech.speak('Court 1', ENGLISH), speech.speak('Court 2', ENGLISH)]);
    expect(Speech.stop).not.toHaveBeenCalled();
  });

  it.each([
    ['android', 0.5, 0.5],
    ['android', 1.5, 1.5],
    ['ios', 0.5, 0.5],
    ['ios', 1, 1],
    ['ios', 1.5, 1.15],
  ])('on %s passes rate=%d as %d', async (platform, rate, expectedRate) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await speech.speak('Court 1', { locale: 'en', rate });
    expect(getLastOptions().rate).toBeCloseTo(expectedRate);
  });
});

describe('stop', () => {
  it('stops the native speech queue', async () => {
    await speech.stop();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('drops a call that is waiting for the voice list', async () => {
    const resolveVoiceList = deferVoiceList();
    const result = speech.speak('Court 1', ENGLISH);
    speech.stop();
    resolveVoiceList();
    await result;
    expect(getSpokenTexts()).toEqual([]);
  });

  it('lets a later call speak without waiting for a dropped one', async () => {
    deferVoiceList();
    speech.speak('Court 1', ENGLISH);
    speech.stop();
    await speech.speak('Court 2', ENGLISH);
    expect(getSpokenTexts()).toEqual(['Court 2']);
  });

  it('resolves when the native module rejects', async () => {
    Speech.stop.mockRejectedValue(new Error('No speech engine'));
    await expect(speech.stop()).resolves.toBeUndefined();
  });
});
