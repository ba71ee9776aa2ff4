import ImagePlus from 'lucide-react-native/icons/image-plus';
import { imageStrings } from '../../i18n/imageStrings';
import { useStrings } from '../../i18n/strings';
import type { FormImage } from '../../store/imageUploads';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { Grid } from '../Grid';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { ImageUploadTile } from './ImageUploadTile';
import { type SetFormImages, useImageUploads, usePickImages } from './useImageUploads';

interface ImageUploadFieldProps extends FieldProps {
  images: FormImage[];
  /** Must keep its identity between renders, as a `useState` setter does. */
  setImages: SetFormImages;
  maxCount: number;
}

/** Picks, resizes and uploads pictures. Disable the form's save while `hasPendingUploads(images)`. */
export function ImageUploadField(props: ImageUploadFieldProps) {
  const { images, setImages, maxCount, error, ...fieldProps } = props;
  const t = useStrings(imageStrings);
  const styles = useStyles();
  const pickImages = usePickImages();
  const { errorMessage, getProgress, hasFailed, retryUpload } = useImageUploads(images, setImages);

  async function addImages() {
    const pickedImages = await pickImages(maxCount - images.length);
    setImages(current => [...current, ...pickedImages].slice(0, maxCount));
  }

  const counter = maxCount > 1 && (
    <Text variant="caption" color="hint">
      {images.length}/{maxCount}
    </Text>
  );
  return (
    <Field {...fieldProps} error={errorMessage ?? error} counter={counter}>
      <Grid columnCount={3} gap="sm">
        {images.map((image, index) => (
          <ImageUploadTile
            key={image.id}
            image={image}
            number={index + 1}
            progress={getProgress(image.id)}
            hasFailed={hasFailed(image.id)}
            onRetry={() => retryUpload(image.id)}
            onRemove={() => setImages(current => current.filter(({ id }) => id !== image.id))}
          />
        ))}
        {images.length < maxCount && (
          <Touchable onPress={addImages} style={styles.addTile}>
            <Icon icon={ImagePlus} size="lg" color="accent" />
            <Text variant="caption" color="secondary" align="center">
              {t('addPictures', { count: maxCount })}
            </Text>
          </Touchable>
        )}
      </Grid>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
