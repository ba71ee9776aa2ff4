import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import {
  type SetFormImages,
  useImageUploads,
  usePickImages,
} from '../../components/form/useImageUploads';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import type { FormImage } from '../../store/imageUploads';

interface AvatarFieldProps {
  nickname: string;
  /** Empty, or the one avatar. */
  images: FormImage[];
  setImages: SetFormImages;
}

export function AvatarField({ nickname, images, setImages }: AvatarFieldProps) {
  const t = useStrings(meStrings);
  const tCommon = useStrings(commonStrings);
  const pickImages = usePickImages();
  const { errorMessage, getProgress, retryUpload } = useImageUploads(images, setImages);
  const [image] = images;

  async function changeAvatar() {
    const pickedImages = await pickImages(1);
    if (pickedImages.length > 0) setImages(() => pickedImages);
  }

  return (
    <Column gap="sm">
      <Row gap="lg">
        <Avatar nickname={nickname} avatarUrl={image?.url ?? null} size="lg" />
        <Row wrap flex>
          <Button label={t('changeAvatar')} variant="tinted" compact onPress={changeAvatar} />
          {image && (
            <Button
              label={t('removeAvatar')}
              variant="plain"
              compact
              onPress={() => setImages(() => [])}
            />
          )}
        </Row>
      </Row>
      {image?.pendingFile && !errorMessage && <ProgressBar fraction={getProgress(image.id)} />}
      {image && errorMessage !== undefined && (
        <Notice tone="red" message={errorMessage}>
          <Button
            label={tCommon('retry')}
            variant="secondary"
            compact
            onPress={() => retryUpload(image.id)}
          />
        </Notice>
      )}
    </Column>
  );
}
