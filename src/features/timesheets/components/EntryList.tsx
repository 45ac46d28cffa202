import type {TimesheetEntry} from '@leadline/domain';
import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Icon, List, Note, Row, Stack, Text} from '../../../shared/components';
import {formatHours, formatWeekday, joinFacts} from '../../../shared/utils';
import {getEntryFlags, type FlagContext} from '../entryFlags';

interface EntryCardProps extends Pick<EntryListProps, 'flagContext' | 'onEdit'> {
  entry: TimesheetEntry;
  index: number;
}

const EntryCard = memo(({entry, index, flagContext, onEdit}: EntryCardProps) => {
  const {t} = useTranslation('document');
  const flags = flagContext ? getEntryFlags(entry, flagContext) : [];
  return (
    <Card gap="sm" onPress={onEdit && (() => onEdit(index))}>
      <Row gap="sm">
        <Stack fill gap="none">
          <Text variant="strong">{formatWeekday(entry.date)}</Text>
          <Text variant="caption">{joinFacts(entry.personName, t(`kinds.${entry.kind}`))}</Text>
        </Stack>
        <Text variant="heading">{formatHours(entry.hours)}</Text>
        {onEdit && <Icon name="pencil-outline" size={20} tone="action" />}
      </Row>
      {entry.summary !== '' && <Text>{entry.summary}</Text>}
      {flags.map(flag => (
        <Note key={flag} icon="alert-outline" tone="waiting" text={flag} />
      ))}
    </Card>
  );
});

interface EntryListProps {
  entries: readonly TimesheetEntry[];
  header: ReactNode;
  /** Omit to hide the flags, which are internal to the firm. */
  flagContext?: FlagContext;
  onEdit?(index: number): void;
}

export function EntryList({entries, header, flagContext, onEdit}: EntryListProps) {
  const {t} = useTranslation('timesheets');
  const rows = useMemo(
    () => entries.map((entry, index) => ({id: String(index), index, entry})),
    [entries],
  );
  return (
    <List
      items={rows}
      header={header}
      empty={{
        icon: 'calendar-blank-outline',
        title: t('entries.emptyTitle'),
        text: onEdit && t('entries.emptyText'),
      }}
      renderItem={({entry, index}) => (
        <EntryCard entry={entry} index={index} flagContext={flagContext} onEdit={onEdit} />
      )}
    />
  );
}
