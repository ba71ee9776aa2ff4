import { isIllustration } from '@hoverbook/core/catalog/images';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import { MODEL_PICTURE_RATIO } from '../../../theme/catalogTokens';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, space } from '../../../theme/tokens';

/** A swipe or a tap moves to the next picture. */
export function Gallery({ imageUrls }: { imageUrls: string[] }) {
  const t = useStrings(modelStrings);
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const count = imageUrls.length;

  const renderCaption = (text: string, position: 'left' | 'right') => (
    <View style={[styles.caption, { [position]: space.md }]}>
      <Text variant="badge" color="secondary">
        {text}
      </Text>
    </View>
  );

  return (
    <View style={styles.gallery} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          if (width > 0) setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width));
        }}
      >
        {imageUrls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('picture', { number: index + 1, count })}
            onPress={() => scrollRef.current?.scrollTo({ x: ((index + 1) % count) * width })}
          >
            <Picture url={url} style={{ width, aspectRatio: MODEL_PICTURE_RATIO }} />
          </Touchable>
        ))}
      </ScrollView>
      {isIllustration(imageUrls[currentIndex] ?? '') && renderCaption(t('illustration'), 'left')}
      {count > 1 && renderCaption(`${currentIndex + 1} / ${count}`, 'right')}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gallery: {
    aspectRatio: MODEL_PICTURE_RATIO,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  caption: {
    position: 'absolute',
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
