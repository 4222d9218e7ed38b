import { makeStyles } from '@rneui/themed';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { Text } from '../ui/Text.js';
import { StoredImage } from './StoredImage.js';

// Pages decode at full size, so only the current page and its neighbors are mounted.
const MOUNTED_PAGE_COUNT = 3;
// Gallery has no method that zooms, so the zoom button enlarges the page itself.
const BUTTON_ZOOM_SCALE = 2.5;

function GalleryPage({ path, label, containerSize, scale }) {
  const [aspectRatio, handleLoad] = useImageAspectRatio();
  const { width, height } = fitContainer(aspectRatio, containerSize);
  return (
    <StoredImage
      path={path}
      alt={label}
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="contain"
      style={{ width: width * scale, height: height * scale }}
      onLoad={handleLoad}
    />
  );
}

/** Pages through and zooms the stored images `paths`, by gesture or by button. */
export function PageGallery({ paths }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const galleryRef = useRef(null);
  const [containerSize, handleLayout] = useLayoutSize();
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const getPageLabel = (index) =>
    t('documents.pagePosition', { pageNumber: index + 1, pageCount: paths.length });

  function showPage(index) {
    galleryRef.current.setIndex(index);
    setPageIndex(index);
  }

  function toggleZoom() {
    galleryRef.current.reset(false);
    setIsZoomed(!isZoomed);
  }

  const renderPage = (path, index) => (
    <GalleryPage
      path={path}
      label={getPageLabel(index)}
      containerSize={containerSize}
      scale={isZoomed ? BUTTON_ZOOM_SCALE : 1}
    />
  );

  return (
    <>
      <View style={styles.gallery} onLayout={handleLayout}>
        <Gallery
          ref={galleryRef}
          data={paths}
          keyExtractor={(path) => path}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          renderItem={renderPage}
          onIndexChange={setPageIndex}
        />
      </View>
      <ScreenFooter>
        <Row>
          <Text variant="secondaryStrong" aria-live="polite" style={layoutStyles.fill}>
            {getPageLabel(pageIndex)}
          </Text>
          <RoundButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t(isZoomed ? 'documents.viewer.zoomOut' : 'documents.viewer.zoomIn')}
            onPress={toggleZoom}
          />
          {paths.length > 1 && (
            <>
              <RoundButton
                icon="chevron-left"
                label={t('documents.viewer.previousPage')}
                isDisabled={pageIndex === 0}
                onPress={() => showPage(pageIndex - 1)}
              />
              <RoundButton
                icon="chevron-right"
                label={t('documents.viewer.nextPage')}
                isDisabled={pageIndex === paths.length - 1}
                onPress={() => showPage(pageIndex + 1)}
              />
            </>
          )}
        </Row>
      </ScreenFooter>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gallery: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
}));
