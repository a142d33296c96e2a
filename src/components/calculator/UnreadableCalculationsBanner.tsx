import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { DeletionDialog } from '../data/DeletionDialog';
import { Banner } from '../ui/Banner';

export function UnreadableCalculationsBanner(): ReactElement | null {
  const { t } = useTranslation(['calculator', 'common']);
  const { tw } = useTheme();
  const { calculations } = useServices();
  const count = useAtomValue(calculations.unreadableCountAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (count === 0) return null;

  return (
    <View style={tw`pb-3`}>
      <Banner
        tone="warning"
        icon="warning"
        title={t('history.unreadable.title', { count })}
        message={t('history.unreadable.message')}
        actions={[{ label: t('history.unreadable.action'), onPress: () => setIsDialogOpen(true) }]}
      />
      {isDialogOpen && (
        <DeletionDialog
          title={t('history.unreadable.dialogTitle')}
          message={t('history.unreadable.dialogMessage')}
          confirmLabel={t('common:actions.delete')}
          successMessage={t('history.unreadable.deleted')}
          deleteData={calculations.deleteUnreadableCalculations}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
