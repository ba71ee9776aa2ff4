import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../i18n/commonStrings';
import { imageStrings } from '../../i18n/imageStrings';
import { useStrings } from '../../i18n/strings';
import { createStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ModalOverlays } from '../OverlayHost';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { useZoomGestures } from './useZoomGestures';
import type { Viewport } from './zoom';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface ImageViewerProps {
  urls: string[];
  initialIndex: number;
  onClose(): void;
}

function ImagePager({
  urls,
  initialIndex,
  onClose,
  viewport,
}: ImageViewerProps & { viewport: Viewport }) {
  const t = useStrings(imageStrings);
  const tCommon = useStrings(commonStrings);
  const styles = useStyles();
  const { width, height } = viewport;
  const scrollViewRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { zoom, isZoomed, ...gestures } = useZoomGestures(viewport);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  function showImage(index: number) {
    gestures.resetZoom();
    setCurrentIndex(index);
    scrollViewRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <View style={styles.backdrop}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onContentSizeChange={() => showImage(currentIndex)}
        onScroll={event => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <View key={url} {...gestures.panHandlers} style={[styles.page, { width, height }]}>
            {Math.abs(index - currentIndex) <= 1 && (
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={gestures.handleTap}
                style={styles.backdrop}
              >
                <Picture
                  url={url}
                  label={t('picture', { number: index + 1 })}
                  resizeMode="contain"
                  style={[styles.backdrop, index === currentIndex && { transform }]}
                />
              </Pressable>
            )}
          </View>
        ))}
      </ScrollView>
      <SafeAreaView style={styles.controls}>
        <Row justify="space-between">
          <View style={styles.pill}>
            <IconButton icon={X} color="onHero" label={tCommon('close')} onPress={onClose} />
          </View>
          <View style={styles.pill}>
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              color="onHero"
              label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
              onPress={gestures.toggleZoom}
            />
          </View>
        </Row>
        {urls.length > 1 && (
          <Row gap="sm" style={styles.pill}>
            <IconButton
              icon={ChevronLeft}
              color="onHero"
              label={t('previousPicture')}
              disabled={currentIndex === 0}
              onPress={() => showImage(currentIndex - 1)}
            />
            <Text color="onHero" aria-live="polite" bold>
              {currentIndex + 1} / {urls.length}
            </Text>
            <IconButton
              icon={ChevronRight}
              color="onHero"
              label={t('nextPicture')}
              disabled={currentIndex === urls.length - 1}
              onPress={() => showImage(currentIndex + 1)}
            />
          </Row>
        )}
      </SafeAreaView>
    </View>
  );
}

/** Pictures at full screen, with paging and zoom. It is open while it is mounted. */
export function ImageViewer(props: ImageViewerProps) {
  const t = useStrings(imageStrings);
  const styles = useStyles();
  // Measured, because a modal's size can differ from the window's.
  const [viewport, setViewport] = useState<Viewport>();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('viewer')}
      onRequestClose={() => props.onClose()}
    >
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <View style={styles.backdrop} onLayout={event => setViewport(event.nativeEvent.layout)}>
          {viewport && <ImagePager {...props} viewport={viewport} />}
        </View>
        <ModalOverlays />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.imageBackdrop },
  page: { overflow: 'hidden' },
  controls: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  pill: { alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
