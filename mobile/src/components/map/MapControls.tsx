import {
  type Camera,
  getKmPerPoint,
  getRoundDistanceKm,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@hoverbook/core/geo/camera';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { formatDistance } from '../../i18n/formatDistance';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { createStyles } from '../../theme/ThemeContext';
import { fontFamily, mapSize, radius, size, space } from '../../theme/tokens';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { useMapColors } from './useMapColors';

const DATA_CREDIT = 'GSHHG, GeoNames';

interface CameraButtonsProps {
  camera: Camera;
  onCameraChange(camera: Camera): void;
  /** Undefined until the map has been moved. */
  onRecenter?(): void;
}

export function CameraButtons({ camera, onCameraChange, onRecenter }: CameraButtonsProps) {
  const t = useStrings(mapStrings);
  const styles = useStyles();
  const { center, zoom } = camera;
  return (
    <Column gap="sm" style={styles.buttons}>
      <View style={styles.buttonGroup}>
        <IconButton
          icon={Plus}
          label={t('zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onCameraChange({ center, zoom: zoom + 1 })}
        />
        <Divider />
        <IconButton
          icon={Minus}
          label={t('zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onCameraChange({ center, zoom: zoom - 1 })}
        />
      </View>
      {onRecenter && (
        <View style={styles.buttonGroup}>
          <IconButton icon={Scan} color="accent" label={t('recenter')} onPress={onRecenter} />
        </View>
      )}
    </Column>
  );
}

/** The scale bar and the credit for the map's data. */
export function MapLegend({ camera }: { camera: Camera }) {
  const styles = useStyles();
  const { approvalNumber } = useDevice().map;
  const kmPerPoint = getKmPerPoint(camera);
  const distanceKm = getRoundDistanceKm(mapSize.maxScaleBar * kmPerPoint);
  return (
    <Column style={[styles.legend, { backgroundColor: useMapColors().land }]}>
      <Row gap="xs">
        <View style={[styles.scaleBar, { width: distanceKm / kmPerPoint }]} />
        <Text variant="badge">{formatDistance(distanceKm, useLanguage())}</Text>
      </Row>
      <Text variant="badge" color="secondary" allowFontScaling={false} style={styles.credit}>
        {[DATA_CREDIT, approvalNumber].filter(Boolean).join('\n')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  buttons: { position: 'absolute', top: space.md, right: space.md },
  buttonGroup: {
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  legend: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    padding: space.xs,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  credit: { fontFamily: fontFamily.regular },
  scaleBar: {
    height: size.progressBar,
    borderWidth: size.thickBorder,
    borderTopWidth: 0,
    borderColor: colors.secondary,
  },
}));
