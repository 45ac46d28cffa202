import {useTranslation} from 'react-i18next';
import {IconButton, Row, Text} from '../../../../shared/components';

interface PageControlsProps {
  index: number;
  pageCount: number;
  onChange(index: number): void;
}

/** Steps through receipts, on the `stage` colour. Renders nothing for a single receipt. */
export function PageControls({index, pageCount, onChange}: PageControlsProps) {
  const {t} = useTranslation('expenses');
  if (pageCount < 2) {
    return null;
  }
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        tone="onHeader"
        label={t('receipts.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="captionStrong" tone="onHeader">
        {t('receipts.page', {number: index + 1, total: pageCount})}
      </Text>
      <IconButton
        icon="chevron-right"
        tone="onHeader"
        label={t('receipts.next')}
        disabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
