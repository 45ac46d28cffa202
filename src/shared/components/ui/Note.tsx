import {memo} from 'react';
import type {TextTone} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

interface NoteProps {
  id?: string;
  text: string;
  icon?: IconName;
  tone?: TextTone;
  /** Has screen readers speak it as soon as it appears. */
  announce?: boolean;
}

/** A caption with an optional icon, such as "Waiting to send". */
export const Note = memo(({id, text, icon, tone = 'secondary', announce}: NoteProps) => {
  useAnnouncement(announce ? text : undefined);
  return (
    <Row gap="sm" align="flex-start">
      {icon && <Icon inline name={icon} size={18} tone={tone} />}
      <Text id={id} variant="caption" tone={tone} role={announce ? 'alert' : undefined}>
        {text}
      </Text>
    </Row>
  );
});
