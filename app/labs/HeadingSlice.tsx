import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardLabel, type CardLabelProps } from '@/components/cards/CardLabel';
import { CardSlice } from '@/components/cards/CardSlice';
import { space } from '@/theme/layout';

/** The top of a card whose rows are slices of a list. */
export function HeadingSlice(label: CardLabelProps): ReactNode {
  return (
    <CardSlice first last={false}>
      <View style={styles.heading}>
        <CardLabel {...label} />
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md, paddingBottom: 10 } });
