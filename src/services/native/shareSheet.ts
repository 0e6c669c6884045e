import Share, {type ShareOptions} from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';
import {getFileUrl} from './getFileUrl';

async function openSheet(
  title: string,
  content: ShareOptions,
): Promise<boolean> {
  const {success} = await Share.open({
    ...content,
    title,
    subject: title,
    failOnCancel: false,
  });
  return success;
}

export const shareSheet: ShareSheet = {
  shareFiles(files, title) {
    const urls = files.map(file => getFileUrl(file.path));
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const content = urls.length === 1 ? {url: urls[0]} : {urls};
    return openSheet(title, {...content, type: files[0].mimeType});
  },

  shareUrl: (url, title) => openSheet(title, {url}),
};
