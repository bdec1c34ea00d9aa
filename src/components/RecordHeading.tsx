import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {layout} from '../theme';
import type {Appearance} from '../theme/appearance';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

// In a narrower window the headline size breaks a word such as "Telecommunications".
const FULL_LAYOUT_MIN_WIDTH = 360;

interface RecordHeadingProps extends Appearance {
  title: string;
  /** Shown under the title. */
  children?: ReactNode;
}

/** The icon and title in a `DetailHeader`. */
export function RecordHeading({title, children, ...appearance}: RecordHeadingProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width < FULL_LAYOUT_MIN_WIDTH * fontScale;
  return (
    <View style={layout.row}>
      <IconTile {...appearance} size={isCompact ? 48 : 64} />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'headline'}
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}
