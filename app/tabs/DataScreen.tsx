import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearDataDialog } from '../../src/components/data/ClearDataDialog';
import { SessionCard } from '../../src/components/data/SessionCard';
import { SessionListHeader } from '../../src/components/data/SessionListHeader';
import { SessionListPlaceholder } from '../../src/components/data/SessionListPlaceholder';
import { TabHeader } from '../../src/components/navigation/TabHeader';
import { DayGroupedList } from '../../src/components/ui/DayGroupedList';
import { Screen } from '../../src/components/ui/Screen';
import { useSessionList } from '../../src/hooks/useSessionList';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useSessionList();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const sessions = list.status === 'loaded' ? list.sessions : [];

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TabHeader icon="albums" title={t('tabs.data')} />}
    >
      <DayGroupedList
        items={sessions}
        getTimeMs={({ startedAt }) => Date.parse(startedAt)}
        renderItem={(session) => <SessionCard session={session} />}
        header={
          <SessionListHeader sessions={sessions} onClearPress={() => setIsClearDialogOpen(true)} />
        }
        emptyState={<SessionListPlaceholder list={list} />}
      />
      {isClearDialogOpen && <ClearDataDialog onClose={() => setIsClearDialogOpen(false)} />}
    </Screen>
  );
}
