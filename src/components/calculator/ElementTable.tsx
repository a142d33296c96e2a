import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextStyle } from 'react-native';

import { useElementText, type ElementKey } from '../../hooks/useElementText';
import { useTheme } from '../../hooks/useTheme';
import type { ModelField } from '../../types/geomagnetism';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

/** The declination has a card of its own. */
const ELEMENT_KEYS: ElementKey[] = ['incl', 'f', 'h', 'x', 'y', 'z'];

/** The narrowest window that holds four columns at the default text size. */
const MIN_COLUMNS_WINDOW_WIDTH = 360;

const DETAIL_COLUMN_STYLE: TextStyle = { minWidth: '19%', textAlign: 'right' };

function TableHeader(): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-end gap-x-1 py-2.5`}>
      {(['value', 'uncertainty', 'yearlyChange'] as const).map((column) => (
        <AppText key={column} variant="small" color="secondary" style={DETAIL_COLUMN_STYLE}>
          {t(`columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

interface ElementRowProps {
  field: ModelField;
  elementKey: ElementKey;
  hasColumns: boolean;
}

function ElementRow({ field, elementKey, hasColumns }: ElementRowProps): ReactElement {
  const { tw } = useTheme();
  const text = useElementText(field, elementKey);
  const details = hasColumns ? [text.uncertainty, text.yearlyChange] : [text.uncertaintyAndChange];
  return (
    <View
      accessible
      aria-label={text.summary}
      style={tw`flex-row flex-wrap items-baseline justify-end gap-x-1 py-3`}
    >
      <AppText style={tw`grow`}>{text.name}</AppText>
      <AppText variant="heading" isNumeric>
        {text.value}
      </AppText>
      {details.map((detail) => (
        <AppText
          key={detail}
          variant="caption"
          color="secondary"
          isNumeric
          style={hasColumns ? DETAIL_COLUMN_STYLE : tw`w-full text-right`}
        >
          {detail}
        </AppText>
      ))}
    </View>
  );
}

/** Four columns, or two lines for each element on a narrow screen or with large text. */
export function ElementTable({ field }: { field: ModelField }): ReactElement {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width >= MIN_COLUMNS_WINDOW_WIDTH * fontScale;
  return (
    <Card style={tw`py-0.5`}>
      {hasColumns && <TableHeader />}
      {ELEMENT_KEYS.map((elementKey, index) => (
        <Fragment key={elementKey}>
          {(hasColumns || index > 0) && <Divider />}
          <ElementRow field={field} elementKey={elementKey} hasColumns={hasColumns} />
        </Fragment>
      ))}
    </Card>
  );
}
