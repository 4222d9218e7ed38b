import { makeStyles } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useCommit } from '../../hooks/useCommit.js';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { movePage } from '../../lib/scans/scanOperations.js';
import { StoredImage } from '../documents/StoredImage.js';
import { Button } from '../ui/Button.js';
import { Column, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const ITEM_WIDTH = 60;
// The number of pages that stay visible before the selected page.
const LEADING_ITEM_COUNT = 2;

function getItemLayout(_pages, index) {
  return { length: ITEM_WIDTH, offset: ITEM_WIDTH * index, index };
}

function scrollToPage(list, pageIndex) {
  list.scrollToOffset({ offset: Math.max(0, pageIndex - LEADING_ITEM_COUNT) * ITEM_WIDTH });
}

function PageItem({ page, pageNumber, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t('documents.review.page', { pageNumber })}
      aria-checked={isSelected}
      style={[styles.item, isSelected && styles.selectedItem]}
      onPress={onPress}
    >
      {/* Without early resizing, iOS decodes each page at full size, about 15 MB. */}
      <StoredImage
        enforceEarlyResizing
        path={page.path}
        contentFit="contain"
        style={styles.image}
      />
      <Text variant="badge" tone={isSelected ? 'accent' : 'muted'}>
        {pageNumber}
      </Text>
    </Touchable>
  );
}

/** Selects a page of `draft`, and moves the selected page. */
export function PageStrip({ draft, pageIndex, isDisabled, onSelectPage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const commit = useCommit();
  const listRef = useRef(null);

  useEffect(() => {
    scrollToPage(listRef.current, pageIndex);
  }, [pageIndex]);

  async function moveSelectedPage(toIndex) {
    if (await commit(movePage, { ...draft, pageId: draft.pages[pageIndex].id, toIndex })) {
      onSelectPage(toIndex);
    }
  }

  return (
    <Column>
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        accessibilityLabel={t('documents.review.pages')}
        data={draft.pages}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={getItemLayout}
        renderItem={({ item, index }) => (
          <PageItem
            page={item}
            pageNumber={index + 1}
            isSelected={index === pageIndex}
            onPress={() => onSelectPage(index)}
          />
        )}
        onContentSizeChange={() => scrollToPage(listRef.current, pageIndex)}
      />
      <Row wraps style={styles.moveButtons}>
        <Button
          variant="link"
          icon="chevrons-left"
          title={t('documents.review.moveEarlier')}
          isDisabled={isDisabled || pageIndex === 0}
          onPress={() => moveSelectedPage(pageIndex - 1)}
        />
        <Button
          variant="link"
          icon="chevrons-right"
          title={t('documents.review.moveLater')}
          isDisabled={isDisabled || pageIndex === draft.pages.length - 1}
          onPress={() => moveSelectedPage(pageIndex + 1)}
        />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: {
    width: ITEM_WIDTH,
    alignItems: 'center',
    padding: SPACE.xs,
    borderWidth: 2 * BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.small,
  },
  selectedItem: { borderColor: colors.foreground.accent, backgroundColor: colors.tint.accent },
  image: { width: '100%', aspectRatio: 4 / 5, backgroundColor: colors.fill },
  moveButtons: { justifyContent: 'space-between' },
}));
