import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchImageLibrary} from 'react-native-image-picker';
import type {Photos} from '../services/device';
import {toUri} from './support/fileUri';

// The photo's own EXIF orientation is applied anyway.
const EXTRA_ROTATION = 0;
const INTO_CACHE = null;
const KEEP_METADATA = false;

export const photos: Photos = {
  async pick(limit) {
    // To the library, 0 means any number.
    if (limit < 1) {
      return [];
    }
    const reply = await launchImageLibrary({mediaType: 'photo', selectionLimit: limit});
    if (reply.errorCode) {
      throw new Error(reply.errorMessage ?? reply.errorCode);
    }
    // The file chooser on older Android phones knows no limit.
    return (reply.assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, limit);
  },

  async resize(uri, {maxEdge, quality}) {
    const {path} = await ImageResizer.createResizedImage(
      uri,
      maxEdge,
      maxEdge,
      'JPEG',
      Math.round(quality * 100),
      EXTRA_ROTATION,
      INTO_CACHE,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return toUri(path);
  },
};
