/** `signals` records "matchStart" and "matchFinish" in order. */
export function createFakeHaptics() {
  const signals = [];
  return {
    signals,
    async signalMatchStart() {
      signals.push('matchStart');
    },
    async signalMatchFinish() {
      signals.push('matchFinish');
    },
  };
}
