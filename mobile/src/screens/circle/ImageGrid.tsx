import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { ImageViewer } from '../../components/viewer/ImageViewer';
import { imageStrings } from '../../i18n/imageStrings';
import { useStrings } from '../../i18n/strings';
import { radius } from '../../theme/tokens';
import { splitIntoRows } from './imageRows';

/** A picture's aspect ratio, by the number of pictures in its row. */
const ASPECT_RATIOS: Record<number, number> = { 1: 16 / 10, 2: 4 / 3, 3: 1 };

export function ImageGrid({ urls }: { urls: string[] }) {
  const t = useStrings(imageStrings);
  // The viewer keeps its own URLs, in case the row is recycled while it is open.
  const [viewerState, setViewerState] = useState<{ urls: string[]; initialIndex: number }>();
  return (
    <>
      {urls.length > 0 && (
        <Column gap="xs" style={styles.grid}>
          {splitIntoRows(urls).map((rowUrls, rowIndex) => (
            <Row key={rowIndex} gap="xs">
              {rowUrls.map(url => (
                <Touchable
                  key={url}
                  aria-label={t('picture', { number: urls.indexOf(url) + 1 })}
                  onPress={() => setViewerState({ urls, initialIndex: urls.indexOf(url) })}
                  style={styles.cell}
                >
                  <Picture
                    url={url}
                    thumbnail={rowUrls.length > 1}
                    style={[styles.picture, { aspectRatio: ASPECT_RATIOS[rowUrls.length] }]}
                  />
                </Touchable>
              ))}
            </Row>
          ))}
        </Column>
      )}
      {viewerState && <ImageViewer {...viewerState} onClose={() => setViewerState(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: radius.md, overflow: 'hidden' },
  cell: { flex: 1 },
  picture: { width: '100%' },
});
