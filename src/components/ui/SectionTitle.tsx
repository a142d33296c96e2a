import type { ReactElement } from 'react';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText role="heading" variant="captionStrong" color="secondary" style={tw`px-0.5 pt-1`}>
      {title}
    </AppText>
  );
}
