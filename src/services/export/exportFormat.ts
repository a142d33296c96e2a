import type { FileType } from '../../types/platform';
import type { Reading, Waypoint } from '../../types/session';

export type ExportFormatName = 'csv' | 'geojson' | 'kml';

export interface ExportDocument {
  sessionName: string;
  /** Oldest first. */
  waypoints: Waypoint[];
}

/** Returns the text of one file in three parts, so that no more than a chunk is in memory. */
export interface SessionSerializer {
  serializeHeader(): string;
  /** Called once for each chunk, in order. `readings` is not empty. */
  serializeReadings(readings: Reading[]): string;
  serializeFooter(): string;
}

export interface ExportFormat {
  extension: string;
  fileType: FileType;
  createSerializer(content: ExportDocument): SessionSerializer;
}
