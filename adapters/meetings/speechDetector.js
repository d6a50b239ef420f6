const POLL_INTERVAL_MS = 500;
// Audio energy is the squared level (0 to 1) multiplied by seconds.
const SPEECH_LEVEL = 0.04;
const SPEECH_ENERGY = (SPEECH_LEVEL ** 2 * POLL_INTERVAL_MS) / 1000;
// Comparing with the sample of two polls ago bridges the pauses between words.
const HISTORY_LENGTH = 2;

/**
 * Polls `listAudioSources()`, and calls `onChange(userIds)` when the set of speaking sources changes.
 * Returns the function that stops polling.
 */
export function startSpeechDetector(listAudioSources, onChange) {
  let history = [];
  let reportedKey = JSON.stringify([]);

  async function detectSpeech() {
    const energyByUserId = new Map((await listAudioSources()).map(({ userId, energy }) => [userId, energy]));
    const [baseline = energyByUserId] = history;
    history = [...history, energyByUserId].slice(-HISTORY_LENGTH);
    const userIds = [...energyByUserId.keys()].filter(
      (userId) => energyByUserId.get(userId) - baseline.get(userId) > SPEECH_ENERGY,
    );
    if (JSON.stringify(userIds) === reportedKey) return;
    reportedKey = JSON.stringify(userIds);
    onChange(userIds);
  }

  // getStats rejects when its connection closes during a poll, and the next poll succeeds.
  const timer = setInterval(() => detectSpeech().catch(() => {}), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
