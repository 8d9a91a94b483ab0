import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './Text';

interface AttributeLabelProps {
  symbol: string;
  name: string;
  style?: StyleProp<TextStyle>;
}

/** "Ca Calcium", or only "pH". The control beside it carries the accessible name. */
export function AttributeLabel({ symbol, name, style }: AttributeLabelProps) {
  return (
    <Text aria-hidden variant="bodyStrong" style={style}>
      {symbol}
      {name !== symbol && <Text variant="caption" color="textSecondary">{` ${name}`}</Text>}
    </Text>
  );
}
