import type {Tone} from '../../../theme';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {ItemRow} from './ItemRow';
import {Row, Stack} from './Stack';

interface NavRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A card that opens another screen. */
export function NavRow({icon, tone, title, subtitle, onPress}: NavRowProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="xs">
        <Stack fill>
          <ItemRow
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} tone={tone} />}
          />
        </Stack>
        <Icon name="chevron-right" tone="secondary" />
      </Row>
    </Card>
  );
}
