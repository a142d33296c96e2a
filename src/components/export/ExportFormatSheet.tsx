import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormatName } from '../../services/export/exportFormat';
import { BottomSheet } from '../ui/BottomSheet';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** iOS cannot open the share sheet above a closing modal, and unmounting one gives no event. */
const MODAL_DISMISSAL_MS = 300;

const FORMAT_OPTIONS: { format: ExportFormatName; icon: IconName }[] = [
  { format: 'csv', icon: 'grid-outline' },
  { format: 'geojson', icon: 'layers-outline' },
  { format: 'kml', icon: 'earth-outline' },
];

interface ExportFormatSheetProps {
  /** Called after `onClose`, once the sheet is gone. */
  onSelect: (format: ExportFormatName) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function ExportFormatSheet({ onSelect, onClose }: ExportFormatSheetProps): ReactElement {
  const { t } = useTranslation('exports');

  function selectFormat(format: ExportFormatName): void {
    onClose();
    setTimeout(() => onSelect(format), MODAL_DISMISSAL_MS);
  }

  return (
    <BottomSheet title={t('sheetTitle')} onClose={onClose}>
      {FORMAT_OPTIONS.map(({ format, icon }) => (
        <ListRow
          key={format}
          icon={icon}
          title={t(`formatName.${format}`)}
          description={t(`formatDescription.${format}`)}
          onPress={() => selectFormat(format)}
        />
      ))}
    </BottomSheet>
  );
}
