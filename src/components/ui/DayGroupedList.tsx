import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { groupByDay } from '../../utils/groupByDay';
import { SectionTitle } from './SectionTitle';

/** "Today" becomes "Yesterday" within this time of midnight. */
const TITLE_REFRESH_INTERVAL_MS = 60_000;

/** Fills a tall screen. Each day takes two cells besides its items. */
const INITIAL_CELL_COUNT = 18;

interface DayGroupedListProps<Item> {
  /** Newest first. */
  items: readonly Item[];
  getTimeMs: (item: Item) => number;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Fills the space below the header when there are no items. */
  emptyState: ReactElement;
}

/** A virtualized list with a title for each day, for a `Screen` that is not scrollable. */
export function DayGroupedList<Item extends { id: string }>({
  items,
  getTimeMs,
  renderItem,
  header,
  emptyState,
}: DayGroupedListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const { formatRelativeDay } = useFormatter();
  const currentTimeMs = useCurrentTime(TITLE_REFRESH_INTERVAL_MS);
  const sections = groupByDay(items, getTimeMs).map(({ dayStartMs, items: data }) => ({
    key: String(dayStartMs),
    dayStartMs,
    data,
  }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={tw`pb-3`}>{renderItem(item)}</View>}
      renderSectionHeader={({ section }) => (
        <View style={tw`pb-2`}>
          <SectionTitle title={formatRelativeDay(section.dayStartMs, currentTimeMs)} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={tw`grow px-4`}
    />
  );
}
