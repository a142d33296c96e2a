import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { NumberedWaypoint, WaypointList } from '../../hooks/useWaypoints';
import { MAX_WAYPOINT_NOTE_LENGTH } from '../../services/sessions/sessionRepository';
import { DeletionDialog } from '../data/DeletionDialog';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { PromptDialog } from '../ui/PromptDialog';

interface WaypointRowProps {
  waypoint: NumberedWaypoint;
  waypoints: WaypointList;
}

/** A waypoint with the actions that edit its note and delete it. */
export function WaypointRow({ waypoint, waypoints }: WaypointRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['session', 'common']);
  const { formatTimeWithSeconds } = useFormatter();
  const [dialog, setDialog] = useState<'note' | 'delete' | null>(null);
  const { number, note, timeMs } = waypoint;
  const name = t('markers.name', { number });

  return (
    <View style={tw`-mr-2.5 flex-row items-center`}>
      <IconCircle name="flag" tone="secondary" size={32} />
      <View accessible style={tw`ml-2.5 flex-1`}>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText variant="captionStrong">{name}</AppText>
          <AppText variant="mono" color="secondary">
            {formatTimeWithSeconds(timeMs)}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {note || t('markers.noNote')}
        </AppText>
      </View>
      <IconButton
        icon="create-outline"
        label={t('markers.editNote', { number })}
        onPress={() => setDialog('note')}
      />
      <IconButton
        icon="trash-outline"
        label={t('markers.delete', { number })}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'note' && (
        <PromptDialog
          title={name}
          label={t('markers.noteLabel')}
          initialText={note}
          maxLength={MAX_WAYPOINT_NOTE_LENGTH}
          onSave={(text) => waypoints.saveNote(waypoint, text)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <DeletionDialog
          title={t('markers.deleteTitle', { number })}
          message={t('markers.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          successMessage={t('markers.deleted')}
          deleteData={() => waypoints.deleteWaypoint(waypoint)}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
