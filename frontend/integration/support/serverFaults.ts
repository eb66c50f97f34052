/** These faults strike every phone. One phone causes them, so that no two of them overlap. */
import type { BackendProcess } from './BackendProcess';
import type { FaultEntry, PhoneFault } from './phoneFaults';
import type { ProcessorServer } from './ProcessorServer';

const PROCESSOR_UNAVAILABLE = 1013;

export function createServerFaults(
  backend: BackendProcess,
  processors: ProcessorServer,
): FaultEntry[] {
  function restartServer(signal: 'SIGKILL' | 'SIGTERM'): PhoneFault {
    return async (phone) => {
      let isSettled = false;
      const restart = backend
        .stop(signal)
        .then(() => backend.start())
        .finally(() => (isSettled = true));
      await Promise.all([restart, phone.speakUntil('the server to restart', () => isSettled)]);
    };
  }

  const failProcessors: PhoneFault = async (phone) => {
    const countOutageCloses = (): number =>
      phone.closeCodes.filter((code) => code === PROCESSOR_UNAVAILABLE).length;
    const earlierCount = countOutageCloses();
    processors.isAvailable = false;
    try {
      await phone.speakUntil('close code 1013', () => countOutageCloses() > earlierCount);
    } finally {
      processors.isAvailable = true;
    }
  };

  return [
    ['server crash', restartServer('SIGKILL'), 1],
    ['graceful server restart', restartServer('SIGTERM'), 1],
    ['processor outage', failProcessors, 1],
  ];
}
