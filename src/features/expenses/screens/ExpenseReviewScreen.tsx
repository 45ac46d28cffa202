import {useParams} from '../../../shared/navigation';
import {ReviewQueue} from '../components/review/ReviewQueue';

export function ExpenseReviewScreen() {
  const {ids, initialId} = useParams<'ExpenseReview'>();
  return <ReviewQueue ids={ids} initialId={initialId} />;
}
