import { useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ImageUploadField } from '../../../components/form/ImageUploadField';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import { createFormImages, hasPendingUploads } from '../../../store/imageUploads';
import type { BoundFieldProps } from './fieldProps';

/**
 * The value is a list of URLs or, with a `maxCount` of 1, one URL or null. A picture that is still
 * uploading has a local URL, which the form's schema refuses.
 */
export function ImagesField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & { maxCount: number },
) {
  const { control, name, maxCount, ...fieldProps } = props;
  const t = useStrings(editorFieldStrings);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const [initialImages] = useState(() => createFormImages(value ? [value].flat() : []));
  const [images, setImages] = useState(initialImages);

  useEffect(() => {
    if (images === initialImages) return;
    const urls = images.map(image => image.url);
    onChange(maxCount === 1 ? (urls[0] ?? null) : urls);
  }, [images, initialImages, maxCount, onChange]);

  return (
    <ImageUploadField
      {...fieldProps}
      images={images}
      setImages={setImages}
      maxCount={maxCount}
      error={fieldState.error && t(hasPendingUploads(images) ? 'waitForUploads' : 'addPicture')}
    />
  );
}
