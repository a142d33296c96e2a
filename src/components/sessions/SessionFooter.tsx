import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSessionExport } from '../../hooks/useSessionExport';
import { useTheme } from '../../hooks/useTheme';
import type { Session } from '../../types/session';
import { ExportFormatSheet } from '../export/ExportFormatSheet';
import { ExportProgress } from '../export/ExportProgress';
import { ShareBadge } from '../sharing/ShareBadge';
import { ShareButton } from '../sharing/ShareButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** In a narrower window, the export icon would push Share onto a second row. */
const MIN_ICON_WINDOW_WIDTH = 360;

interface SessionFooterProps {
  session: Session;
  /** Shows the share state in place of the Share button. */
  isShareSettled: boolean;
}

export function SessionFooter({ session, isShareSettled }: SessionFooterProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { width } = useWindowDimensions();
  const sessionExport = useSessionExport(session.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isExporting = sessionExport.activeFormat !== null;

  return (
    <>
      <ExportProgress sessionExport={sessionExport} />
      <ButtonRow>
        <View style={tw`grow flex-row`}>
          <Button
            variant="secondary"
            icon={width < MIN_ICON_WINDOW_WIDTH ? undefined : 'download-outline'}
            label={t('exportCsv')}
            isDisabled={isExporting}
            onPress={() => sessionExport.startExport('csv')}
            style={tw`shrink grow rounded-r-none`}
          />
          <Touchable
            aria-label={t('moreFormats')}
            disabled={isExporting}
            onPress={() => setIsSheetOpen(true)}
            style={tw`items-center justify-center rounded-r-xl border border-l-0 border-border bg-surface`}
          >
            <Icon name="chevron-up" />
          </Touchable>
        </View>
        {isShareSettled ? (
          <View style={tw`grow items-center justify-center`}>
            <ShareBadge session={session} />
          </View>
        ) : (
          <ShareButton session={session} />
        )}
      </ButtonRow>
      {isSheetOpen && (
        <ExportFormatSheet
          onSelect={sessionExport.startExport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
