import {shallowEqual} from 'react-redux';
import {selectUploadProgress, useAppSelector, type OutboxItem} from '../../../store';

/** Upload progress of the files of `items`. Whole percents limit re-renders to 100 per upload. */
export function useUploadProgress(items: readonly OutboxItem[]) {
  return useAppSelector(state => {
    const {sent, total, share} = selectUploadProgress(state, items);
    return {uploadedCount: sent, fileCount: total, percent: Math.floor(share * 100)};
  }, shallowEqual);
}
