import { METHOD_ICONS } from '@/src/components/account/methodIcons';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { getSignInMethod } from '@/src/domain/account';

type Props = { identifier: string; description: string };

export function IdentifierRow({ identifier, description }: Props) {
  const icon = METHOD_ICONS[getSignInMethod(identifier)];
  // The zero-width space lets a long email address wrap before its domain, not inside a word.
  const title = identifier.replace('@', '\u200b@');
  return <ListRow title={title} description={description} leading={<IconTile icon={icon} />} />;
}
