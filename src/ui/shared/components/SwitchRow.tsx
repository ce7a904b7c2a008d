import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      actions={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.onArtwork}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
        />
      }
    />
  );
}
