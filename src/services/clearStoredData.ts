import type { Services } from './createServices';

/**
 * Deletes everything but the settings, the Kp cache and the background schedule. The upload queue is
 * part of the session records, so it goes with them. A step that fails does not stop the others; the
 * call then rejects.
 */
export async function clearStoredData(services: Services): Promise<void> {
  const { recorder, exporter, sessions, calculations, crowd, position } = services;
  await recorder.abortRecording();
  // A notice can refer to a session that is about to be deleted.
  recorder.dismissNotice();

  const steps = [
    exporter.clearExports(),
    sessions.deleteAllSessions(),
    calculations.deleteAllCalculations(),
    crowd.clearCache(),
    position.clearLastFix(),
  ];
  await Promise.allSettled(steps);
  await Promise.all(steps);
}
