import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame } from './ScreenFrame';
import { ScrollingContent } from './ScrollingContent';

interface Props extends HeaderProps {
  /** Holds the primary button of a pushed screen. */
  footer?: ReactNode;
  pullToRefresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

/** A header over a scrolling column of cards. */
export function Screen({ footer, pullToRefresh, children, ...header }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenFrame header={<Header {...header} />} footer={footer}>
      {(covered) => (
        <ScrollingContent
          covered={covered}
          refreshControl={
            pullToRefresh && (
              <RefreshControl
                {...pullToRefresh}
                progressViewOffset={covered.top}
                tintColor={colors.accent}
                colors={[colors.accent]}
              />
            )
          }
        >
          {children}
        </ScrollingContent>
      )}
    </ScreenFrame>
  );
}
