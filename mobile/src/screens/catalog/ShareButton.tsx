import Share2 from 'lucide-react-native/icons/share-2';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { LINK_PREFIX } from '../../navigation/linkPrefix';

interface ShareButtonProps {
  title: string;
  summary: string;
  /** The path of the screen's link, such as `models/dji-neo`. */
  path: string;
}

export function ShareButton({ title, summary, path }: ShareButtonProps) {
  const t = useStrings(commonStrings);
  const device = useDevice();
  const toast = useToast();
  const message = [title, summary, LINK_PREFIX + path].filter(Boolean).join('\n');
  return (
    <IconButton
      icon={Share2}
      label={t('share')}
      onPress={() => device.shareText(title, message).catch(toast.showError)}
    />
  );
}
