import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorPair } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Defaults to the info tone. */
  colors?: ColorPair;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, colors, size = 48, style }: IconTileProps): ReactElement {
  const { tones, radii, sizes } = useAppTheme();
  const styles = useStyles();
  const { tint, ink } = colors ?? tones.info;
  const borderRadius = (size * radii.thumbnail) / sizes.touchTarget;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tint },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
}));
