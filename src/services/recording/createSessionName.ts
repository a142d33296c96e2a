import type { Session } from '../../types/session';
import type { CoreDependencies } from '../coreDependencies';

/** "Recording, 10 Jan, 09:14", with seconds when a session already has that name. */
export function createSessionName(
  { i18n, formatter }: CoreDependencies,
  startTimeMs: number,
  existingSessions: readonly Session[],
): string {
  const formatName = (time: string): string =>
    i18n.t('record:sessionName', { date: formatter.formatDayAndMonth(startTimeMs), time });
  const name = formatName(formatter.formatTime(startTimeMs));
  const isDuplicate = existingSessions.some((session) => session.name === name);
  return isDuplicate ? formatName(formatter.formatTimeWithSeconds(startTimeMs)) : name;
}
