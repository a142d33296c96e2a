import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../hooks/useTheme';
import type { WaypointList } from '../../../hooks/useWaypoints';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { WaypointRow } from '../WaypointRow';

export function WaypointSection({ waypoints }: { waypoints: WaypointList }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['session', 'common']);

  if (waypoints.hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="warning"
        message={t('markers.loadFailed')}
        actions={[{ label: t('common:actions.retry'), onPress: waypoints.reload }]}
      />
    );
  }
  return (
    <Card style={tw`gap-2`}>
      <AppText role="heading" variant="captionStrong" color="secondary">
        {t('markers.title')}
      </AppText>
      {waypoints.items.length === 0 && (
        <AppText variant="caption" color="secondary">
          {t('markers.empty')}
        </AppText>
      )}
      {waypoints.items.map((waypoint, index) => (
        <Fragment key={waypoint.id}>
          {index > 0 && <Divider />}
          <WaypointRow waypoint={waypoint} waypoints={waypoints} />
        </Fragment>
      ))}
    </Card>
  );
}
