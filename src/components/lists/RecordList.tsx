import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PAGE_MAX_WIDTH_PT, RADIUS, SPACE } from '@/constants/layout';
import { formatCount } from '@/format/numbers';
import type { Loaded } from '@/hooks/useCollection';
import { useIsWide } from '@/hooks/useIsWide';
import { RoundButton } from '../controls/RoundButton';
import { Banner } from '../layouts/Banner';
import { PageHeading, type PageHeadingProps } from '../layouts/PageHeading';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingIndicator } from './LoadingIndicator';
import { StorageFailure } from './StorageFailure';

const ADD_BUTTON_PT = 56;
const CELL_PADDING_PT = 5;

interface Props<Item> extends PageHeadingProps {
  records: Loaded<Item>;
  /** What one record is called: "mission". */
  noun: string;
  renderCard: (item: Item) => ReactElement;
  /** Between the heading and the cards. */
  header?: ReactNode;
  empty: Omit<EmptyStateProps, 'action'> & { addLabel: string };
  onAdd: () => void;
  addTestID: string;
}

function RecordCell<Item>({
  item,
  renderCard,
  columnCount,
}: Pick<Props<Item>, 'renderCard'> & { item: Item; columnCount: number }): ReactElement {
  // FlatList can re-render mounted cells when its window moves; their cards are unchanged.
  const card = useMemo(() => renderCard(item), [renderCard, item]);
  return <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{card}</View>;
}

/** A list page's body: heading, cards, the add button, and the empty and failed states. */
export function RecordList<Item extends { id: string }>({
  heading,
  subtitle,
  records,
  noun,
  renderCard,
  header,
  empty,
  onAdd,
  addTestID,
}: Props<Item>): ReactElement {
  const columnCount = useIsWide() ? 2 : 1;
  const { status, items, unreadableCount, failure, retry } = records;

  return (
    <View style={styles.page}>
      <FlatList
        key={columnCount}
        testID="record-list"
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <RecordCell item={item} renderCard={renderCard} columnCount={columnCount} />
        )}
        windowSize={5}
        maxToRenderPerBatch={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeading heading={heading} subtitle={subtitle} />
            {header}
            {unreadableCount > 0 && (
              <Banner
                message={`${formatCount(unreadableCount, `saved ${noun}`)} could not be read. Nothing has been erased.`}
              />
            )}
            {status === 'loading' && <LoadingIndicator />}
            {failure !== null && <StorageFailure message={failure} onRetry={retry} />}
            {status === 'ready' && items.length === 0 && (
              <EmptyState
                {...empty}
                action={{ label: empty.addLabel, icon: 'plus', onPress: onAdd, testID: addTestID }}
              />
            )}
          </View>
        }
      />
      {items.length > 0 && (
        <RoundButton
          icon="plus"
          tone="filled"
          label={`Add a ${noun}`}
          onPress={onAdd}
          testID={addTestID}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH_PT, alignSelf: 'center' },
  content: {
    paddingTop: SPACE.gutter,
    paddingHorizontal: SPACE.gutter - CELL_PADDING_PT,
    paddingBottom: ADD_BUTTON_PT + 2 * SPACE.gutter,
  },
  header: { gap: SPACE.wideGap, paddingHorizontal: CELL_PADDING_PT, paddingBottom: 10 },
  // A row container stretches its card, so that cards side by side have equal heights.
  cell: { flexDirection: 'row', padding: CELL_PADDING_PT },
  add: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    width: ADD_BUTTON_PT,
    height: ADD_BUTTON_PT,
    borderRadius: RADIUS.panel,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
});
