import {useTranslation} from 'react-i18next';
import {Divider, Icon, Row, Stack, Text, type IconName} from '../../../shared/components';
import type {Tone} from '../../../theme';

interface ScopeListProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}

function ScopeList({title, icon, tone, items}: ScopeListProps) {
  return (
    <Stack gap="sm">
      <Text variant="strong" level={2}>
        {title}
      </Text>
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon inline name={icon} size={20} tone={tone} />
          <Text>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

/** The requester and the administrator read the same description of an erasure. */
export function ErasureScope() {
  const {t} = useTranslation('users', {keyPrefix: 'erasure'});
  return (
    <>
      <ScopeList
        title={t('removedTitle')}
        icon="trash-can-outline"
        tone="refused"
        items={[t('removed.account'), t('removed.cards'), t('removed.drafts'), t('removed.unsent')]}
      />
      <Divider />
      <ScopeList
        title={t('retainedTitle')}
        icon="archive-outline"
        tone="neutral"
        items={[t('retained.work'), t('retained.timesheets')]}
      />
    </>
  );
}
