import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { TaskState } from '../../hooks/useTask';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  task: TaskState<unknown>;
  onCancel: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Visible only between the first and the last chunk, so a small session does not flash it. */
export function TaskProgress({
  label,
  task,
  onCancel,
  style,
}: TaskProgressProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const fraction = useAtomValue(task.progressAtom);
  if (task.status !== 'running' || fraction === 0 || fraction === 1) return null;
  return (
    <Card style={[tw`flex-row items-center gap-4 py-2.5`, style]}>
      <View style={tw`flex-1 gap-2`}>
        <AppText variant="captionStrong">{label}</AppText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button variant="plain" label={t('actions.cancel')} onPress={onCancel} />
    </Card>
  );
}
