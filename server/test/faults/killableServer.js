import { EventEmitter, once } from 'node:events';
import { startProductionProcess } from '../productionProcess.js';

/** A production process that is killed and restarted on the same data, as a process manager would do. */
export function startKillableServer(processOptions) {
  const events = new EventEmitter();
  const counts = { acknowledgedCount: 0, retryCount: 0 };
  let currentProcess = startProductionProcess(processOptions);

  /** Repeats `send(serverUrl)` after each kill that interrupts it. Any other failure is thrown. */
  async function sendUntilAcknowledged(send) {
    const targetProcess = currentProcess;
    try {
      const result = await send((await targetProcess).url);
      counts.acknowledgedCount += 1;
      events.emit('acknowledged');
      return result;
    } catch (error) {
      if (error.status || targetProcess === currentProcess) throw error;
      counts.retryCount += 1;
      return sendUntilAcknowledged(send);
    }
  }

  async function waitForAcknowledgements(count) {
    const targetCount = counts.acknowledgedCount + count;
    while (counts.acknowledgedCount < targetCount) await once(events, 'acknowledged');
  }

  async function killAndRestart() {
    const { stop } = await currentProcess;
    currentProcess = stop('SIGKILL').then(() => startProductionProcess(processOptions));
    await currentProcess;
  }

  return {
    counts,
    sendUntilAcknowledged,
    waitForAcknowledgements,
    killAndRestart,
    kill: async () => (await currentProcess).stop('SIGKILL'),
  };
}
