import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileContent } from '../Device';

export async function shareText(title: string, message: string): Promise<void> {
  await Share.open({ title, subject: title, message, failOnCancel: false });
}

export async function shareFile({ name, mimeType, base64 }: FileContent): Promise<void> {
  // A file keeps its exact name, unlike a data: URL. It is not deleted here, because the
  // receiving app may read it after Share.open resolves.
  await writeFile(`${CachesDirectoryPath}/${name}`, base64, 'base64');
  await Share.open({
    url: `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
