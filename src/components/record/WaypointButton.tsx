import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useScreenToast } from '../../hooks/useScreenToast';
import { useServices } from '../../hooks/useServices';
import type { AddedWaypoint } from '../../services/recording/recorder';
import { MAX_WAYPOINT_NOTE_LENGTH } from '../../services/sessions/sessionRepository';
import { hasPosition } from '../../utils/hasPosition';
import { Button } from '../ui/Button';
import { PromptDialog } from '../ui/PromptDialog';

/** Shows the button only while recording, but stays mounted so that a note survives the stop. */
export function WaypointButton(): ReactElement {
  const { t } = useTranslation('record');
  const { recorder, sessions, platform } = useServices();
  // iOS does not present the note dialog while this screen is hidden.
  const showToast = useScreenToast();
  const showSaveFailed = useSaveFailedToast();
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const [noteTarget, setNoteTarget] = useState<AddedWaypoint | null>(null);

  function confirmWaypoint(addedWaypoint: AddedWaypoint | null): void {
    if (!addedWaypoint) return;
    const { waypoint, waypointNumber } = addedWaypoint;
    const isPositioned = hasPosition(waypoint);
    platform.device.playHaptic('light');
    showToast({
      tone: isPositioned ? 'success' : 'warning',
      message: t(isPositioned ? 'marker.added' : 'marker.addedWithoutPosition', { waypointNumber }),
      action: { label: t('marker.addNote'), onPress: () => setNoteTarget(addedWaypoint) },
    });
  }

  function addWaypoint(): void {
    recorder.addWaypoint().then(confirmWaypoint, showSaveFailed);
  }

  return (
    <>
      {isRecording && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('marker.button')}
          onPress={addWaypoint}
        />
      )}
      {noteTarget && (
        <PromptDialog
          title={t('marker.noteTitle', { waypointNumber: noteTarget.waypointNumber })}
          label={t('marker.noteLabel')}
          initialText=""
          maxLength={MAX_WAYPOINT_NOTE_LENGTH}
          onSave={(note) =>
            sessions.saveWaypoint(noteTarget.sessionId, { ...noteTarget.waypoint, note })
          }
          onClose={() => setNoteTarget(null)}
        />
      )}
    </>
  );
}
