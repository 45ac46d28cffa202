import {CachesDirectoryPath, copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {Share as TextShare} from 'react-native';
import Share from 'react-native-share';
import type {Sharing} from '../services/device';
import {toPath, toUri} from './support/fileUri';
import {removeIfPresent} from './support/paths';

// Android lets other apps read from the cache only, and they may read after the sheet has closed.
const FOLDER = `${CachesDirectoryPath}/shared`;

export const sharing: Sharing = {
  async shareFile({uri, fileName, mimeType}) {
    const copy = `${FOLDER}/${fileName.replaceAll('/', '-')}`;
    await mkdir(FOLDER);
    await removeIfPresent(copy);
    await copyFile(toPath(uri), copy);
    await Share.open({url: toUri(copy), type: mimeType, failOnCancel: false});
  },

  async shareText(text) {
    // On iOS, react-native-share can also dismiss the dialog that the text is shared from.
    await TextShare.share({message: text});
  },
};
