import {recordKey, selectDeliveries, useAccount, useAppSelector, useRecords} from '../../../store';

interface OwnDeletionRequest {
  /** `pending` means that the request is still in the outbox. */
  state: 'pending' | 'open' | 'done';
  requestedAt: string;
}

export function useOwnDeletionRequest(): OwnDeletionRequest | undefined {
  const account = useAccount();
  const deliveries = useAppSelector(selectDeliveries);
  const request = useRecords('deletion-requests').find(({userId}) => userId === account.id);
  if (!request) {
    return undefined;
  }
  const {id, status, requestedAt} = request;
  const isPending = status === 'open' && recordKey('deletion-requests', id) in deliveries;
  return {state: isPending ? 'pending' : status, requestedAt};
}
