import { atom, type Atom } from 'jotai/vanilla';

import type { AccuracyMode } from '../../types/location';
import type { Unsubscribe } from '../../types/platform';
import type { NewReading, Session, Waypoint } from '../../types/session';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';
import { selectRecordableFix } from '../position/fixRules';
import type { PositionService } from '../position/positionService';
import { MAX_READING_COUNT, type SessionRepository } from '../sessions/sessionRepository';
import type { SettingsService } from '../settings/settingsService';
import type { SharingService } from '../sharing/sharingService';
import { createSessionName } from './createSessionName';
import { isLastChunkReadable } from './isLastChunkReadable';
import { watchElapsedTime } from './watchElapsedTime';
import { watchReadings, type ReadingWatch } from './watchReadings';

export interface RecorderDependencies extends CoreDependencies {
  settings: SettingsService;
  sessions: SessionRepository;
  position: PositionService;
  sharing: SharingService;
}

/** Why a recording ended, or did not start, without the user's request. */
export interface RecordingNotice {
  cause: 'interrupted' | 'storageFull' | 'damaged' | 'readingLimit';
  /** Null when there is no session to open. */
  sessionId: string | null;
}

export type StopResult = { status: 'saved'; sessionId: string } | { status: 'empty' | 'idle' };

export interface AddedWaypoint {
  sessionId: string;
  waypoint: Waypoint;
  /** One-based, in the session. */
  waypointNumber: number;
}

export interface Recorder {
  /** Null when idle. */
  activeSessionAtom: Atom<Session | null>;
  activeSessionIdAtom: Atom<string | null>;
  activeAccuracyModeAtom: Atom<AccuracyMode | null>;
  isRecordingAtom: Atom<boolean>;
  /** Whole seconds since Start; 0 when idle. */
  elapsedSecAtom: Atom<number>;
  noticeAtom: Atom<RecordingNotice | null>;
  /** Does nothing during a recording. Never prompts, and never rejects: a failure is a notice. */
  startRecording(): Promise<void>;
  /** Discards a session without readings and waypoints. Never rejects. */
  stopRecording(): Promise<StopResult>;
  /** Stops without sharing the session, before its data is deleted. Never rejects. */
  abortRecording(): Promise<void>;
  /** Marks the current time and position. Resolves to null when idle; rejects for a full store. */
  addWaypoint(): Promise<AddedWaypoint | null>;
  /** Closes sessions that a dead process left open, and tells the user. Never rejects. */
  recoverInterruptedSessions(): Promise<void>;
  dismissNotice(): void;
}

interface Recording {
  session: Session;
  readingWatch: ReadingWatch;
  subscriptions: Unsubscribe[];
  waypointCount: number;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { platform, store, settings, sessions, position, sharing } = dependencies;
  const activeSessionAtom = atom<Session | null>(null);
  const activeSessionIdAtom = atom((get) => get(activeSessionAtom)?.id ?? null);
  const elapsedMsAtom = atom(0);
  const noticeAtom = atom<RecordingNotice | null>(null);
  // Every operation passes through this queue, so Stop follows the writes that precede it, and the
  // second of two taps finds the state that the first one left.
  const enqueue = createSerialQueue();
  let recording: Recording | null = null;

  async function createSession(): Promise<Session> {
    const { intervalSec, accuracyMode } = await settings.loadSettings();
    const startTimeMs = platform.clock.getTimeMs();
    return sessions.createSession({
      id: platform.generateId(),
      name: createSessionName(dependencies, startTimeMs, await sessions.listSessions()),
      startedAt: new Date(startTimeMs).toISOString(),
      intervalSec,
      accuracyMode,
      source: 'foreground',
    });
  }

  function isDeleted(sessionId: string): boolean {
    return !store.get(sessions.sessionsAtom)?.some(({ id }) => id === sessionId);
  }

  function beginRecording(session: Session): void {
    const options = { intervalMs: session.intervalSec * 1000, accuracyMode: session.accuracyMode };
    recording = {
      session,
      readingWatch: watchReadings(dependencies, options, (reading) => {
        void enqueue(() => storeReading(session.id, reading));
      }),
      subscriptions: [
        watchElapsedTime(platform.clock, (elapsedMs) => store.set(elapsedMsAtom, elapsedMs)),
        store.sub(sessions.sessionsAtom, () => {
          if (isDeleted(session.id)) void abortRecording();
        }),
      ],
      waypointCount: 0,
    };
    platform.device.setKeepAwake(true);
    store.set(activeSessionAtom, session);
  }

