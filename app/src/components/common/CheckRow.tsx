import type { ReactElement } from 'react';
import Icon from './Icon';
import ListRow, { type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'details' | 'trailing'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export default function CheckRow({
  checked,
  onChange,
  trailing = false,
  ...text
}: Props): ReactElement {
  return (
    <ListRow
      {...text}
      checked={checked}
      leading={
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          tone={checked ? 'blue' : 'quiet'}
          size={24}
        />
      }
      trailing={trailing}
      onPress={() => onChange(!checked)}
    />
  );
}
