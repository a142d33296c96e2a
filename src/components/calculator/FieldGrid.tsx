import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface FieldGridProps {
  /** The narrowest usable field at the default text size. */
  minFieldWidth: number;
  children: ReactNode;
}

/** Fields in two columns, or in one where two would cut off their text. */
export function FieldGrid({ minFieldWidth, children }: FieldGridProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={tw`flex-row flex-wrap gap-x-2 gap-y-3`}>
      {Children.map(children, (child) => (
        <View style={[tw`min-w-[40%] shrink grow`, { flexBasis: minFieldWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
