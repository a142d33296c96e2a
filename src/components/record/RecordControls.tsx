import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { NoPositionDialog } from './NoPositionDialog';
import { RecordingStatus } from './RecordingStatus';
import { WaypointButton } from './WaypointButton';

export function RecordControls(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const controls = useRecordingControls();
  const { isRecording, accessProblem } = controls;

  return (
    <>
      <RecordingStatus />
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>
        <View style={tw`grow`}>
          <WaypointButton />
          {!isRecording && (
            <Button
              variant="secondary"
              icon="magnet-outline"
              label={t('sensorCheck')}
              onPress={() => navigation.navigate('SensorCheck')}
            />
          )}
        </View>
        <Button
          variant={isRecording ? 'danger' : 'primary'}
          icon={isRecording ? 'stop' : 'radio-button-on'}
          label={isRecording ? t('stop') : t('start')}
          onPress={controls.toggleRecording}
          style={tw`grow-6`}
        />
      </View>
      {accessProblem && (
        <NoPositionDialog
          accessProblem={accessProblem}
          onConfirm={controls.startWithoutPositions}
          onCancel={controls.cancelStart}
        />
      )}
    </>
  );
}
