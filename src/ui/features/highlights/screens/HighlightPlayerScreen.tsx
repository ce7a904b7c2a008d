import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, Skeleton, StateView } from '@ui/shared/components';
import { mdiEyeOffOutline } from '@ui/shared/generated/icons';
import { DarkTheme } from '@ui/shared/media/DarkTheme';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { HighlightPage } from '../components/HighlightPage';
import { StateScreen } from '../components/StateScreen';
import { useHighlightPager } from '../hooks/useHighlightPager';

export function HighlightPlayerScreen({ route, navigation }: ScreenProps<'HighlightPlayer'>): ReactNode {
  const { t } = useTranslation();
  const { source, highlightId } = route.params;
  const pager = useHighlightPager(source, highlightId);
  const { highlight } = pager;

  return (
    <DarkTheme>
      {highlight ? (
        <HighlightPage key={highlight.id} highlight={highlight} source={source} pager={pager} />
      ) : (
        <StateScreen>
          <QueryContent query={pager.query} skeleton={<Skeleton cardHeights={[420]} />}>
            {() => (
              <StateView
                icon={mdiEyeOffOutline}
                iconColor="textSecondary"
                title={t('common.states.goneTitle')}
                message={t('highlights.player.goneMessage')}
                action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
              />
            )}
          </QueryContent>
        </StateScreen>
      )}
    </DarkTheme>
  );
}
