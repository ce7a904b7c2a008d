import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import { mdiCloseCircle, mdiMagnify } from '../generated/icons';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextBox
      icon={mdiMagnify}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={LIMITS.name.maxLength}
      trailing={
        value !== '' && (
          <IconButton
            icon={mdiCloseCircle}
            label={t('common.clear')}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
