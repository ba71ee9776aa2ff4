import { MAX_IMAGE_SIDE_PX } from '@hoverbook/core/community/upload';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { describeError } from '../../i18n/describeError';
import { imageStrings } from '../../i18n/imageStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { isApiError } from '../../services/apiError';
import { useAppDispatch } from '../../store/hooks';
import { type FormImage, uploadImage } from '../../store/imageUploads';
import { useToast } from '../useToast';

/** Takes an updater, as a `useState` setter does, because uploads finish in the background. */
export type SetFormImages = (update: (images: FormImage[]) => FormImage[]) => void;

/** Returns a function that opens the photo picker. It resolves to an empty list on cancel. */
export function usePickImages(): (maxCount: number) => Promise<FormImage[]> {
  const t = useStrings(imageStrings);
  const device = useDevice();
  const toast = useToast();
  return async maxCount => {
    try {
      const files = await device.pickImages(maxCount);
      return files.map(file => ({ id: createUuid(), url: file.uri, pendingFile: file }));
    } catch {
      toast.showInfo(t('pickFailed'));
      return [];
    }
  };
}

/** Resizes and uploads the pending `images` in sequence, so each gets the full bandwidth. */
export function useImageUploads(images: FormImage[], setImages: SetFormImages) {
  const t = useStrings(imageStrings);
  const language = useLanguage();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState({ imageId: '', fraction: 0 });
  const [errorsById, setErrorsById] = useState<Record<string, unknown>>({});
  const nextImage = images.find(image => image.pendingFile && !errorsById[image.id]);

  useEffect(() => {
    if (!nextImage?.pendingFile) return;
    const controller = new AbortController();

    async function runUpload(id: string, file: LocalFile) {
      const onProgress = (fraction: number) => setProgress({ imageId: id, fraction });
      try {
        const resizedFile = await device.resizeImage(file, MAX_IMAGE_SIDE_PX);
        const url = await dispatch(
          uploadImage(resizedFile, { signal: controller.signal, onProgress }),
        );
        setImages(current =>
          current.map(image => (image.id === id ? { id, url, pendingFile: null } : image)),
        );
      } catch (error) {
        if (!controller.signal.aborted) setErrorsById(errors => ({ ...errors, [id]: error }));
      }
    }

    void runUpload(nextImage.id, nextImage.pendingFile);
    return () => controller.abort();
  }, [device, dispatch, nextImage, setImages]);

  function describeUploadError(): string | undefined {
    const uploadError = images.map(image => errorsById[image.id]).find(Boolean);
    if (!uploadError) return undefined;
    if (!isApiError(uploadError)) return t('unreadable');
    return t('uploadFailed', { reason: describeError(uploadError, language) });
  }

  return {
    errorMessage: describeUploadError(),
    getProgress: (imageId: string) => (progress.imageId === imageId ? progress.fraction : 0),
    hasFailed: (imageId: string) => Boolean(errorsById[imageId]),
    retryUpload(imageId: string) {
      setProgress({ imageId, fraction: 0 });
      setErrorsById(errors => ({ ...errors, [imageId]: undefined }));
    },
  };
}