  /** Releases the sensors, the GPS and the screen, and returns the session's end time. */
  function endRecording({ session, readingWatch, subscriptions }: Recording): number {
    readingWatch.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    // Derived from the elapsed time, so that a clock set back cannot end a session before its start.
    const endTimeMs = Date.parse(session.startedAt) + store.get(elapsedMsAtom);
    platform.device.setKeepAwake(false);
    recording = null;
    store.set(activeSessionAtom, null);
    store.set(elapsedMsAtom, 0);
    return endTimeMs;
  }

  async function reportWriteFailure(session?: Session): Promise<void> {
    const isDamaged = session !== undefined && !(await isLastChunkReadable(sessions, session));
    const cause = isDamaged ? 'damaged' : 'storageFull';
    store.set(noticeAtom, { cause, sessionId: session?.id ?? null });
  }

  async function saveRecording(activeRecording: Recording): Promise<void> {
    const { session } = activeRecording;
    await sessions
      .closeSession(session.id, endRecording(activeRecording))
      .catch(() => reportWriteFailure(session));
    void sharing.queueAutomaticShare(session.id);
  }

  async function discardRecording(activeRecording: Recording): Promise<void> {
    endRecording(activeRecording);
    await sessions.deleteSession(activeRecording.session.id).catch(() => reportWriteFailure());
  }

  function abortRecording(): Promise<void> {
    return enqueue(async () => {
      if (!recording) return;
      const { id } = recording.session;
      // Closed in case the deletion then fails. The code that deletes it reports storage failures.
      await sessions.closeSession(id, endRecording(recording)).catch(() => undefined);
    });
  }

  async function storeReading(sessionId: string, reading: NewReading): Promise<void> {
    if (recording?.session.id !== sessionId) return;
    try {
      recording.session = await sessions.appendReading(sessionId, reading);
    } catch {
      if (isDeleted(sessionId)) return;
      const { session } = recording;
      await saveRecording(recording);
      return reportWriteFailure(session);
    }
    store.set(activeSessionAtom, recording.session);
    if (recording.session.readingCount >= MAX_READING_COUNT) {
      await saveRecording(recording);
      store.set(noticeAtom, { cause: 'readingLimit', sessionId });
    }
  }

  return {
    activeSessionAtom,
    activeSessionIdAtom,
    activeAccuracyModeAtom: atom((get) => get(activeSessionAtom)?.accuracyMode ?? null),
    isRecordingAtom: atom((get) => get(activeSessionIdAtom) !== null),
    elapsedSecAtom: atom((get) => Math.floor(get(elapsedMsAtom) / 1000)),
    noticeAtom,
    abortRecording,

    startRecording: () =>
      enqueue(async () => {
        if (recording) return;
        store.set(noticeAtom, null);
        await createSession().then(beginRecording, () => reportWriteFailure());
      }),

    stopRecording() {
      recording?.readingWatch.finishInterval();
      return enqueue(async () => {
        if (!recording) return { status: 'idle' };
        const { session, waypointCount } = recording;
        if (session.readingCount === 0 && waypointCount === 0) {
          await discardRecording(recording);
          return { status: 'empty' };
        }
        await saveRecording(recording);
        return { status: 'saved', sessionId: session.id };
      });
    },

    addWaypoint: () =>
      enqueue(async () => {
        if (!recording) return null;
        const { id: sessionId, accuracyMode } = recording.session;
        const timeMs = platform.clock.getTimeMs();
        const fix = selectRecordableFix(store.get(position.lastFixAtom), accuracyMode, timeMs);
        const coordinates = { lat: fix?.lat ?? null, lon: fix?.lon ?? null };
        const waypoint = { id: platform.generateId(), timeMs, ...coordinates, note: '' };
        await sessions.saveWaypoint(sessionId, waypoint);
        return { sessionId, waypoint, waypointNumber: ++recording.waypointCount };
      }),

    recoverInterruptedSessions: () =>
      enqueue(async () => {
        let openSession: Session | undefined;
        try {
          openSession = (await sessions.listSessions()).find(({ endedAt }) => endedAt === null);
          const closedSessions = await sessions.closeInterruptedSessions();
          for (const { id } of closedSessions) void sharing.queueAutomaticShare(id);
          if (closedSessions.length === 0) return;
          store.set(noticeAtom, { cause: 'interrupted', sessionId: closedSessions[0].id });
        } catch {
          await reportWriteFailure(openSession);
        }
      }),

    dismissNotice: () => store.set(noticeAtom, null),
  };
}
