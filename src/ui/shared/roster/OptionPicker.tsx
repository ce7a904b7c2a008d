import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Icon, IconTile, ListRow, Sheet, Text, type ListRowProps } from '../components';
import { mdiCheck, mdiMinus } from '../generated/icons';

interface Option extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  id: string | null;
}

interface OptionPickerProps {
  icon: string;
  label: string;
  selectedId: string | null;
  selectedTitle: string;
  /** The title of the option whose id is null. */
  noneTitle: string;
  options: Option[];
  emptyMessage: string;
  onSelect: (id: string | null) => void;
}

/** A row that shows the selected option, and opens a sheet of all options. */
export function OptionPicker(props: OptionPickerProps): ReactNode {
  const { icon, label, selectedId, selectedTitle, noneTitle, options, emptyMessage, onSelect } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const noneOption = {
    id: null,
    title: noneTitle,
    leading: <IconTile icon={mdiMinus} color="textSecondary" size={40} />,
  };

  function selectOption(id: string | null): void {
    setIsOpen(false);
    if (id !== selectedId) {
      onSelect(id);
    }
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={selectedId === null ? noneTitle : selectedTitle}
        leading={<Icon path={icon} color={selectedId === null ? 'textSecondary' : 'primary'} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
          <CardList>
            {[noneOption, ...options].map(({ id, ...option }) => (
              <ListRow
                key={String(id)}
                {...option}
                accessibilityLabel={id === selectedId ? t('startGame.selected', { title: option.title }) : undefined}
                trailing={id === selectedId && <Icon path={mdiCheck} color="primary" />}
                onPress={() => selectOption(id)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
