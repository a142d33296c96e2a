import type { ExportFile } from '../../types/platform';
import type { Session } from '../../types/session';
import type { CoreDependencies } from '../coreDependencies';
import type { SessionRepository } from '../sessions/sessionRepository';
import { createFileName } from './createFileName';
import { CSV_FORMAT, serializeCsvRows } from './csvFormat';
import type { ExportFormat, ExportFormatName } from './exportFormat';
import { GEOJSON_FORMAT } from './geoJsonFormat';
import { KML_FORMAT } from './kmlFormat';
import type { AttributeValue } from './readingAttributes';

const FORMATS: Record<ExportFormatName, ExportFormat> = {
  csv: CSV_FORMAT,
  geojson: GEOJSON_FORMAT,
  kml: KML_FORMAT,
};

export interface ExportOptions {
  signal: AbortSignal;
  /** Called after each chunk, and with 1 before the share sheet opens. */
  onProgress: (fraction: number) => void;
}

export interface ExportResult {
  /** `shared` means only that the share sheet opened and closed, not that the file was sent. */
  status: 'shared' | 'cancelled' | 'busy';
  /** Readings that the file lacks. */
  unreadableReadingCount: number;
}

/** Runs one export at a time, because Android throws when a second share sheet is requested. */
export interface ExportService {
  /** Deleting the session cancels its export. Rejects when the file cannot be written or shared. */
  exportSession(
    sessionId: string,
    format: ExportFormatName,
    options: ExportOptions,
  ): Promise<ExportResult>;
  /** Shares a small table as a CSV file, unless an export is running. Null becomes an empty cell. */
  exportTable(fileBaseName: string, header: string[], rows: AttributeValue[][]): Promise<void>;
  /** Cancels a running export and deletes the export files. */
  clearExports(): Promise<void>;
}

const CANCELLED: ExportResult = { status: 'cancelled', unreadableReadingCount: 0 };
const BUSY: ExportResult = { status: 'busy', unreadableReadingCount: 0 };

export function createExportService({
  platform: { fileExporter },
  sessions,
}: CoreDependencies & { sessions: SessionRepository }): ExportService {
  let runningExport: AbortController | null = null;

  async function runExclusively(
    runExport: (controller: AbortController) => Promise<ExportResult>,
  ): Promise<ExportResult> {
    if (runningExport) return BUSY;
    runningExport = new AbortController();
    let result: ExportResult | undefined;
    try {
      fileExporter.deleteAllFiles();
      result = await runExport(runningExport);
      return result;
    } finally {
      runningExport = null;
      // A shared file stays until the next export, because the receiving app may read it later.
      if (result?.status !== 'shared') fileExporter.deleteAllFiles();
    }
  }

  async function writeSession(
    session: Session,
    format: ExportFormat,
    { signal, onProgress }: ExportOptions,
  ): Promise<{ file: ExportFile; unreadableReadingCount: number }> {
    const waypoints = await sessions.listWaypoints(session.id);
    const serializer = format.createSerializer({ sessionName: session.name, waypoints });
    const file = fileExporter.createFile(createFileName(session.name, format.extension));

    file.append(serializer.serializeHeader());
    const { unreadableReadingCount } = await sessions.streamReadings(
      session.id,
      (readings) => {
        file.append(serializer.serializeReadings(readings));
        // A session that still records can have grown past `readingCount`.
        onProgress(Math.min(1, (readings[0].sequence + readings.length) / session.readingCount));
      },
      { signal },
    );
    if (!signal.aborted) file.append(serializer.serializeFooter());
    return { file, unreadableReadingCount };
  }

  async function shareSession(
    sessionId: string,
    format: ExportFormat,
    options: ExportOptions,
  ): Promise<ExportResult> {
    const session = await sessions.findSession(sessionId);
    if (!session) return CANCELLED;
    try {
      const { file, unreadableReadingCount } = await writeSession(session, format, options);
      if (options.signal.aborted) return CANCELLED;
      options.onProgress(1);
      await file.share(format.fileType);
      return { status: 'shared', unreadableReadingCount };
    } catch (error) {
      const isDeleted = (await sessions.findSession(sessionId)) === null;
      if (isDeleted || options.signal.aborted) return CANCELLED;
      throw error;
    }
  }

  return {
    exportSession: (sessionId, formatName, { signal, onProgress }) =>
      runExclusively((controller) => {
        if (signal.aborted) controller.abort();
        signal.addEventListener('abort', () => controller.abort());
        return shareSession(sessionId, FORMATS[formatName], {
          signal: controller.signal,
          onProgress,
        });
      }),

    async exportTable(fileBaseName, header, rows) {
      await runExclusively(async () => {
        const file = fileExporter.createFile(createFileName(fileBaseName, CSV_FORMAT.extension));
        file.append(serializeCsvRows([header, ...rows]));
        await file.share(CSV_FORMAT.fileType);
        return { status: 'shared', unreadableReadingCount: 0 };
      });
    },

    async clearExports() {
      runningExport?.abort();
      fileExporter.deleteAllFiles();
    },
  };
}
